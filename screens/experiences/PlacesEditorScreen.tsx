import { without } from 'es-toolkit';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Gift from 'lucide-react-native/icons/gift';
import Users from 'lucide-react-native/icons/users';
import { type ComponentProps, type ReactElement, useState } from 'react';

import { AudienceField } from '@/components/fields/AudienceField';
import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { MomentField } from '@/components/fields/MomentField';
import { TextField } from '@/components/fields/TextField';
import { SetChips } from '@/components/sheets/SetChips';
import { Callout } from '@/components/ui/Callout';
import { experienceFormOf, experienceFormSchema } from '@/data/experiences/form';
import type { ExperienceFields } from '@/data/experiences/records';
import { wholeExperience } from '@/data/experiences/schema';
import { editBetween } from '@/data/frame/edit';
import { EVERYONE, packageKey } from '@/data/frame/keys';
import type { Item } from '@/data/itinerary/records';
import { packageLists } from '@/data/packages/packages';
import { dotted } from '@/data/text/join';
import { noTime } from '@/data/time/momentChoice';
import { formatMoment } from '@/data/time/words';
import { dayAt } from '@/data/time/zoned';
import { useFields } from '@/hooks/useFields';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { queueCommand } from '@/store/outbox/queueCommand';

import { ItemGone } from '../itinerary/ItemGone';
import { FormPage } from '../shared/FormPage';
import { useGoBack } from '../shared/useGoBack';
import { LapseWarning } from './LapseWarning';

const allocations = [
  { value: 'claimed', label: 'Claimed by travellers' },
  { value: 'given', label: 'Given by you' },
] as const;

const showings = [
  { value: 'now', label: 'Now' },
  { value: 'surprise', label: 'As a surprise', icon: Gift },
  { value: 'draft', label: 'Not yet' },
] as const;

export function PlacesEditorScreen({
  route: { params },
}: ScreenProps<'PlacesEditor'>): ReactElement {
  const item = useTrip().records.item[params.itemId];
  return item ? <PlacesForm item={item} isNew={params.step === 'last'} /> : <ItemGone />;
}

function PlacesForm({ item, isNew }: { item: Item; isNew: boolean }): ReactElement {
  const { tripId, trip, records } = useTrip();
  const now = useNow();
  // The form's times are relative to the initial zone and start, even if either changes meanwhile.
  const [zone] = useState(trip.timeZone);
  const [opened] = useState({ item, fields: wholeExperience(records, item) });
  const form = useFields({
    schema: experienceFormSchema(opened.item, zone, now),
    initial: experienceFormOf(
      { ...opened.fields, isDraft: opened.fields.isDraft && !isNew },
      item,
      zone,
    ),
    send: (fields) =>
      queueCommand(tripId, {
        name: 'experience.edit',
        input: { id: item.id, ...editBetween<ExperienceFields>(opened.fields, fields) },
      }),
    onDone: useGoBack(),
  });
  const { field, values } = form;
  const packages = packageLists(records).map(({ id, name, people }) => ({
    key: packageKey(id),
    name,
    size: people.length,
  }));

  function moment(
    name: 'closesBefore' | 'revealsBefore',
  ): Omit<ComponentProps<typeof MomentField>, 'dayLabel' | 'timeLabel'> {
    const { value, error, onChange } = field(name);
    const days = {
      first: dayAt(Math.min(now, opened.item.startAt), zone),
      last: dayAt(opened.item.startAt, zone),
    };
    return { zone, days, value, error, onChange: (change) => onChange({ ...value, ...change }) };
  }

  return (
    <FormPage
      eyebrow={dotted(isNew && 'Step 2 of 2', formatMoment(opened.item.startAt, zone))}
      title="Set the places"
      detail={item.title}
      form={form}
      warning={<LapseWarning itemId={item.id} audience={values.audience} />}
      submitLabel="Save places"
    >
      <TextField {...field('places')} label="Places" icon={Users} inputMode="numeric" />
      <AudienceField {...field('audience')} label="Open to" roster={records} />
      <SetChips
        sets={packages}
        audience={without(values.audience, EVERYONE)}
        onChange={field('audience').onChange}
      />
      <ChoiceChips {...field('allocation')} label="Places are" options={allocations} />
      {values.allocation === 'claimed' && (
        <MomentField
          {...moment('closesBefore')}
          dayLabel="Claims close"
          timeLabel="Closing time"
          onClear={() => moment('closesBefore').onChange(noTime)}
        />
      )}
      <ChoiceChips
        {...field('showing')}
        label="Travellers see it"
        options={showings}
        hint={
          values.showing !== 'now' && !opened.fields.isDraft
            ? 'It comes off their phones, but they may have seen it already.'
            : undefined
        }
      />
      {values.showing === 'surprise' && (
        <MomentField {...moment('revealsBefore')} dayLabel="Reveal on" timeLabel="Reveal time" />
      )}
      <Callout
        icon={CalendarSync}
        title="These times follow the start"
        detail="If it moves, they move with it. With no closing time, claims close when it starts."
      />
    </FormPage>
  );
}
