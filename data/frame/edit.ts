import { difference, isEqual, union } from 'es-toolkit';

import type { Instant } from '../time/instant';

/** When a field was last edited, and by which member. */
export type EditMark = { at: Instant; by: string };
export type EditMarks<Fields> = Partial<Record<keyof Fields, EditMark>>;

/** The fields that changed, each with the value that the editor started from. */
export type Edit<Fields> = { from: Partial<Fields>; to: Partial<Fields> };

/** Values that a member typed, which another member's later edit replaced. */
export type Loss<Fields> = { memberId: string; toMemberId: string; values: Partial<Fields> };

export type Merged<Fields> = {
  values: Partial<Fields>;
  edits: EditMarks<Fields>;
  losses: Loss<Fields>[];
};

const namesOf = <Fields extends object>(fields: Partial<Fields>): (keyof Fields)[] =>
  Object.keys(fields) as (keyof Fields)[];

export function editBetween<Fields extends object>(before: Fields, after: Fields): Edit<Fields> {
  const edit: Edit<Fields> = { from: {}, to: {} };
  for (const name of namesOf<Fields>(after)) {
    if (isEqual(before[name], after[name])) continue;
    edit.from[name] = before[name];
    edit.to[name] = after[name];
  }
  return edit;
}

/**
 * Lays an edit on a record that others may have edited since. On one field, the latest wins.
 * An edit that loses one of the fields that go `together` loses them all, so no half of a move lands.
 */
export function mergeEdit<Fields extends object>(
  record: Fields & { edits: EditMarks<Fields> },
  { from, to }: Edit<Fields>,
  mark: EditMark,
  together: readonly (keyof Fields)[],
): Merged<Fields> {
  const values: Partial<Fields> = {};
  const edits = { ...record.edits };
  const losses: Record<string, Loss<Fields>> = {};
  const lossOf = (loser: EditMark, winner: EditMark): Partial<Fields> =>
    (losses[loser.by] ??= { memberId: loser.by, toMemberId: winner.by, values: {} }).values;
  const rivalFor = (name: keyof Fields): EditMark | undefined =>
    [from, to].some((side) => isEqual(record[name], side[name])) ? undefined : record.edits[name];
  const rivalForAll = together
    .filter((name) => name in to)
    .map(rivalFor)
    .find((rival) => rival && rival.at > mark.at);

  for (const name of namesOf(to)) {
    const [current, old, next] = [record[name], from[name], to[name]];
    if (isEqual(current, next)) {
      // Agreeing is an edit too, which an earlier one that arrives later must not beat.
      if (mark.at > (edits[name]?.at ?? 0)) edits[name] = mark;
      continue;
    }

    if (Array.isArray(current) && Array.isArray(old) && Array.isArray(next)) {
      // A list is a set: additions and removals from both sides stand.
      const kept = difference(current, difference(old, next));
      values[name] = union(kept, difference(next, old)) as Fields[keyof Fields];
      continue;
    }

    const rival = rivalForAll && together.includes(name) ? rivalForAll : rivalFor(name);
    if (rival && rival.at > mark.at) {
      if (rival.by !== mark.by) lossOf(mark, rival)[name] = next;
      continue;
    }
    if (rival && rival.by !== mark.by) lossOf(rival, mark)[name] = current;
    values[name] = next;
    edits[name] = mark;
  }
  return { values, edits, losses: Object.values(losses) };
}
