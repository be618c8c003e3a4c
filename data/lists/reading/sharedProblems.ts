import type { RowProblem } from './people';
import { DATE_FIELDS } from './written';

/** Returns the other rows that one date can also fix: those with the same text, or the same undated flight. */
export function findRowsWithSameDateProblem(problem: RowProblem, problems: RowProblem[]): number[] {
  if (!DATE_FIELDS.includes(problem.field)) return [];
  return problems
    .filter(
      ({ row, field, written, reason }) =>
        row !== problem.row &&
        field === problem.field &&
        written === problem.written &&
        reason === problem.reason,
    )
    .map(({ row }) => row);
}
