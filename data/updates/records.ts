import type { Key } from '../frame/keys';
import type { Notice } from '../notices/records';
import type { Instant } from '../time/instant';

export type Posted = {
  id: string;
  createdBy: string;
  createdAt: Instant;
  /** The commit that posted it. Unlike a time, it orders updates the same way for everyone. */
  position: number;
};

export type News = { audience: Key[]; body: string; urgent: boolean };

export type Announcement = Posted &
  News & {
    kind: 'announcement';
    isPinned: boolean;
    /** The commit that last corrected it, which makes it unread again. */
    correctedIn: number | null;
  };

/** Only admins hold it, until it becomes the announcement with the same id. */
export type Scheduled = Posted & News & { kind: 'scheduled'; sendAt: Instant };

export type Headcount = Posted & {
  kind: 'headcount';
  audience: Key[];
  label: string;
  /** The item or flight whose people these are. */
  occasionId: string | null;
  /** A roll call asks nobody. */
  isRollCall: boolean;
  /** The admins who started it, and so are not counted. */
  counterIds: string[];
  /** The ids that it had on the phones of those who started it too. */
  aliases: string[];
  /** When the admin tapped, which with no signal is well before it was posted. */
  startedAt: Instant;
  closedAt: Instant | null;
};

export type Reply = 'here' | 'away';

/** Not a record: each traveller writes their own. */
export type Answer = { memberId: string; answer: Reply; at: Instant };

export type Seen = {
  /** The position of the last update that was read. */
  upTo: number;
  /** The announcements read that were not for everyone, since an old one can reach someone late. */
  ids: string[];
};

/** Not a record either: each member writes their own. */
export type ReadMarker = Seen & { memberId: string };

export const presences = ['here', 'away', 'excused'] as const;
export type Presence = (typeof presences)[number];

/** An answer or a mark. `by` is the person themself, or an admin. */
export type Sighting = { presence: Presence; by: string; at: Instant; reason?: string };

/** Admins' marks on one person in one count, oldest first. It goes once the result holds it. */
export type Marks = {
  kind: 'marks';
  id: string;
  headcountId: string;
  memberId: string;
  sightings: Sighting[];
};

export type Tally = { here: number; away: number; excused: number; noAnswer: number };

/** All that admins' phones keep of a closed count. It has the count's id. */
export type HeadcountResult = {
  kind: 'headcountResult';
  id: string;
  tally: Tally;
  missingIds: string[];
};

export type RollLine = { memberId: string; answer: Sighting | null; marks: Sighting[] };

/** A closed count person by person, with its id. It is never synced, and is read when opened. */
export type ClosedRoll = { kind: 'closedRoll'; id: string; lines: RollLine[] };

/** When each person was last here, over all closed counts. */
export type LastCounted = {
  kind: 'lastCounted';
  id: 'lastCounted';
  lines: { memberId: string; at: Instant }[];
};

/** How the last chase of a count, or reminder of an announcement, went out. It has that one's id. */
export type Chase = {
  kind: 'chase';
  id: string;
  at: Instant;
  pushed: number;
  mailed: number;
  missed: number;
};

export type Update = Announcement | Headcount | Notice;

export type UpdatesRecord =
  Update | Scheduled | Marks | HeadcountResult | ClosedRoll | LastCounted | Chase;

export const noUpdatesRecords = {
  announcement: {},
  scheduled: {},
  headcount: {},
  marks: {},
  headcountResult: {},
  closedRoll: {},
  lastCounted: {},
  chase: {},
  notice: {},
};
