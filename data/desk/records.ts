import type { Instant } from '../time/instant';

/** One admin's word on a row of "Needs you", with what was at fault when they gave it. */
type Stance = { id: string; memberId: string; causeIds: string[] };

/** Has its concern's id, so only one admin can hold it. */
export type Taking = Stance & { kind: 'taking' };

export type Snooze = Stance & { kind: 'snooze'; until: Instant };

/** Who had not read an urgent announcement when the server last looked. It has that one's id. */
export type UnreadNote = { kind: 'unread'; id: string; memberIds: string[]; notedAt: Instant };

export type DeskRecord = Taking | Snooze | UnreadNote;

export const noDeskRecords = { taking: {}, snooze: {}, unread: {} };
