import * as Notifications from 'expo-notifications';

import { june } from '@/test/support/samples';

import { setReminders } from '../reminders';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));

const system = jest.mocked(Notifications);
const scheduled = new Map();

const RACE = { at: june(6, '14:30'), title: 'Race', body: 'Starts 15:00' };
const DINNER = { at: june(6, '19:30'), title: 'Dinner', body: 'Starts 20:00' };

const permit = (granted) =>
  system.getPermissionsAsync.mockResolvedValue({
    granted,
    status: granted
      ? Notifications.PermissionStatus.GRANTED
      : Notifications.PermissionStatus.DENIED,
    canAskAgain: true,
    expires: 'never',
  });

const inPlace = () =>
  [...scheduled.values()].map(({ content: { title, body }, trigger }) => ({
    at: trigger.date,
    title,
    body,
  }));

beforeEach(() => {
  jest.clearAllMocks();
  scheduled.clear();
  permit(true);
  system.getAllScheduledNotificationsAsync.mockImplementation(async () => [...scheduled.values()]);
  system.cancelScheduledNotificationAsync.mockImplementation(
    async (id) => void scheduled.delete(id),
  );
  system.scheduleNotificationAsync.mockImplementation(async (request) => {
    scheduled.set(request.identifier, request);
    return request.identifier;
  });
});

test('a reminder is set for its very moment, on a channel that exists', async () => {
  await setReminders([RACE]);
  const [[channelId]] = system.setNotificationChannelAsync.mock.calls;
  expect([...scheduled.values()]).toMatchObject([
    {
      content: { title: 'Race', body: 'Starts 15:00' },
      trigger: { type: 'date', date: RACE.at, channelId },
    },
  ]);
});

test('the reminders channel enables vibration', async () => {
  await setReminders([RACE]);
  expect(system.setNotificationChannelAsync.mock.calls).toMatchObject([
    ['reminders', { enableVibrate: true }],
  ]);
});

test.each([{ at: june(6, '15:30') }, { title: 'Grand Prix' }, { body: 'Meet 15:00' }])(
  'one that changes to %j is replaced, and the others are left alone',
  async (change) => {
    await setReminders([RACE, DINNER]);
    await setReminders([{ ...RACE, ...change }, DINNER]);
    expect(inPlace()).toEqual([DINNER, { ...RACE, ...change }]);
    expect(system.scheduleNotificationAsync).toHaveBeenCalledTimes(3);
  },
);

test('of two lists given at once, the later stands', async () => {
  await Promise.all([setReminders([RACE, DINNER]), setReminders([])]);
  expect(inPlace()).toEqual([]);
});

test('without permission old reminders still go, and new ones wait for it', async () => {
  await setReminders([RACE]);
  permit(false);
  await setReminders([DINNER]);
  expect(inPlace()).toEqual([]);
  permit(true);
  await setReminders([DINNER]);
  expect(inPlace()).toEqual([DINNER]);
});

test('one that the phone turns down holds up no other', async () => {
  system.scheduleNotificationAsync.mockRejectedValueOnce(new Error('That time has passed'));
  await expect(setReminders([RACE, DINNER])).rejects.toThrow('That time has passed');
  expect(inPlace()).toEqual([DINNER]);
});
