import type { ReactElement } from 'react';

import type { Item } from '@/data/itinerary/records';
import { clockAt } from '@/data/time/zoned';

import { ListRow, type ListRowProps } from '../ui/ListRow';
import { StateTag } from '../ui/StateTag';
import { TimeTile } from '../ui/TimeTile';

type Props = Pick<ListRowProps, 'detail' | 'hairline' | 'onPress'> & {
  item: Item;
  zone: string;
  isOn: boolean;
};

export function ItemRow({ item, zone, isOn, ...row }: Props): ReactElement {
  const end = item.endAt === null || item.type === 'hotel' ? undefined : clockAt(item.endAt, zone);
  return (
    <ListRow
      leading={<TimeTile top={clockAt(item.startAt, zone)} bottom={end} onNow={isOn} />}
      title={item.title}
      status={isOn && <StateTag label="On now" tone="lime" />}
      {...row}
    />
  );
}
