import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Clock } from '@/data/time/instant';

import type { AdviceSource } from './providers/advice';
import type { FlightSource } from './providers/flights';
import { loadProvider } from './providers/loadProvider';
import type { MailSender } from './providers/mail';
import type { PushSender } from './providers/push';
import { createSmtpSender } from './providers/smtp';
import type { Services } from './services';
import {
  adviceModule,
  flightsModule,
  mailFrom,
  mailModule,
  pushModule,
  signInSecret,
  smtpUrl,
} from './settings';

const chosenMailSender = async (): Promise<MailSender> =>
  (await loadProvider<MailSender>(mailModule.value(), 'sender')) ??
  createSmtpSender(smtpUrl.value(), mailFrom.value());

function requiredSignInSecret(): string {
  const secret = signInSecret.value();
  if (!secret) throw new Error(`${signInSecret.name} is not set`);
  return secret;
}

/** Settings have no values while a deployment loads the code, so each is read on first use. */
export function createServices(now: Clock): Services {
  const app = initializeApp();
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    now,
    signInSecret: requiredSignInSecret,
    mail: once(chosenMailSender),
    push: once(() => loadProvider<PushSender>(pushModule.value(), 'sender')),
    advice: once(() => loadProvider<AdviceSource>(adviceModule.value(), 'source')),
    flights: once(() => loadProvider<FlightSource>(flightsModule.value(), 'source')),
  };
}
