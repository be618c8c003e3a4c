import { readSeatRanges } from '../ranges';
import { describeRange } from '../words';

test.each([
  ['Block 7B, row 22, seats 1-30', ['Block 7B, row 22, seats 1-30']],
  [' block 7B  row 22 seats 1 – 30.', ['Block 7B, row 22, seats 1-30']],
  [
    'Section North 4,rows a-b,seat 9',
    ['Block North 4, row A, seat 9', 'Block North 4, row B, seat 9'],
  ],
  ['Rows 9 to 10, seats 3 to 4', ['Row 9, seats 3-4', 'Row 10, seats 3-4']],
  [
    'Row C, seats 1-4, 9 and 11-12\n\nseats 101-110',
    ['Row C, seats 1-4', 'Row C, seat 9', 'Row C, seats 11-12', 'Seats 101-110'],
  ],
])('%j is read, and reads back the same', (typed, ranges) => {
  expect(readSeatRanges(typed).map(describeRange)).toEqual(ranges);
  expect(readSeatRanges(ranges.join('\n'))).toEqual(readSeatRanges(typed));
});

test.each([
  ['', 'Say which seats'],
  ['Block 7B, row 22', 'is not clear'],
  ['30 seats', 'is not clear'],
  ['Row 1, seats 0-4', 'is not clear'],
  ['Row 1, seats 1-4-9', 'is not clear'],
  ['Rows 9-2, seats 1-4', 'is not clear'],
  ['Rows 2 and 9, seats 1-4', 'is not clear'],
  ['Row 1, seats 30-1', 'Put the lower number first'],
  ['Rows 1-999, seats 1-99999', 'at most 2,000 seats'],
])('%j is refused', (typed, reason) => {
  expect(readSeatRanges(typed).refusal).toContain(reason);
});
