import { editBetween } from '@/data/frame/edit';
import { arrangementOf } from '@/data/itinerary/fields';
import type { Arrangement, Item } from '@/data/itinerary/records';
import { useQueue } from '@/hooks/useQueue';
import { useToast } from '@/hooks/useToast';

/** Changes an item at once, and says so with a way to undo it. */
export function useItemEdit(
  item: Item,
): (changes: Partial<Arrangement>, message: string) => Promise<void> {
  const [queue, toast] = [useQueue(), useToast()];
  return async (changes, message) => {
    const before = arrangementOf(item);
    const { from, to } = editBetween(before, { ...before, ...changes });
    const itemId = item.id;
    if (!(await queue({ name: 'item.edit', input: { itemId, from, to } }))) return;
    toast({
      message,
      onUndo: () => queue({ name: 'item.edit', input: { itemId, from: to, to: from } }),
    });
  };
}
