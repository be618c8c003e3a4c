import { takeWhile, without } from 'es-toolkit';
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';

import { Problem } from '../process/problem';
import { run } from '../process/programs';
import { fromRoot } from '../process/root';
import { runCommand } from '../process/shutdown';
import { stackFor } from '../stack/layout';
import { withAnyStack } from '../stack/testStack';
import { ALL_JOURNEYS } from './checks';

const SPEC = '.spec.ts';
const NO_BUILD = '--no-build';

/** An area's journeys are one file, or a folder of them. */
function specOf(area: string): string {
  const entries = without(readdirSync(fromRoot('test/e2e')), 'support');
  const entry = entries.find((name) => basename(name, SPEC) === area);
  if (entry) return `test/e2e/${entry}`;
  const areas = entries.map((name) => basename(name, SPEC));
  throw new Problem(`There are no journeys for "${area}". The areas are: ${areas.join(', ')}.`);
}

runCommand(async () => {
  const args = without(process.argv.slice(2), NO_BUILD);
  const specs = takeWhile(args, (arg) => !arg.startsWith('-')).map(specOf);
  const playwrightFlags = args.slice(specs.length);
  const rebuild = !process.argv.includes(NO_BUILD);

  await withAnyStack(stackFor('test'), { web: true, rebuild }, () =>
    run([...ALL_JOURNEYS, ...specs, ...playwrightFlags]),
  );
});
