import type { EditMark, EditMarks } from '../frame/edit';
import type { Day } from '../time/day';

export const roomTypes = ['single', 'double', 'twin', 'triple', 'family', 'suite'] as const;

export type RoomType = (typeof roomTypes)[number];

/** A date that is null is the trip's own, and follows it. */
export type HotelFields = { name: string; checkIn: Day | null; checkOut: Day | null };

export type Hotel = HotelFields & { kind: 'hotel'; id: string; edits: EditMarks<HotelFields> };

/** The number is text, as in 0412 or B7, and is empty until the hotel gives it. */
export type RoomFields = { number: string; type: RoomType; capacity: number };

/** It names nobody, so it gives nothing away. */
export type Room = RoomFields & {
  kind: 'room';
  id: string;
  hotelId: string;
  /** Its place in the order of making, by which it is known until it has a number. */
  serial: number;
  edits: EditMarks<RoomFields>;
};

/** One person in one room. Each has its own readers, so a room-mate need learn of no other hotel. */
export type Bed = {
  kind: 'bed';
  id: string;
  memberId: string;
  hotelId: string;
  roomId: string;
  given: EditMark;
};

export type RoomNeedsFields = {
  /** Null for someone who comes or goes with everyone else. */
  arrival: Day | null;
  departure: Day | null;
  staysElsewhere: boolean;
  shareWith: string[];
  wishedType: RoomType | null;
};

/** Has a member's id, and holds for all their hotels. */
export type RoomNeeds = RoomNeedsFields & {
  kind: 'roomNeeds';
  id: string;
  edits: EditMarks<RoomNeedsFields>;
};

export type RoomsRecord = Hotel | Room | Bed | RoomNeeds;

export const noRoomsRecords = { hotel: {}, room: {}, bed: {}, roomNeeds: {} };
