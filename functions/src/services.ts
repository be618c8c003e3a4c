import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Clock } from '@/data/time/instant';

import type { AdviceSource } from './providers/advice';
import type { FlightSource } from './providers/flights';
import type { MailSender } from './providers/mail';
import type { PushSender } from './providers/push';

/** Everything that the server reaches outside itself. */
export type Services = {
  db: Firestore;
  auth: Auth;
  now: Clock;
  signInSecret: () => string;
  mail: () => Promise<MailSender>;
  /** Gives nothing where settings name no push provider. */
  push: () => Promise<PushSender | undefined>;
  flights: () => Promise<FlightSource | undefined>;
  advice: () => Promise<AdviceSource | undefined>;
};
