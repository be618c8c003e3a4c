import type { InputOf } from '@/data/frame/commands';
import { countOf } from '@/data/text/plural';
import { problemOf } from '@/hooks/useAttempt';
import { useAppDispatch } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';
import { newOperationId } from '@/store/request';
import { askAfterOutbox } from '@/store/tripRequests';

type Moves = InputOf<'host.assign'>['moves'];

/** Hosting is a role, so it waits for the server. */
export function useHostMoves(): (moves: Moves) => void {
  const [dispatch, toast] = [useAppDispatch(), useToast()];
  const { tripId } = useTrip();
  return (moves) => {
    if (moves.length === 0) return;
    void dispatch(
      askAfterOutbox(tripId, { name: 'host.assign', input: { moves } }, dispatch(newOperationId())),
    ).then(
      () => toast({ message: `Host changed for ${countOf(moves.length, 'guest')}` }),
      (error: unknown) => toast(problemOf(error)),
    );
  };
}
