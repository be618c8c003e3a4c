import Merge from 'lucide-react-native/icons/merge';
import { type ReactElement, useState } from 'react';

import { Callout } from '@/components/ui/Callout';
import type { Duplicate } from '@/data/people/duplicates';
import { useQueue } from '@/hooks/useQueue';

import { MergeSheet } from './MergeSheet';

type Props = { duplicate: Duplicate | undefined; onMerged?: (keptId: string) => void };

export function DuplicateOffer({ duplicate, onMerged }: Props): ReactElement {
  const queue = useQueue();
  // Held, so that the pair in the sheet cannot change under the admin's thumb.
  const [asked, setAsked] = useState<Duplicate>();

  return (
    <>
      {duplicate && (
        <Callout
          icon={Merge}
          title={`${duplicate.waiting.name} may be here twice`}
          detail={`Someone with the same ${duplicate.shared} has joined.`}
          action={{ label: 'Merge', onPress: () => setAsked(duplicate) }}
        />
      )}
      {asked && (
        <MergeSheet
          visible
          pair={[asked.joined, asked.waiting]}
          onClose={() => setAsked(undefined)}
          onKeepBoth={() =>
            queue({
              name: 'member.keepApart',
              input: { memberId: asked.waiting.id, otherId: asked.joined.id },
            })
          }
          onDone={onMerged}
        />
      )}
    </>
  );
}
