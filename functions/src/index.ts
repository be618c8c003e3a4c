import { createEndpoints } from './endpoints';

export const {
  requestSignInCode,
  verifySignInCode,
  registerDevice,
  unregisterDevice,
  exportAccount,
  deleteAccount,
  refreshAdvice,
  sendDelivery,
  runCommands,
  joinTrip,
  sendInvitations,
  sendItineraries,
  refreshFlights,
  carryProfile,
  tickEachMinute,
} = createEndpoints(Date.now);
