import { groupBy, pick } from 'es-toolkit';

import type { Passenger } from '@/data/flights/boards';
import type { Side, Way } from '@/data/flights/records';
import { afterLeaving, ridesGivenUp } from '@/data/flights/seating';
import { legName, travellerNames } from '@/data/flights/words';
import { editBetween } from '@/data/frame/edit';
import { dotted } from '@/data/text/join';
import { countOfPeople } from '@/data/text/plural';
import { useQueue } from '@/hooks/useQueue';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';
import { useUndoable } from '@/hooks/useUndoable';

type FlightEdits = {
  setPeople: (legId: string, add: string[], remove: string[]) => Promise<void>;
  setOwnWay: (memberIds: string[], way: Way, isOwnWay: boolean) => Promise<void>;
  markMet: (passengers: Passenger[], side: Side, isMet: boolean) => Promise<boolean>;
};

/** Changes that happen at once, with no form. */
export function useFlightEdits(): FlightEdits {
  const { records } = useTrip();
  const [queue, toast, undoable] = [useQueue(), useToast(), useUndoable()];

  return {
    async setPeople(legId, add, remove) {
      const leg = records.leg[legId];
      if (!leg || add.length + remove.length === 0) return;
      if (!(await queue({ name: 'leg.setPeople', input: { legId, add, remove } }))) return;

      const rides = ridesGivenUp(leg, records, remove);
      async function undo(): Promise<void> {
        await queue({ name: 'leg.setPeople', input: { legId, add: remove, remove: add } });
        for (const ride of rides) {
          const edit = editBetween(
            afterLeaving(records, ride),
            pick(ride.item, ['audience', 'state']),
          );
          await queue({ name: 'item.edit', input: { itemId: ride.itemId, ...edit } });
        }
      }
      const taken = `${countOfPeople(remove.length)} taken off${rides.length > 0 ? ', transfers too' : ''}`;
      toast({
        message: dotted(
          legName(leg),
          add.length > 0 && `${countOfPeople(add.length)} added`,
          remove.length > 0 && taken,
        ),
        onUndo: undo,
      });
    },

    async setOwnWay(memberIds, way, isOwnWay) {
      const input = { memberIds, way, isOwnWay };
      if (memberIds.length === 0) return;
      await undoable(
        { name: 'ownWay.set', input },
        `${isOwnWay ? 'Making their own way' : 'Needing a flight'} ${way}: ${travellerNames(memberIds, records)}`,
        { name: 'ownWay.set', input: { ...input, isOwnWay: !isOwnWay } },
      );
    },

    async markMet(passengers, side, isMet) {
      const marks = Object.entries(groupBy(passengers, ({ leg }) => leg.id)).map(
        ([legId, aboard]) =>
          queue({
            name: 'leg.markMet',
            input: { legId, side, isMet, memberIds: aboard.map(({ memberId }) => memberId) },
          }),
      );
      return (await Promise.all(marks)).every(Boolean);
    },
  };
}
