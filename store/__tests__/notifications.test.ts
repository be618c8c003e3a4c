import { MINUTE } from '@/data/time/instant';
import { setUpWorld } from '@/test/support/world';

import { registerForPushes, signOut } from '../accountRequests';
import { toggleNotifications } from '../sync/followMuted';

const world = setUpWorld();
const DEVICE = { platform: 'android', token: 'toms-phone' };

let tom;
beforeEach(async () => ({ tom } = await world.party()));

test('a choice made offline holds at once, outlasts a restart, and then reaches the server', async () => {
  await world.pass(MINUTE);
  expect(tom.reminders).toHaveLength(1);

  tom.line.set({ offline: true });
  tom.dispatch(toggleNotifications('reminders'));
  tom.dispatch(toggleNotifications('flights'));
  await world.pass(MINUTE);
  expect([tom.reminders, tom.backend.muted]).toEqual([[], []]);

  tom.restart({ offline: false });
  await world.pass(MINUTE);
  expect(tom.backend.muted).toEqual(['reminders', 'flights']);

  tom.dispatch(toggleNotifications('reminders'));
  await world.pass(MINUTE);
  expect([tom.reminders.length, tom.backend.muted]).toEqual([1, ['flights']]);
});

describe('a phone that takes pushes', () => {
  beforeEach(async () => {
    Object.assign(tom.push, {
      address: jest.fn(async () => DEVICE),
      silence: () => tom.line.request(() => (tom.isSilenced = true)),
    });
    jest.spyOn(tom.backend, 'registerDevice');
    jest.spyOn(tom.backend, 'unregisterDevice');
    tom.restart();
    await world.pass();
  });

  test('registers at launch without asking for permission', () => {
    expect(tom.push.address.mock.calls).toEqual([[{ mayAsk: false }]]);
    expect(tom.backend.registerDevice).toHaveBeenCalledWith(DEVICE);
    expect(tom.isSilenced).toBeUndefined();
  });

  test('does not register the same token twice in one launch', async () => {
    await tom.dispatch(registerForPushes());
    expect(tom.backend.registerDevice).toHaveBeenCalledTimes(1);
  });

  test('retries a registration that failed', async () => {
    tom.push.address.mockResolvedValue({ ...DEVICE, token: 'new-token' });
    tom.backend.registerDevice.mockClear().mockRejectedValueOnce(new Error('Offline'));
    await tom.dispatch(registerForPushes());
    await tom.dispatch(registerForPushes());
    expect(tom.backend.registerDevice).toHaveBeenCalledTimes(2);
  });

  test('registers again when a revoked permission is granted', async () => {
    tom.push.address.mockResolvedValueOnce(undefined);
    await tom.dispatch(registerForPushes());
    await tom.dispatch(registerForPushes());
    expect(tom.backend.registerDevice).toHaveBeenCalledTimes(2);
  });

  test('is unregistered once after the notification permission is revoked', async () => {
    tom.push.address.mockResolvedValue(undefined);
    await tom.dispatch(registerForPushes());
    await tom.dispatch(registerForPushes());
    expect(tom.backend.unregisterDevice.mock.calls).toEqual([[DEVICE]]);
  });

  test('is unregistered and silenced on signing out', async () => {
    await tom.dispatch(signOut());
    await world.pass();
    expect(tom.backend.unregisterDevice).toHaveBeenCalledWith(DEVICE);
    expect(tom.isSilenced).toBe(true);
  });

  test('is silenced when the signal is back, after signing out with none', async () => {
    tom.line.set({ offline: true });
    await tom.dispatch(signOut());
    await world.pass(MINUTE);
    expect(tom.isSilenced).toBeUndefined();
    tom.line.set({ offline: false });
    await world.pass();
    expect(tom.isSilenced).toBe(true);
  });
});

test('signing out erases the files that were shared from the phone', async () => {
  tom.cachedFiles = ['Emergency sheet.pdf'];
  await tom.dispatch(signOut());
  await world.pass();
  expect(tom.cachedFiles).toEqual([]);
});
