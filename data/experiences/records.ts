import type { EditMarks } from '../frame/edit';
import type { Key } from '../frame/keys';

/** Its times are counted back from its item's start, so they follow the item wherever it moves. */
export type ExperienceTerms = {
  places: number;
  /** Whether travellers claim places themselves. Admins can always give them. */
  isClaimable: boolean;
  closesBefore: number;
  /** Set on a surprise, which is a draft that the server publishes at this time. */
  revealsBefore: number | null;
};

/** An experience as admins edit it. Who it is open to, and whether they see it, are its item's. */
export type ExperienceFields = ExperienceTerms & { audience: Key[]; isDraft: boolean };

/** The limit on an item's places. It has the item's id and readers, so it names no traveller. */
export type Experience = ExperienceTerms & {
  kind: 'experience';
  id: string;
  taken: number;
  edits: EditMarks<ExperienceFields>;
};

export const HAS_PLACE = 0;

/** One person's place, or their wait for one. */
export type Claim = {
  kind: 'claim';
  id: string;
  itemId: string;
  memberId: string;
  /** `HAS_PLACE`, or where they stand on the waiting list, from 1. */
  position: number;
  /** Whether they know that they have a place. */
  isTold: boolean;
};

export type ExperiencesRecord = Experience | Claim;

export const noExperiencesRecords = { experience: {}, claim: {} };
