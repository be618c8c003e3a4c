import type { ReactElement } from 'react';

import { countOf } from '@/data/text/plural';
import type { TripSummary } from '@/data/trips/summary';

import { StateTag, type TagTone } from '../ui/StateTag';

type Props = { summary: TripSummary; unreadTone: TagTone };

export function TripCounts({ summary: { concerns, unread }, unreadTone }: Props): ReactElement {
  return (
    <>
      {concerns > 0 && (
        <StateTag label={`${countOf(concerns, 'needs', 'need')} you`} tone="alarm" />
      )}
      {unread > 0 && <StateTag label={`${unread} unread`} tone={unreadTone} />}
    </>
  );
}
