import { foreseeLapses } from '@/data/experiences/foreseeing';
import type { Order } from '@/data/frame/commands';
import { type PackageMove, packageMovesBack } from '@/data/packages/giving';
import { formatNameOrCount } from '@/data/people/memberNames';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import { useUndoable } from '@/hooks/useUndoable';

const giving = (moves: PackageMove[]): Order<'package.give'> => ({
  name: 'package.give',
  input: { moves },
});

/** Changes people's packages at once, with Undo unless it cost a place, which Undo could not give back. */
export function usePackageMoves(): (moves: PackageMove[]) => Promise<boolean> {
  const { records, me } = useTrip();
  const [now, queue] = [useNow(), useUndoable()];

  return (moves) => {
    const memberIds = moves.map(({ memberId }) => memberId);
    return queue(
      giving(moves),
      `Changed the package of ${formatNameOrCount(records, memberIds)}`,
      foreseeLapses(records, giving(moves), me, now)
        ? undefined
        : giving(packageMovesBack(records, moves)),
    );
  };
}
