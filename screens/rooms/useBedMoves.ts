import { type BedMove, bedMovesBack, sleepersSeen } from '@/data/rooms/moves';
import { useTrip } from '@/hooks/useTrip';
import { useUndoable } from '@/hooks/useUndoable';

/** Moves people between rooms at once, and says so with a way to undo it. */
export function useBedMoves(): (moves: BedMove[], message: string) => Promise<boolean> {
  const { records } = useTrip();
  const queue = useUndoable();
  return (moves, message) => {
    const sleeperIds = sleepersSeen(records, moves);
    return queue({ name: 'room.assign', input: { moves, sleeperIds } }, message, {
      name: 'room.assign',
      input: { moves: bedMovesBack(moves), sleeperIds },
    });
  };
}
