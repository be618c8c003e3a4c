import type { OfflineCommandName, Order } from '@/data/frame/commands';

import { useQueue } from './useQueue';
import { useToast } from './useToast';

type Queued = Order<OfflineCommandName>;

/** Queues a command and says so, with an Undo if another can reverse it. Gives whether it was taken. */
export function useUndoable(): (
  order: Queued,
  message: string,
  undoing: Queued | undefined,
) => Promise<boolean> {
  const [queue, toast] = [useQueue(), useToast()];
  return async (order, message, undoing) => {
    const isTaken = await queue(order);
    if (isTaken) toast({ message, onUndo: undoing && (() => queue(undoing)) });
    return isTaken;
  };
}
