import { nameOrCount } from '@/data/groups/words';
import { type PackageMove, packageMovesBack } from '@/data/packages/giving';
import { useTrip } from '@/hooks/useTrip';
import { useUndoable } from '@/hooks/useUndoable';

/** Changes people's packages at once, and says so with a way to undo it. */
export function usePackageMoves(): (moves: PackageMove[]) => Promise<boolean> {
  const { records } = useTrip();
  const queue = useUndoable();
  return (moves) =>
    queue(
      { name: 'package.give', input: { moves } },
      `Changed the package of ${nameOrCount(
        records,
        moves.map(({ memberId }) => memberId),
      )}`,
      { name: 'package.give', input: { moves: packageMovesBack(records, moves) } },
    );
}
