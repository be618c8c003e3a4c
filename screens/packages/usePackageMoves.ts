import { nameOrCount } from '@/data/groups/words';
import { packageMovesBack, toPackage } from '@/data/packages/giving';
import { packageName } from '@/data/packages/words';
import { useTrip } from '@/hooks/useTrip';
import { useUndoable } from '@/hooks/useUndoable';

/** Changes people's packages at once, and says so with a way to undo it. */
export function usePackageMoves(): (
  packageId: string | null,
  memberIds: string[],
) => Promise<boolean> {
  const { records } = useTrip();
  const queue = useUndoable();
  return (packageId, memberIds) => {
    const [moves, who] = [toPackage(packageId, memberIds), nameOrCount(records, memberIds)];
    return queue(
      { name: 'package.give', input: { moves } },
      packageId ? `Gave ${who} ${packageName(records, packageId)}` : `Left ${who} with no package`,
      { name: 'package.give', input: { moves: packageMovesBack(records, moves) } },
    );
  };
}
