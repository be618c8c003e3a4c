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

export type Announcement = Posted & {
  kind: 'announcement';
  audience: Key[];
  body: string;
  urgent: boolean;
};

export type Headcount = Posted & {
  kind: 'headcount';
  audience: Key[];
  label: string;
  closedAt: Instant | null;
};

export type Tally = { here: number; away: number; noAnswer: number };

/** Has its headcount's id. Who did answer is read from the answers, when someone looks. */
export type HeadcountResult = {
  kind: 'headcountResult';
  id: string;
  tally: Tally;
  silentIds: string[];
};

export type Reply = 'here' | 'away';

/** Not a record: each traveller writes their own. */
export type Answer = { memberId: string; answer: Reply; at: Instant };

export type Update = Announcement | Headcount | Notice;

export type UpdatesRecord = Update | HeadcountResult;

export const noUpdatesRecords = {
  announcement: {},
  headcount: {},
  headcountResult: {},
  notice: {},
};
