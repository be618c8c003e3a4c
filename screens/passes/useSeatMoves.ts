import { seatMovesBack } from '@/data/passes/assigning';
import type { SeatMove } from '@/data/passes/schema';
import { countOf } from '@/data/text/plural';
import { useTrip } from '@/hooks/useTrip';
import { useUndoable } from '@/hooks/useUndoable';

/** Changes who sits where at once, and says so with a way to undo it. */
export function useSeatMoves(
  itemId: string,
): (moves: SeatMove[], message: string) => Promise<boolean> {
  const { records } = useTrip();
  const queue = useUndoable();
  return (moves, message) => {
    const back = seatMovesBack(records, itemId, moves);
    const papers = back.filter(({ isHandedOver }) => isHandedOver).length;
    return queue(
      { name: 'pass.assign', input: { itemId, moves } },
      papers > 0
        ? `${message}. Collect ${countOf(papers, 'ticket')} already handed over.`
        : message,
      { name: 'pass.assign', input: { itemId, moves: back } },
    );
  };
}
