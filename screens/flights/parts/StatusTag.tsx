import type { ReactElement } from 'react';

import { StateTag } from '@/components/ui/StateTag';
import { factsOf, isBroken, isDisrupted } from '@/data/flights/facts';
import type { Leg } from '@/data/flights/records';
import { statusWords } from '@/data/flights/words';

export function StatusTag({ leg, isChecking }: { leg: Leg; isChecking?: boolean }): ReactElement {
  const { status } = factsOf(leg);
  if (isBroken(leg)) return <StateTag label={statusWords(leg)} tone="alarm" />;
  if (status === 'unknown' && isChecking) return <StateTag label="Checking" />;
  const isOnTime = (status === 'scheduled' || status === 'active') && !isDisrupted(leg);
  return <StateTag label={statusWords(leg)} tone={isOnTime ? 'lime' : 'plain'} />;
}
