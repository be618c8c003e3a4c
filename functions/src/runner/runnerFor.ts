import { memoize } from 'es-toolkit';

import type { Services } from '../services';
import { firestoreLedger } from './firestoreLedger';
import { createRunner, type Runner } from './runner';

/** One runner for an instance, so that all its endpoints share the trips kept warm. */
export const runnerFor: (services: Services) => Runner = memoize((services: Services) =>
  createRunner(firestoreLedger(services), services.now),
);
