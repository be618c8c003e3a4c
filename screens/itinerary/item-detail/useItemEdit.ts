import { editBetween } from '@/data/frame/edit';
import { arrangementOf } from '@/data/itinerary/fields';
import { planSeenIn } from '@/data/itinerary/planMoves';
import type { Arrangement, Item } from '@/data/itinerary/records';
import { useQueue } from '@/hooks/useQueue';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';

/** Changes an item at once, and says so with a way to undo it. */
export function useItemEdit(
  item: Item,
): (changes: Partial<Arrangement>, message: string) => Promise<void> {
  const [queue, toast] = [useQueue(), useToast()];
  const seen = planSeenIn(useTrip().trip);
  return async (changes, message) => {
    const before = arrangementOf(item);
    const { from, to } = editBetween(before, { ...before, ...changes });
    const itemId = item.id;
    if (!(await queue({ name: 'item.edit', input: { itemId, seen, from, to } }))) return;
    toast({
      message,
      onUndo: () => queue({ name: 'item.edit', input: { itemId, seen, from: to, to: from } }),
    });
  };
}
