import type { ReactElement } from 'react';

import { StateTag } from '@/components/ui/StateTag';
import type { Instant } from '@/data/time/instant';
import { formatDay } from '@/data/time/words';
import { dayAt } from '@/data/time/zoned';
import { useTrip } from '@/hooks/useTrip';

export function SentTag({ sentAt }: { sentAt: Instant }): ReactElement {
  const { trip } = useTrip();
  return <StateTag label={`Sent ${formatDay(dayAt(sentAt, trip.timeZone), 'short')}`} />;
}
