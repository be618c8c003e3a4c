import type { Member } from '@/data/people/records';
import type { Reply, Sighting } from '@/data/updates/records';
import { useQueue } from '@/hooks/useQueue';

export type Marking = {
  mark: (member: Member, presence: Reply) => void;
  undo: (member: Member, mark: Sighting) => void;
};

export function useMarking(headcountId: string): Marking {
  const queue = useQueue();
  return {
    mark: ({ id: memberId }, presence) =>
      void queue({ name: 'headcount.mark', input: { headcountId, memberId, presence } }),
    undo: ({ id: memberId }, { presence, by }) =>
      void queue({ name: 'headcount.unmark', input: { headcountId, memberId, presence, by } }),
  };
}
