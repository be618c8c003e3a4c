import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { StateTag } from '@/components/ui/StateTag';
import { freeBeds, type RoomList } from '@/data/rooms/beds';
import { roomName } from '@/data/rooms/words';
import { dotted, listed } from '@/data/text/join';

import { WaitingMark } from '../desk/WaitingMark';
import { fitsTile, RoomTile } from './RoomTile';

type Props = Pick<ListRowProps, 'detail' | 'hairline' | 'onPress'> & { list: RoomList };

export const roomSearchText = ({ room, people }: RoomList): string =>
  dotted(room.number, roomName(room), room.type, ...people.map(({ name }) => name));

export function RoomRow({ list, detail, ...row }: Props): ReactElement {
  const { room, people } = list;
  const free = freeBeds(list);
  const title = listed(people.map(({ name }) => name)) || 'Empty';
  const state = free > 0 ? `${free} free` : 'Full';
  return (
    <ListRow
      label={dotted(roomName(room), title, state, detail)}
      leading={<RoomTile room={room} />}
      title={title}
      tone={people.length === 0 ? 'quiet' : 'text'}
      detail={dotted(
        !fitsTile(room) && room.number,
        `${people.length} of ${room.capacity}`,
        detail,
      )}
      status={<StateTag label={state} tone={free > 0 ? 'lime' : 'plain'} />}
      {...row}
    >
      <WaitingMark id={room.id} />
    </ListRow>
  );
}
