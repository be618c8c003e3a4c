import type { EditMarks } from '../frame/edit';
import type { Key } from '../frame/keys';
import type { Instant } from '../time/instant';

export const itemTypes = ['transfer', 'event', 'meal', 'hotel', 'experience', 'free'] as const;

export type ItemType = (typeof itemTypes)[number];

export type ItemFields = {
  title: string;
  type: ItemType;
  startAt: Instant;
  endAt: Instant | null;
  venueName: string;
  dressCode: string;
  notes: string;
  audience: Key[];
};

export type Item = ItemFields & {
  kind: 'item';
  id: string;
  updatedAt: Instant;
  edits: EditMarks<ItemFields>;
};
