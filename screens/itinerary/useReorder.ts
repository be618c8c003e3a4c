import { compact } from 'es-toolkit';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import type { MenuAction } from '@/components/sheets/MenuSheet';
import { planSeenIn } from '@/data/itinerary/planMoves';
import type { Item } from '@/data/itinerary/records';
import type { Day } from '@/data/time/day';
import { useQueue } from '@/hooks/useQueue';
import { useTrip } from '@/hooks/useTrip';

type Reorder = {
  moveTo(itemId: string, place: number): Promise<boolean>;
  /** The same, a step at a time, for those who cannot drag. */
  stepsFor(itemId: string, onMoved?: (message: string) => void): MenuAction[];
};

export function useReorder(day: Day, itemsOfDay: Item[]): Reorder {
  const queue = useQueue();
  const seen = planSeenIn(useTrip().trip);
  const ids = itemsOfDay.map(({ id }) => id);

  const moveTo: Reorder['moveTo'] = (itemId, place) =>
    queue({
      name: 'item.place',
      input: { itemId, day, seen, afterIds: ids.filter((id) => id !== itemId).slice(0, place) },
    });

  const stepsFor: Reorder['stepsFor'] = (itemId, onMoved) =>
    compact(
      [
        { icon: ArrowUp, label: 'Move up', side: 'above', place: ids.indexOf(itemId) - 1 },
        { icon: ArrowDown, label: 'Move down', side: 'below', place: ids.indexOf(itemId) + 1 },
      ].map(({ side, place, ...action }) => {
        const neighbour = itemsOfDay[place];
        const onPress = async (): Promise<void> => {
          if (await moveTo(itemId, place)) onMoved?.(`Now ${side} ${neighbour?.title}`);
        };
        return neighbour && { ...action, onPress };
      }),
    );

  return { moveTo, stepsFor };
}
