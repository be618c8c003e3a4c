import type { ReactElement } from 'react';

import { describeMissingCount } from '@/data/desk/checks/updates';
import type { Headcount } from '@/data/updates/records';
import { missingIn } from '@/data/updates/roll';
import { useQueue } from '@/hooks/useQueue';

import { useRoll } from '../../updates/useRoll';
import { ConcernCard, type ConcernCardProps } from './ConcernCard';

type Props = ConcernCardProps & { headcount: Headcount };

/** An open headcount's row, updated from the live answers while the phone is online. */
export function LiveCountCard({ headcount, ...card }: Props): ReactElement {
  const queue = useQueue();
  const { tally, isUnavailable, staleSince } = useRoll(headcount, { withNames: false });
  if (!tally || isUnavailable || staleSince) return <ConcernCard {...card} />;

  const missingCount = missingIn(tally);
  if (missingCount > 0) return <ConcernCard {...card} title={describeMissingCount(missingCount)} />;
  return (
    <ConcernCard
      {...card}
      title="Nobody is missing, so the count can close"
      isAlarm={false}
      fix={{
        label: 'Close count',
        onPress: () => queue({ name: 'headcount.close', input: { headcountId: headcount.id } }),
      }}
    />
  );
}
