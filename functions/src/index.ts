import { createEndpoints } from './endpoints';

export const {
  requestSignInCode,
  verifySignInCode,
  registerDevice,
  unregisterDevice,
  sendDelivery,
} = createEndpoints(Date.now);
