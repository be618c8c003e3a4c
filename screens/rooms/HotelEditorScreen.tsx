import BedDouble from 'lucide-react-native/icons/bed-double';
import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';

import { TextField } from '@/components/fields/TextField';
import { Callout } from '@/components/ui/Callout';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { editBetween } from '@/data/frame/edit';
import { planSeenIn } from '@/data/itinerary/planMoves';
import { hotelsInItinerary } from '@/data/rooms/choices';
import type { HotelFields } from '@/data/rooms/records';
import { hotelFieldsSchema } from '@/data/rooms/schema';
import { useFields } from '@/hooks/useFields';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { queueCommand } from '@/store/outbox/queueCommand';

import { Deleted } from '../shared/Deleted';
import { FormPage } from '../shared/FormPage';
import { NightsFields } from './NightsFields';

export function HotelEditorScreen({ route, navigation }: ScreenProps<'HotelEditor'>): ReactElement {
  const { hotelId } = route.params;
  const { tripId, trip, records } = useTrip();
  const [hotel] = useState(hotelId ? records.hotel[hotelId] : undefined);

  const [seen] = useState(planSeenIn(trip));

  const form = useFields({
    schema: hotelFieldsSchema,
    initial: {
      name: hotel?.name ?? '',
      checkIn: hotel?.checkIn ?? null,
      checkOut: hotel?.checkOut ?? null,
    },
    send: (fields) =>
      queueCommand(
        tripId,
        hotel
          ? {
              name: 'hotel.edit',
              input: { id: hotel.id, seen, ...editBetween<HotelFields>(hotel, fields) },
            }
          : { name: 'hotel.add', input: { ...fields, seen } },
      ),
    onDone: (_result, { name }) => navigation.popTo('Rooms', { tripId, hotel: name }),
  });
  if (hotelId && !hotel) return <Deleted what="hotel" />;

  const planned = hotel ? [] : hotelsInItinerary(records);
  return (
    <FormPage
      eyebrow={trip.name}
      title={hotel ? 'Edit hotel' : 'Add a hotel'}
      form={form}
      submitLabel="Save hotel"
    >
      <TextField
        {...form.field('name')}
        label="Hotel name"
        icon={Building}
        autoCapitalize="words"
        autoFocus={!hotel}
      />
      {planned.length > 0 && (
        <ChipRow label="Hotels in the itinerary">
          {planned.map((fields) => (
            <Chip
              key={fields.name}
              icon={CalendarDays}
              label={fields.name}
              onPress={() =>
                hotelFieldsSchema
                  .keyof()
                  .options.forEach((name) => form.field(name).onChange(fields[name]))
              }
            />
          ))}
        </ChipRow>
      )}
      <NightsFields
        labels={['Check-in', 'Check-out']}
        fields={[form.field('checkIn'), form.field('checkOut')]}
      />
      <Callout
        icon={BedDouble}
        title="More than one hotel?"
        detail="Hotels on the same nights share the group between them. If you move on, everyone has a room in each."
      />
    </FormPage>
  );
}
