import type { EditMarks } from '../frame/edit';

/** A query can name 30 keys, and each group is one. */
export const MAX_GROUPS_EACH = 25;

export type GroupFields = {
  name: string;
  capacity: number | null;
  /** Keeps a group such as Day 2 out of the series that its name suggests. */
  standsAlone: boolean;
};

export type Group = GroupFields & { kind: 'group'; id: string; edits: EditMarks<GroupFields> };

/** The groups that one person is in. It has their member id. */
export type Placing = { kind: 'placing'; id: string; groupIds: string[] };

export type GroupRecord = Group | Placing;

export const noGroupRecords = { group: {}, placing: {} };
