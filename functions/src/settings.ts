import { defineSecret, defineString } from 'firebase-functions/params';

export const functionsLocation = defineString('FUNCTIONS_LOCATION', {
  description: 'The region that the functions run in. The app must name the same one.',
  default: 'europe-west2',
});

export const mailFrom = defineString('MAIL_FROM', {
  description: 'The sender of all mail, such as Awayside <trips@example.com>.',
});

export const appUrl = defineString('APP_URL', {
  description: 'Where invitations send people: the web address of the app, if it has one.',
  default: 'awayside://',
});

export const mailModule = defineString('MAIL_MODULE', {
  description: 'A module that exports a MailSender as `sender`. Leave blank to send by SMTP.',
  default: '',
});

export const pushModule = defineString('PUSH_MODULE', {
  description: 'A module that exports a PushSender as `sender`. Leave blank to send no pushes.',
  default: '',
});

export const adviceModule = defineString('ADVICE_MODULE', {
  description: 'A module that exports an AdviceSource as `source`. Leave blank for no advice.',
  default: '',
});

export const flightsModule = defineString('FLIGHTS_MODULE', {
  description: 'A module that exports a FlightSource as `source`. Leave blank for no live status.',
  default: '',
});

/** Such as smtps://user:password@smtp.example.com:465. */
export const smtpUrl = defineSecret('SMTP_URL');

/** A long random text, which keys the hashes of sign-in codes. */
export const signInSecret = defineSecret('SIGN_IN_SECRET');
