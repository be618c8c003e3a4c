import { formatGate } from '../words';

test.each([
  ['14', 'Gate 14'],
  ['Gate 14', 'Gate 14'],
  ['North Gate', 'North Gate'],
  ['', ''],
])('formatGate(%j) returns %j', (gate, expected) => {
  expect(formatGate(gate)).toBe(expected);
});
