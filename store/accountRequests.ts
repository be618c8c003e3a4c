import { delay, invariant, noop } from 'es-toolkit';

import type { Device } from '@/data/account/device';
import type { Profile } from '@/data/account/profile';
import type { CodeAttempt, CodeRequest } from '@/data/account/signIn';
import { SECOND } from '@/data/time/instant';

import { request } from './request';
import { accountLearned } from './sessionSlice';
import type { Thunk } from './store';
import { nudged } from './sync/syncSlice';

const LONGEST_WAIT_TO_UNREGISTER = 3 * SECOND;

export const requestSignInCode = (input: CodeRequest): Thunk<Promise<void>> =>
  request((backend) => backend.requestSignInCode(input));

export const signIn = (attempt: CodeAttempt): Thunk<Promise<void>> =>
  request((backend) => backend.signIn(attempt));

export const saveProfile =
  (profile: Profile): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const uid = getState().session.account?.uid;
    invariant(uid, 'Only a signed-in user has a profile');
    await dispatch(request((backend) => backend.saveProfile(uid, profile)));
    dispatch(accountLearned({ profile }));
  };

/** `device` is undefined when the app has no notification permission. */
const syncDeviceRegistration =
  (device: Device | undefined): Thunk<Promise<void>> =>
  async (dispatch, getState, tools) => {
    const session = tools.session.current;
    const savedDevice = getState().session.account?.device;
    if (!session) return;

    if (device && device.token !== session.registeredPushToken) {
      dispatch(accountLearned({ device }));
      await tools.backend.registerDevice(device);
      session.registeredPushToken = device.token;
    } else if (!device && savedDevice) {
      // With no device, the server sends chases by e-mail.
      session.registeredPushToken = undefined;
      await tools.backend.unregisterDevice(savedDevice);
      dispatch(accountLearned({ device: undefined }));
    }
  };

/** A failure needs no message: every alert is also in Updates, and the next call tries again. */
export const registerForPushes =
  (options = { mayAsk: true }): Thunk<Promise<void>> =>
  (dispatch, _getState, { push }) =>
    push
      .address(options)
      // Reminders wait for the same permission.
      .finally(() => options.mayAsk && dispatch(nudged()))
      .then((device) => dispatch(syncDeviceRegistration(device)))
      .catch(noop);

/** Leaves nothing on the phone for whoever signs in next, unsent changes included. */
const leavePhone = (): Thunk<Promise<void>> => async (_dispatch, _getState, tools) => {
  const session = tools.session.current;
  session?.end();
  await session?.shelf.erase();
  await tools.backend.signOut();
};

export const signOut = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const device = getState().session.account?.device;
  if (device) {
    const unregistered = dispatch(request((backend) => backend.unregisterDevice(device)));
    await Promise.race([unregistered.catch(noop), delay(LONGEST_WAIT_TO_UNREGISTER)]);
  }
  await dispatch(leavePhone());
};

export const deleteOwnAccount = (): Thunk<Promise<void>> => async (dispatch) => {
  await dispatch(request((backend) => backend.deleteAccount()));
  await dispatch(leavePhone());
};
