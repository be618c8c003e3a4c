import { type ReactElement, useRef, useState } from 'react';

import { sportArt } from '@/components/art/sportArt';
import { editBetween } from '@/data/frame/edit';
import { EVERYONE } from '@/data/frame/keys';
import type { ItemFate } from '@/data/itinerary/planMoves';
import { isRescheduled } from '@/data/trips/rescheduling';
import { tripFieldsOf, tripFieldsSchema, type TripForm } from '@/data/trips/schema';
import { recipientsOf } from '@/data/updates/recipients';
import { useFields } from '@/hooks/useFields';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';
import { queueCommand } from '@/store/outbox/queueCommand';

import { FormPage } from '../../shared/FormPage';
import { useGoBack } from '../../shared/useGoBack';
import { RescheduleSheet } from './RescheduleSheet';
import { TripFields } from './TripFields';

export function EditTripScreen(): ReactElement {
  const { tripId, trip, records, me } = useTrip();
  const goBack = useGoBack();
  const sheets = useSheets<'reschedule'>();
  const preview = sheets.props('reschedule');
  const [opened] = useState(() => tripFieldsOf(trip));
  const [fate, setFate] = useState<ItemFate>('move');
  const wantsToTell = useRef(false);
  const form = useFields({
    schema: tripFieldsSchema,
    initial: opened as TripForm,
    send: (fields) =>
      queueCommand(tripId, {
        name: 'trip.edit',
        input: { ...editBetween(opened, fields), items: fate, tell: wantsToTell.current },
      }),
    onDone: goBack,
  });

  const { data: typed } = tripFieldsSchema.safeParse(form.values);
  const edited = { ...trip, ...(typed && editBetween(opened, typed).to) };
  const people = recipientsOf({ audience: [EVERYONE], createdBy: me.id }, records).length;
  const needsPreview =
    isRescheduled(trip, edited) && (people > 0 || Object.keys(records.item).length > 0);

  function confirm(tell: boolean): void {
    wantsToTell.current = tell;
    preview.onClose();
    form.submit();
  }

  return (
    <FormPage
      eyebrow={trip.name}
      title="Edit trip"
      art={sportArt[form.values.sport]}
      form={needsPreview ? { ...form, submit: () => sheets.open('reschedule') } : form}
      submitLabel={needsPreview ? 'See what changes' : 'Save trip'}
    >
      <TripFields form={form} />
      <RescheduleSheet
        {...preview}
        edited={edited}
        people={people}
        fate={fate}
        onChooseFate={setFate}
        onConfirm={confirm}
      />
    </FormPage>
  );
}
