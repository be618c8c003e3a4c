import type { Instant } from '../time/instant';

/** A table in few bytes and with no personal words, from which to tell what has changed. */
export type Imprint = {
  headings: string[];
  /** The values that say nothing of a person by themselves, such as rooms, dates and seats. */
  words: string[];
  /** A mark of whose line it is, then for each cell its place in `words`, or else its own mark. */
  lines: string[];
};

/** Has its list's id. */
export type SentList = Imprint & { kind: 'sentList'; id: string; sentAt: Instant };

/** Names someone who is off the trip, for as long as a sent list has them. It has their old member id. */
export type Leaver = {
  kind: 'leaver';
  id: string;
  name: string;
  /** By which the deletion of their account finds this record. */
  email: string;
};

/** What the last import called each member, which their profile may not. */
export type ListedNames = {
  kind: 'listedNames';
  id: 'listedNames';
  names: Record<string, string>;
  /** Hashes of the names of removed members, so that an outdated file does not add them again. */
  removedNameHashes?: string[];
};

/** Has its member's id. */
export type ItineraryMail = { kind: 'itineraryMail'; id: string; sentAt: Instant };

export type ListsRecord = SentList | Leaver | ListedNames | ItineraryMail;

export const noListsRecords = { sentList: {}, leaver: {}, listedNames: {}, itineraryMail: {} };
