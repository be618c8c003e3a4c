import type { ReactElement } from 'react';

import { TimeTile } from '@/components/ui/TimeTile';
import type { Room } from '@/data/rooms/records';

/** Longer numbers, and names such as Garden Cottage, are left to the row's words. */
export const fitsTile = ({ number }: Pick<Room, 'number'>): boolean => number.length <= 5;

export function RoomTile({ room }: { room: Room }): ReactElement {
  const top = fitsTile(room) ? room.number || `#${room.serial}` : `${room.number.slice(0, 3)}…`;
  return <TimeTile top={top} bottom={room.type} />;
}
