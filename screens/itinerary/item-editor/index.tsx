import { type ReactElement, useMemo } from 'react';

import { itemIcons } from '@/components/cards/itemIcons';
import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { TextField } from '@/components/fields/TextField';
import { VenueField } from '@/components/fields/VenueField';
import { itemTypes } from '@/data/itinerary/records';
import { venuesUsed } from '@/data/itinerary/venues';
import { itemTypeNames } from '@/data/itinerary/words';
import type { Venue } from '@/data/map/place';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { FormPage } from '../../shared/FormPage';
import { ClashWarning } from '../ClashWarning';
import { ItemGone } from '../ItemGone';
import { OtherFields } from './OtherFields';
import { useItemForm } from './useItemForm';
import { WhenFields } from './WhenFields';

const typeChoices = itemTypes.map((type) => ({
  value: type,
  label: itemTypeNames[type],
  icon: itemIcons[type],
}));

export function ItemEditorScreen(screen: ScreenProps<'ItemEditor'>): ReactElement {
  const { itemId } = screen.route.params;
  const { trip, records } = useTrip();
  const { form, isGone, foreseen, saveAndAddAnother } = useItemForm(screen);
  const used = useMemo(() => venuesUsed(records.item), [records.item]);
  const { field, values } = form;
  if (isGone) return <ItemGone />;

  function chooseVenue({ name, place }: Venue): void {
    field('venueName').onChange(name);
    field('place').onChange(place);
  }

  return (
    <FormPage
      eyebrow={`${trip.city} time`}
      title={itemId ? 'Edit item' : 'New item'}
      form={form}
      warning={foreseen && <ClashWarning items={[{ ...foreseen, id: itemId }]} />}
      secondAction={itemId ? undefined : { label: 'Save, add another', onPress: saveAndAddAnother }}
      submitLabel="Save item"
    >
      <TextField {...field('title')} label="Title" placeholder="What is happening?" />
      <ChoiceChips {...field('type')} label="Type" options={typeChoices} />
      <WhenFields form={form} trip={trip} />
      <VenueField
        label="Venue"
        countryCode={trip.countryCode}
        used={used}
        value={{ name: values.venueName, place: values.place }}
        error={field('venueName').error}
        onChange={chooseVenue}
      />
      <OtherFields form={form} trip={trip} roster={records} startsOpen={itemId !== undefined} />
    </FormPage>
  );
}
