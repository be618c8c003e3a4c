import { notificationTaps } from '../notification-taps';

jest.mock('expo-notifications', () => {
  let last = null;
  const listeners = new Set();
  return {
    getLastNotificationResponse: () => last,
    clearLastNotificationResponse: () => (last = null),
    addNotificationResponseReceivedListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    tap(data) {
      last = { notification: { request: { content: { data } } } };
      listeners.forEach((listener) => listener(last));
    },
  };
});

const { tap } = jest.requireMock('expo-notifications');

test('the tap that started the app is followed once', () => {
  tap({ path: 'trips/ab12' });
  expect([notificationTaps.takeOpening(), notificationTaps.takeOpening()]).toEqual([
    'trips/ab12',
    undefined,
  ]);
});

test('a tap while the app runs is followed if it has a path, and not again at the next start', () => {
  const onTap = jest.fn();
  const stop = notificationTaps.watch(onTap);
  [undefined, { path: 7 }, { path: 'trips/ab12' }].forEach(tap);
  stop();
  expect(onTap.mock.calls).toEqual([['trips/ab12']]);
  expect(notificationTaps.takeOpening()).toBeUndefined();
});
