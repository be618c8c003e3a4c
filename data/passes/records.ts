import type { EditMarks } from '../frame/edit';

export const admissions = ['seats', 'suite', 'standing'] as const;
export type Admission = (typeof admissions)[number];

/** Seats that run on in one row. The places in a suite or a standing area count from 1. */
export type SeatRange = { block: string; row: string; first: number; last: number };

export type AllotmentFields = SeatRange & {
  /** The stand, suite or enclosure. */
  area: string;
  gate: string;
  /** Whose seats these are when everyone is seated. Null for seats that are open to all. */
  packageId: string | null;
};

/** Some of what is held for a fixture. */
export type Allotment = AllotmentFields & {
  kind: 'allotment';
  id: string;
  itemId: string;
  admission: Admission;
  /** By seat number, since a ticket stays with its seat whoever sits there. */
  references: Record<number, string>;
  edits: EditMarks<AllotmentFields>;
};

export type SeatRef = { allotmentId: string; number: number };

/** Its id is made from its seat, so no seat can have two. It repeats what its holder needs to know. */
export type Pass = SeatRef &
  Pick<Allotment, 'itemId' | 'admission' | 'area' | 'gate' | 'block' | 'row'> & {
    kind: 'pass';
    id: string;
    memberId: string;
    reference: string;
    /** Whether they have been given the paper ticket or wristband. */
    isHandedOver: boolean;
  };

export type PassesRecord = Allotment | Pass;

export const noPassesRecords = { allotment: {}, pass: {} };
