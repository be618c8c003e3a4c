import MapPin from 'lucide-react-native/icons/map-pin';
import Shirt from 'lucide-react-native/icons/shirt';
import { type ReactElement, useState } from 'react';

import { itemIcons } from '@/components/cards/itemIcons';
import { AudienceField } from '@/components/fields/AudienceField';
import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { MomentField } from '@/components/fields/MomentField';
import { MoreFields } from '@/components/fields/MoreFields';
import { TextField } from '@/components/fields/TextField';
import { endOf, noEnd } from '@/data/itinerary/form';
import { itemTypes } from '@/data/itinerary/records';
import { MAX_NOTES_LENGTH } from '@/data/itinerary/schema';
import { plannableDays } from '@/data/itinerary/times';
import { itemTypeNames } from '@/data/itinerary/words';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { FormPage } from '../../shared/FormPage';
import { ItemGone } from '../ItemGone';
import { useItemForm } from './useItemForm';

const typeChoices = itemTypes.map((type) => ({
  value: type,
  label: itemTypeNames[type],
  icon: itemIcons[type],
}));

export function ItemEditorScreen({ route }: ScreenProps<'ItemEditor'>): ReactElement {
  const { itemId } = route.params;
  const { trip, records } = useTrip();
  // An edit is measured from the item as it was when opened, whatever arrives in the meantime.
  const [opened] = useState(itemId === undefined ? undefined : records.item[itemId]);
  const form = useItemForm(opened);
  const { field, values } = form;
  const when = { zone: trip.timeZone, days: plannableDays(trip) };

  if (itemId !== undefined && !opened) return <ItemGone />;
  return (
    <FormPage
      eyebrow={`${trip.city} time`}
      title={opened ? 'Edit item' : 'New item'}
      form={form}
      submitLabel="Save item"
    >
      <TextField {...field('title')} label="Title" placeholder="What is happening?" />
      <ChoiceChips {...field('type')} label="Type" options={typeChoices} />
      <MomentField
        {...field('startAt')}
        {...when}
        dayLabel="Day"
        timeLabel="Starts"
        onChange={(change) => field('startAt').onChange({ ...values.startAt, ...change })}
      />
      <MomentField
        {...field('endAt')}
        {...when}
        dayLabel="End day"
        timeLabel="Ends"
        value={endOf(values)}
        suggested={values.startAt.time || undefined}
        onChange={(change) => field('endAt').onChange({ ...values.endAt, ...change })}
        onClear={() => field('endAt').onChange(noEnd)}
      />
      <TextField {...field('venueName')} label="Venue" icon={MapPin} />
      <TextField {...field('notes')} label="Notes" multiline limit={MAX_NOTES_LENGTH} />
      <MoreFields detail="Who it is for, dress code" forceOpen={Boolean(field('dressCode').error)}>
        <AudienceField {...field('audience')} label="Who it is for" members={records.member} />
        <TextField {...field('dressCode')} label="Dress code" icon={Shirt} />
      </MoreFields>
    </FormPage>
  );
}
