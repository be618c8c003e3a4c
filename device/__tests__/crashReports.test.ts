import * as Sentry from '@sentry/react-native';

import { startCrashReports } from '../crashReports';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

const frame = {
  filename: 'app:///index.android.bundle',
  function: 'RollList',
  lineno: 1,
  colno: 904,
};

beforeEach(() => Sentry.init.mockClear());

test('with no address, Sentry is not started', () => {
  startCrashReports('');
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('a report says where the app failed, and nothing about anyone', () => {
  startCrashReports('https://key@sentry.invalid/1');
  const [{ beforeSend }] = Sentry.init.mock.lastCall;

  const report = beforeSend({
    release: 'awayside@1',
    message: 'Mira Holt',
    user: { email: 'mira@example.com' },
    request: { url: 'https://example.com/join/K7M2QX' },
    breadcrumbs: [{ message: 'Call +442079460123' }],
    extra: { lat: 41.9341 },
    contexts: { os: { name: 'iOS' }, device: { name: 'Mira’s iPhone', model: 'iPhone17,1' } },
    exception: {
      values: [
        {
          type: 'TypeError',
          value: 'No room for Mira Holt',
          mechanism: { type: 'onerror', handled: false, data: { code: '481516' } },
          stacktrace: { frames: [{ filename: 'app:///K7M2QX' }, frame] },
        },
      ],
    },
  });

  expect(report).toEqual({
    release: 'awayside@1',
    contexts: { os: { name: 'iOS' }, device: { model: 'iPhone17,1' } },
    exception: {
      values: [
        {
          type: 'TypeError',
          mechanism: { type: 'onerror', handled: false },
          stacktrace: { frames: [frame] },
        },
      ],
    },
  });
});
