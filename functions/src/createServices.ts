import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Clock } from '@/data/time/instant';

import { loadSender } from './providers/loadSender';
import type { MailSender } from './providers/mail';
import type { PushSender } from './providers/push';
import { createSmtpSender } from './providers/smtp';
import type { Services } from './services';
import { mailFrom, mailModule, pushModule, signInSecret, smtpUrl } from './settings';

async function chosenMailSender(): Promise<MailSender> {
  const name = mailModule.value();
  return name ? loadSender<MailSender>(name) : createSmtpSender(smtpUrl.value(), mailFrom.value());
}

async function chosenPushSender(): Promise<PushSender | undefined> {
  const name = pushModule.value();
  return name ? loadSender<PushSender>(name) : undefined;
}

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
    push: once(chosenPushSender),
  };
}
