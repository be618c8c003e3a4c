import { union } from 'es-toolkit';
import { useState } from 'react';

import { isMissing, missingFirst, type RollEntry } from '@/data/updates/roll';

export type RollView = 'missing' | 'here' | 'everyone';

const belongs: Record<RollView, (entry: RollEntry) => boolean> = {
  missing: isMissing,
  here: ({ sighting }) => sighting?.presence === 'here',
  everyone: () => true,
};

export type HeldRows = {
  view: RollView;
  rows: RollEntry[];
  /** How many rows are there only because they once belonged. */
  leftOver: number;
  /** Lists a view afresh. */
  show: (view: RollView) => void;
};

/** A row keeps its place whatever happens to its person, until the admin asks for a fresh list. */
export function useHeldRows(roll: RollEntry[]): HeldRows {
  const [{ view, heldIds }, hold] = useState({
    view: 'missing' as RollView,
    heldIds: [] as string[],
  });
  const belonging = missingFirst(roll.filter(belongs[view])).map(({ member }) => member.id);
  const ids = union(heldIds, belonging);
  if (ids.length > heldIds.length) hold({ view, heldIds: ids });

  const entries = new Map(roll.map((entry) => [entry.member.id, entry]));
  const rows = ids.flatMap((id) => entries.get(id) ?? []);
  return {
    view,
    rows,
    leftOver: rows.length - belonging.length,
    show: (next) => hold({ view: next, heldIds: [] }),
  };
}
