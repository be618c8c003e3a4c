import type { OfflineCommandName, Order } from '@/data/frame/commands';
import { queueCommand } from '@/store/outbox/queueCommand';

import { problemOf } from './useAttempt';
import { useAppDispatch } from './useStore';
import { useToast } from './useToast';
import { useTrip } from './useTrip';

/** Queues a command that has no form to show a refusal in, and says whether it was taken. */
export function useQueue(): (order: Order<OfflineCommandName>) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { tripId } = useTrip();
  return async (order) => {
    try {
      await dispatch(queueCommand(tripId, order));
      return true;
    } catch (error) {
      toast(problemOf(error));
      return false;
    }
  };
}
