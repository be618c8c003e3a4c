import { type ReactElement, useMemo } from 'react';

import { sportArt } from '@/components/art/sportArt';
import { itemIcons } from '@/components/cards/itemIcons';
import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { TextField } from '@/components/fields/TextField';
import { VenueField } from '@/components/fields/VenueField';
import { itemTypes } from '@/data/itinerary/records';
import { venuesUsed } from '@/data/itinerary/venues';
import { itemTypeNames } from '@/data/itinerary/words';
import type { Venue } from '@/data/map/place';
import { canFollow, isFixture } from '@/data/sport/fixtures/fixtures';
import { dotted } from '@/data/text/join';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { LapseWarning } from '../../experiences/LapseWarning';
import { FormPage } from '../../shared/FormPage';
import { FollowSheet } from '../../sport/fixture/FollowSheet';
import { FixtureFields } from '../../sport/fixture-fields/FixtureFields';
import { TieFields } from '../../sport/fixture-fields/TieFields';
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
  const { itemId, then } = screen.route.params;
  const { trip, records } = useTrip();
  const { form, initialTrip, isGone, foreseen, saveAndAddAnother, knockOn } = useItemForm(screen);
  const sheets = useSheets<'follow'>();
  const used = useMemo(() => venuesUsed(records.item), [records.item]);
  const { field, values } = form;
  if (isGone) return <ItemGone />;

  function chooseVenue({ name, place }: Venue): void {
    field('venueName').onChange(name);
    field('place').onChange(place);
  }

  return (
    <FormPage
      eyebrow={dotted(then && 'Step 1 of 2', `${initialTrip.city} time`)}
      title={itemId ? 'Edit item' : `New ${then ? 'experience' : 'item'}`}
      art={sportArt[trip.sport]}
      form={knockOn ? { ...form, submit: () => sheets.open('follow') } : form}
      warning={
        <>
          {foreseen && !knockOn && !then && <ClashWarning items={[{ ...foreseen, id: itemId }]} />}
          <LapseWarning itemId={itemId} audience={values.audience} />
        </>
      }
      secondAction={
        itemId || then ? undefined : { label: 'Save, add another', onPress: saveAndAddAnother }
      }
      submitLabel={knockOn ? 'See what moves' : then ? 'Next: the places' : 'Save item'}
    >
      <TextField {...field('title')} label="Title" placeholder="What is happening?" />
      <ChoiceChips {...field('type')} label="Type" options={typeChoices} />
      <WhenFields form={form} trip={initialTrip} />
      {canFollow(values) && <TieFields form={form} itemId={itemId} foreseen={foreseen} />}
      <VenueField
        label="Venue"
        destination={trip}
        used={used}
        value={{ name: values.venueName, place: values.place }}
        error={field('venueName').error}
        onChange={chooseVenue}
      />
      {isFixture(values) && <FixtureFields form={form} />}
      <OtherFields
        form={form}
        trip={initialTrip}
        roster={records}
        startsOpen={itemId !== undefined}
      />
      {knockOn && <FollowSheet {...sheets.props('follow')} {...knockOn} />}
    </FormPage>
  );
}
