import { setGlobalOptions } from 'firebase-functions/options';
import { z } from 'zod';

import { deviceSchema } from '@/data/account/device';
import { codeAttemptSchema, codeRequestSchema } from '@/data/account/signIn';
import { adviceCallSchema } from '@/data/advice/cache';
import { type CheckTimes, refreshCallSchema } from '@/data/flights/watch';
import type { Clock } from '@/data/time/instant';

import { deleteAccount } from './account/deleteAccount';
import { exportAccount } from './account/exportAccount';
import { refreshAdvice } from './advice/refresh';
import {
  type Callable,
  createSignedInCallable,
  createTokenCallable,
  publicCallable,
} from './callable';
import { createServices } from './createServices';
import { deliveryTrigger, type DeliveryTrigger } from './deliveries/trigger';
import { registerDevice, unregisterDevice } from './devices/registration';
import { refreshOnOpening } from './flights/refresh';
import { functionsLocation, signInSecret, smtpUrl } from './settings';
import { requestCode } from './sign-in/requestCode';
import { verifyCode } from './sign-in/verifyCode';
import { tripEndpoints, type TripEndpoints } from './trips/endpoints';

type Endpoints = TripEndpoints & {
  requestSignInCode: Callable<null>;
  verifySignInCode: Callable<{ token: string }>;
  registerDevice: Callable<null>;
  unregisterDevice: Callable<null>;
  exportAccount: Callable<string>;
  deleteAccount: Callable<null>;
  refreshAdvice: Callable<null>;
  refreshFlights: Callable<CheckTimes>;
  sendDelivery: DeliveryTrigger;
};

export function createEndpoints(now: Clock): Endpoints {
  // An endpoint reads these as it is defined, so they come first.
  setGlobalOptions({
    region: functionsLocation,
    secrets: [smtpUrl, signInSecret],
    // An idle instance uses about half of the default 256 MiB, before the runner caches any trip.
    memory: '1GiB',
  });
  const services = createServices(now);

  return {
    requestSignInCode: publicCallable(codeRequestSchema, (input) => requestCode(services, input)),
    verifySignInCode: publicCallable(codeAttemptSchema, (input) => verifyCode(services, input)),
    registerDevice: createSignedInCallable(services, deviceSchema, (device, { uid }) =>
      registerDevice(services, device, uid),
    ),
    unregisterDevice: createSignedInCallable(services, deviceSchema, (device, { uid }) =>
      unregisterDevice(services, device, uid),
    ),
    refreshFlights: createSignedInCallable(services, refreshCallSchema, (call, user) =>
      refreshOnOpening(services, call, user),
    ),
    refreshAdvice: createSignedInCallable(services, adviceCallSchema, ({ tripId }, user) =>
      refreshAdvice(services, tripId, user),
    ),
    exportAccount: createSignedInCallable(services, z.null(), (_, user) =>
      exportAccount(services, user),
    ),
    // Open to an account that is marked as deleted, so that a deletion can be run again.
    deleteAccount: createTokenCallable(z.null(), (_, { uid }) => deleteAccount(services, uid)),
    sendDelivery: deliveryTrigger(services),
    ...tripEndpoints(services),
  };
}
