import { type Edit, editBetween } from '@/data/frame/edit';
import { arrangementOf } from '@/data/itinerary/fields';
import { planSeenIn } from '@/data/itinerary/planMoves';
import type { Arrangement, Item } from '@/data/itinerary/records';
import type { Following } from '@/data/sport/fixtures/following';
import { useQueue } from '@/hooks/useQueue';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';

/** Changes an item at once, and says so with a way to undo it unless people are being told. */
export function useItemEdit(
  item: Item,
): (changes: Partial<Arrangement>, message: string, following?: Following) => Promise<void> {
  const [queue, toast] = [useQueue(), useToast()];
  const seen = planSeenIn(useTrip().trip);
  return async (changes, message, following = {}) => {
    const before = arrangementOf(item);
    const { from, to } = editBetween(before, { ...before, ...changes });
    const send = (edit: Edit<Arrangement>): Promise<boolean> =>
      queue({ name: 'item.edit', input: { itemId: item.id, seen, ...edit, ...following } });
    if (!(await send({ from, to }))) return;
    toast({ message, onUndo: following.tell ? undefined : () => send({ from: to, to: from }) });
  };
}
