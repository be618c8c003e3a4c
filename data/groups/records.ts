/** A query can name 30 keys, and each group is one. */
export const MAX_GROUPS_EACH = 25;

export type Group = { kind: 'group'; id: string; name: string; capacity: number | null };

/** The groups that one person is in. It has their member id. */
export type Placing = { kind: 'placing'; id: string; groupIds: string[] };

export type GroupRecord = Group | Placing;

export const noGroupRecords = { group: {}, placing: {} };
