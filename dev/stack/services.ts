import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createSmtpSender } from '@/functions/src/providers/smtp';
import type { Services } from '@/functions/src/services';

import { sharedClock } from '../clock/sharedClock';
import { deskAdviceSource } from '../stand-ins/advice';
import { deskFlightSource } from '../stand-ins/flights';
import { deskPushSender } from '../stand-ins/push';
import { type Stack, stackFor } from './layout';
import {
  clockFile,
  emulatorVariables,
  MAIL_FROM,
  PROJECT_ID,
  SIGN_IN_SECRET,
  smtpUrl,
} from './settings';

/** The server's services, for code that runs beside a stack: samples, tests and the bench. */
export function stackServices(stack: Stack = stackFor('test')): Services {
  // `tick` runs in this process and can send mail, whose links start with `APP_URL`.
  Object.assign(process.env, emulatorVariables(stack), { APP_URL: stack.url('app') });
  const name = stack.url('app');
  const app =
    getApps().find((each) => each.name === name) ?? initializeApp({ projectId: PROJECT_ID }, name);
  // Pooled connections would keep the process from ending.
  const mail = createSmtpSender(`${smtpUrl(stack)}?pool=false`, MAIL_FROM);

  return {
    db: getFirestore(app),
    auth: getAuth(app),
    now: sharedClock(clockFile(stack)).now,
    signInSecret: () => SIGN_IN_SECRET,
    mail: async () => mail,
    push: async () => deskPushSender(stack.url('desk')),
    advice: async () => deskAdviceSource(stack.url('desk')),
    flights: async () => deskFlightSource(stack.url('desk')),
  };
}
