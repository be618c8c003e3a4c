import { pick } from 'es-toolkit';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { type ReactElement, useState } from 'react';

import { TextField } from '@/components/fields/TextField';
import { Panel } from '@/components/ui/Panel';
import { editBetween } from '@/data/frame/edit';
import { sleepersIn } from '@/data/rooms/beds';
import type { Room } from '@/data/rooms/records';
import { roomFieldsSchema } from '@/data/rooms/schema';
import { hotelName, roomName } from '@/data/rooms/words';
import { useFields } from '@/hooks/useFields';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { queueCommand } from '@/store/outbox/queueCommand';

import { Deleted } from '../shared/Deleted';
import { FormPage } from '../shared/FormPage';
import { useGoBack } from '../shared/useGoBack';
import { RoomRow } from './RoomRow';
import { RoomShapeFields } from './RoomShapeFields';

export function RoomEditorScreen({ route }: ScreenProps<'RoomEditor'>): ReactElement {
  const [room] = useState(useTrip().records.room[route.params.roomId]);
  return room ? <RoomForm room={room} /> : <Deleted what="room" />;
}

function RoomForm({ room }: { room: Room }): ReactElement {
  const { tripId, records } = useTrip();
  const before = pick(room, roomFieldsSchema.keyof().options);
  const form = useFields({
    schema: roomFieldsSchema,
    initial: before,
    send: (fields) =>
      queueCommand(tripId, {
        name: 'room.edit',
        input: { edits: [{ id: room.id, ...editBetween(before, fields) }] },
      }),
    onDone: useGoBack(),
  });

  return (
    <FormPage
      eyebrow={hotelName(records, room.hotelId)}
      title={`Edit ${roomName(room)}`}
      form={form}
      submitLabel="Save room"
    >
      <Panel rows>
        <RoomRow
          list={{
            room: { ...room, ...form.values },
            people: sleepersIn(records, room.id),
          }}
          hairline={false}
        />
      </Panel>
      <TextField
        {...form.field('number')}
        label="Number"
        icon={DoorClosed}
        placeholder="To come"
        autoCorrect={false}
      />
      <RoomShapeFields
        type={form.field('type')}
        capacity={form.field('capacity')}
        hint="A double has one bed, and a twin has two."
      />
    </FormPage>
  );
}
