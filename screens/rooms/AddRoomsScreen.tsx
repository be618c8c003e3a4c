import { compact, sumBy } from 'es-toolkit';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactElement } from 'react';

import { TextField } from '@/components/fields/TextField';
import { Headline } from '@/components/ui/Headline';
import { Panel } from '@/components/ui/Panel';
import { bulkRoomsSchema } from '@/data/rooms/bulk';
import type { RoomType } from '@/data/rooms/records';
import { usualCapacity } from '@/data/rooms/schema';
import { describeRoomMix, hotelName } from '@/data/rooms/words';
import { dotted, listedBriefly } from '@/data/text/join';
import { countOf } from '@/data/text/plural';
import { useFields } from '@/hooks/useFields';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { queueCommand } from '@/store/outbox/queueCommand';

import { FormPage } from '../shared/FormPage';
import { useGoBack } from '../shared/useGoBack';
import { RoomShapeFields } from './RoomShapeFields';

export function AddRoomsScreen({ route }: ScreenProps<'AddRooms'>): ReactElement {
  const { hotelId } = route.params;
  const { tripId, records } = useTrip();
  const [goBack, toast] = [useGoBack(), useToast()];

  const form = useFields({
    schema: bulkRoomsSchema,
    initial: { number: '', type: 'twin' as RoomType, capacity: usualCapacity.twin },
    send: (rooms) => queueCommand(tripId, { name: 'room.add', input: { hotelId, rooms } }),
    onDone(_result, rooms) {
      goBack();
      toast({ message: `Added ${describeRoomMix(rooms)}` });
    },
  });
  const { data: rooms } = bulkRoomsSchema.safeParse(form.values);
  const numbers = compact(rooms?.map(({ number }) => number) ?? []);

  return (
    <FormPage
      eyebrow={hotelName(records, hotelId)}
      title="Add rooms"
      form={form}
      submitLabel={rooms ? `Add ${countOf(rooms.length, 'room')}` : 'Add rooms'}
    >
      <TextField
        {...form.field('number')}
        label="Which rooms"
        icon={DoorClosed}
        placeholder="20 twins, 5 singles"
        hint="By count, as in 20 twins, or by number, as in 401-420. Numbers can come later."
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <RoomShapeFields
        type={form.field('type')}
        capacity={form.field('capacity')}
        hint="For numbers with no type beside them."
      />
      {rooms && (
        <Panel variant="navy">
          <Headline
            variant="heading"
            eyebrow={countOf(
              sumBy(rooms, ({ capacity }) => capacity),
              'bed',
            )}
            title={describeRoomMix(rooms)}
            detail={dotted(
              listedBriefly(numbers),
              numbers.length < rooms.length &&
                `${rooms.length - numbers.length} with no number yet`,
            )}
          />
        </Panel>
      )}
    </FormPage>
  );
}
