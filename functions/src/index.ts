import { createEndpoints } from './endpoints';

export const {
  requestSignInCode,
  verifySignInCode,
  registerDevice,
  unregisterDevice,
  sendDelivery,
  runCommands,
  joinTrip,
  carryProfile,
  tickEachMinute,
} = createEndpoints(Date.now);
