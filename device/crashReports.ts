import * as Sentry from '@sentry/react-native';
import { pick } from 'es-toolkit';

const SCRIPT = /\.(js|bundle|jsbundle)$/;

/**
 * Names what may leave the phone, and drops the rest. That includes the error's message, which can
 * quote whatever a user typed, and a page's address, which can hold an invite code.
 */
const anonymous = (event: Sentry.ErrorEvent): Sentry.ErrorEvent => ({
  ...pick(event, [
    'type',
    'event_id',
    'timestamp',
    'level',
    'platform',
    'release',
    'dist',
    'environment',
    'sdk',
    'debug_meta',
  ]),
  contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
  exception: {
    values: event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
      type,
      mechanism: mechanism && pick(mechanism, ['type', 'handled']),
      stacktrace: {
        frames: stacktrace?.frames?.filter(({ filename = '' }) => SCRIPT.test(filename)),
      },
    })),
  },
});

export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    // None of these would pass through `beforeSend`.
    enableNativeCrashHandling: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoSessionTracking: false,
    beforeSend: anonymous,
  });
}
