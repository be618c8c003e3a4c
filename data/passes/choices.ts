import { compact, isEqual, partition } from 'es-toolkit';

import { applyChanges, type TripRecords } from '../frame/records';
import type { Item } from '../itinerary/records';
import { dotted } from '../text/join';
import { freeSeatsIn, passOf } from './passes';
import { proposeSeats } from './proposal';
import type { SeatRef } from './records';
import { tiersOf } from './tiers';
import { describeSeat } from './words';

export type SeatChoice = { seat: SeatRef; title: string; detail: string; isSuggested: boolean };

/** The free seats, led by the one that a proposal would give them and the rest of their package's. */
export function seatChoices(records: TripRecords, item: Item, memberId: string): SeatChoice[] {
  const unseated = applyChanges(records, { remove: compact([passOf(records, item.id, memberId)]) });
  const [proposed] = proposeSeats(unseated, item, [memberId]);
  const tiers = partition(
    tiersOf(records, item.id),
    ({ packageId }) => packageId === records.holding[memberId]?.packageId,
  );

  const choices = tiers.flat().flatMap(({ name, allotments }) =>
    allotments.flatMap((held) =>
      freeSeatsIn(records, held)
        .slice(0, held.admission === 'seats' ? undefined : 1)
        .map((seat) => ({
          seat,
          title: describeSeat({ ...held, ...seat }),
          detail: dotted(name, held.admission === 'seats' && held.area),
          isSuggested: isEqual(seat, proposed?.seat),
        })),
    ),
  );
  return partition(choices, ({ isSuggested }) => isSuggested).flat();
}
