import { STAY_LOCAL } from '../process/programs';
import { LOOPBACK, type Stack } from './layout';

/** Firebase keeps a project whose id starts with `demo-` away from all real services. */
export const PROJECT_ID = 'demo-awayside';
export const REGION = 'europe-west2';
export const MAIL_FROM = 'Awayside <trips@awayside.test>';
export const SIGN_IN_SECRET = 'local-sign-in-secret';

export const smtpUrl = ({ ports }: Stack): string => `smtp://${LOOPBACK}:${ports.smtp}`;

export const clockFile = (stack: Stack): string => stack.file('clock');

/** The settings of an app that reaches this computer at `host`. */
export const appSettings = (stack: Stack, host = LOOPBACK): Record<string, string> => ({
  EXPO_PUBLIC_FIREBASE_API_KEY: 'local-api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: 'local-app-id',
  EXPO_PUBLIC_FUNCTIONS_REGION: REGION,
  EXPO_PUBLIC_AUTH_EMULATOR: stack.url('auth', host),
  EXPO_PUBLIC_FIRESTORE_EMULATOR: stack.url('firestore', host),
  EXPO_PUBLIC_FUNCTIONS_EMULATOR: stack.url('functions', host),
});

/** The variables by which Firebase's Admin SDK and its rules tester find the emulators. */
export const emulatorVariables = (
  { ports }: Stack,
  firestorePort = ports.firestore,
): Record<string, string> => ({
  ...STAY_LOCAL,
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${firestorePort}`,
});
