import { type GroupMove, groupMovesBack } from '@/data/groups/placing';
import { useTrip } from '@/hooks/useTrip';
import { useUndoable } from '@/hooks/useUndoable';

/** Changes people's groups at once, and says so with a way to undo it. */
export function useGroupMoves(): (moves: GroupMove[], message: string) => Promise<boolean> {
  const { records } = useTrip();
  const queue = useUndoable();
  return (moves, message) =>
    queue({ name: 'group.place', input: { moves } }, message, {
      name: 'group.place',
      input: { moves: groupMovesBack(records, moves) },
    });
}
