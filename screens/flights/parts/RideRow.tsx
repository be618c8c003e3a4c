import Bus from 'lucide-react-native/icons/bus';
import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import type { Item } from '@/data/itinerary/records';
import { describeSpan } from '@/data/itinerary/words';
import { dotted } from '@/data/text/join';
import { formatDay } from '@/data/time/words';
import { dayAt } from '@/data/time/zoned';

type Props = { item: Item; zone: string; note?: string; onPress: () => void };

export function RideRow({ item, zone, note, onPress }: Props): ReactElement {
  return (
    <Callout
      icon={Bus}
      title={item.title}
      detail={dotted(
        formatDay(dayAt(item.startAt, zone)),
        describeSpan(item, zone),
        item.meetPoint,
        note,
      )}
      onPress={onPress}
    />
  );
}
