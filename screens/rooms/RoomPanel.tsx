import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import BedDouble from 'lucide-react-native/icons/bed-double';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Moon from 'lucide-react-native/icons/moon';
import { type ComponentProps, type ReactNode, useState } from 'react';

import { FactRow } from '@/components/ui/FactRow';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Panel } from '@/components/ui/Panel';
import { speaksFor } from '@/data/parties/parties';
import type { Member } from '@/data/people/records';
import { roomsOf } from '@/data/rooms/beds';
import { hotelsOf, needsOf, nightsBetween, nightsOf } from '@/data/rooms/nights';
import type { Room } from '@/data/rooms/records';
import { hotelsAwaiting } from '@/data/rooms/unhoused';
import {
  describeMates,
  describeNights,
  describeWish,
  hotelName,
  roomName,
  roomTypeName,
} from '@/data/rooms/words';
import { dotted } from '@/data/text/join';
import { useTrip } from '@/hooks/useTrip';

import { PutInRoomSheet } from './PutInRoomSheet';

/** A person's rooms, nights and sharing wish, for their detail screen. */
export function RoomPanel({ member: { id, rsvp } }: { member: Member }): ReactNode {
  const { navigate } = useNavigation();
  const { tripId, trip, records, me, amAdmin, canEdit, isViewingAs } = useTrip();
  const [moving, setMoving] = useState<{ hotelId?: string }>();
  const rooms = roomsOf(records, id);
  const { arrival, departure, staysElsewhere } = needsOf(records, id);
  const knowsAll = speaksFor(records, me, id) && hotelsOf(records).length > 0;
  const canWish = speaksFor(records, me, id) && !isViewingAs && trip.status !== 'archived';
  const awaited = knowsAll ? hotelsAwaiting(records, id) : [];
  const nightsAt = ({ hotelId }: Room): string => describeNights(nightsOf(records, id, hotelId));
  const ifAdmin = (act: () => void): (() => void) | undefined => (canEdit ? act : undefined);
  const editNeeds = (): void => navigate('RoomNeeds', { tripId, memberId: id });

  const facts = compact<ComponentProps<typeof FactRow> | false>([
    ...rooms.map((room) => ({
      icon: BedDouble,
      title:
        `${room.number || amAdmin ? roomName(room) : 'A room'} ${describeMates(records, room.id, id)}`.trim(),
      detail: dotted(
        hotelName(records, room.hotelId),
        roomTypeName(room.type),
        !room.number && 'Number to come',
        knowsAll && rooms.length > 1 && nightsAt(room),
      ),
      onPress: ifAdmin(() => setMoving(room)),
    })),
    (awaited.length > 0 || (rooms.length === 0 && (knowsAll || canEdit))) && {
      icon: BedDouble,
      title: staysElsewhere ? 'Needs no room' : 'No room yet',
      tone: amAdmin && awaited.length > 0 ? 'alarm' : undefined,
      detail: dotted(...awaited.map(({ name }) => name)),
      onPress: ifAdmin(() => setMoving({})),
    },
    knowsAll && {
      icon: Moon,
      title: staysElsewhere
        ? 'Staying elsewhere'
        : rooms[0] && rooms.length === 1
          ? nightsAt(rooms[0])
          : describeNights(nightsBetween(records, arrival, departure)),
      detail: arrival || departure ? 'Own nights' : 'Nights',
      onPress: ifAdmin(editNeeds),
    },
    knowsAll &&
      !staysElsewhere && {
        icon: HeartHandshake,
        title: describeWish(records, id) || 'None given',
        detail: 'Sharing wish',
        onPress: canWish ? editNeeds : undefined,
      },
  ]);
  if (facts.length === 0 || rsvp === 'declined') return null;

  return (
    <>
      <GroupLabel label="Stay" />
      <Panel rows>
        {facts.map((fact, index) => (
          <FactRow key={index} {...fact} hairline={index < facts.length - 1} />
        ))}
      </Panel>
      {canEdit && (
        <PutInRoomSheet
          visible={moving !== undefined}
          hotelId={moving?.hotelId}
          memberIds={[id]}
          onClose={() => setMoving(undefined)}
        />
      )}
    </>
  );
}
