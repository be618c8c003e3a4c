import { createEndpoints } from './endpoints';

export const {
  requestSignInCode,
  verifySignInCode,
  registerDevice,
  unregisterDevice,
  sendDelivery,
  runCommands,
  joinTrip,
  sendInvitations,
  refreshFlights,
  carryProfile,
  tickEachMinute,
} = createEndpoints(Date.now);
