import { type BedMove, bedMovesBack } from '@/data/rooms/moves';
import { useUndoable } from '@/hooks/useUndoable';

/** Moves people between rooms at once, and says so with a way to undo it. */
export function useBedMoves(): (moves: BedMove[], message: string) => Promise<boolean> {
  const queue = useUndoable();
  return (moves, message) =>
    queue({ name: 'room.assign', input: { moves } }, message, {
      name: 'room.assign',
      input: { moves: bedMovesBack(moves) },
    });
}
