import { findRowsWithSameDateProblem } from '../reading/sharedProblems';
import { read } from './files';

function findRowsLikeFirstProblem(csv) {
  const { problems } = read(csv);
  return findRowsWithSameDateProblem(problems[0], problems);
}

test('finds the other rows on the same undated flight', () => {
  const csv = 'Name,Flight in\nMira Holt,BA548\nTom Reyne,BA552\nOla Berg,ba 0548';
  expect(findRowsLikeFirstProblem(csv)).toEqual([4]);
});

test('finds the other rows with the same unreadable date', () => {
  const csv = 'Name,Check-in\nMira Holt,match day\nTom Reyne,match day\nOla Berg,early';
  expect(findRowsLikeFirstProblem(csv)).toEqual([3]);
});

test('never shares a fix between rounded phone numbers', () => {
  const csv = 'Name,Mobile\nMira Holt,4.474E+11\nTom Reyne,4.474E+11';
  expect(findRowsLikeFirstProblem(csv)).toEqual([]);
});
