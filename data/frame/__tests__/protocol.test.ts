import { PLANNING_TIME } from '@/test/support/samples';

import { HOUR, SECOND } from '../../time/instant';
import { clockError } from '../protocol';

test.each([
  ['a cold server or a weak signal', 8 * SECOND, 0],
  ['a slow clock', HOUR, -HOUR],
  ['a fast clock', -2 * SECOND, 2 * SECOND],
])('a call made late or early by %s', (_, lateBy, error) => {
  expect(clockError(PLANNING_TIME, PLANNING_TIME + lateBy)).toBe(error);
});
