import type { Description } from '../frame/command';
import type { TripRecords } from '../frame/records';

export type NoticeWords = Description & { detail: string };

/** What a topic's words may draw on: the reader's copy, and the name of whoever caused it. */
export type NoticeSetting = { records: TripRecords; author: string };
