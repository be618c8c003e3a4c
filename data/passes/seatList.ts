import type { TripRecords } from '../frame/records';
import type { Item } from '../itinerary/records';
import { nameOf } from '../people/members';
import { dotted } from '../text/join';
import { seatId, seatsIn } from './passes';
import type { Allotment, Pass, SeatRef } from './records';
import { doubtAbout } from './tiers';
import { describeSeat } from './words';

export type SeatLine = {
  seat: SeatRef;
  held: Allotment;
  pass: Pass | undefined;
  holder: string | undefined;
  doubt: string | undefined;
  searchText: string;
};

export const seatLines = (records: TripRecords, item: Item, allotments: Allotment[]): SeatLine[] =>
  allotments.flatMap((held) =>
    seatsIn(held).map((seat) => {
      const pass = records.pass[seatId(seat)];
      const holder = pass && nameOf(records, pass.memberId);
      const searchText = dotted(
        holder,
        held.area,
        describeSeat({ ...held, ...seat }),
        held.references[seat.number],
      );
      return {
        seat,
        held,
        pass,
        holder,
        doubt: pass && doubtAbout(records, item, pass),
        searchText,
      };
    }),
  );

export const seatFilters: { id: string; label: string; holds: (line: SeatLine) => unknown }[] = [
  { id: 'all', label: 'All', holds: () => true },
  { id: 'paper', label: 'To hand over', holds: ({ pass }) => pass && !pass.isHandedOver },
  { id: 'free', label: 'Free', holds: ({ pass }) => !pass },
  { id: 'check', label: 'To check', holds: ({ doubt }) => doubt },
];
