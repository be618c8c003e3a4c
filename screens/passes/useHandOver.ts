import type { Pass } from '@/data/passes/records';
import { useQueue } from '@/hooks/useQueue';

export function useHandOver(): (pass: Pass, isHandedOver: boolean) => void {
  const queue = useQueue();
  return ({ id: passId, memberId }, isHandedOver) =>
    void queue({ name: 'pass.handOver', input: { passId, memberId, isHandedOver } });
}
