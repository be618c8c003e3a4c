import Flag from 'lucide-react-native/icons/flag';
import Phone from 'lucide-react-native/icons/phone';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';

import { AudienceField } from '@/components/fields/AudienceField';
import { ClockChangePrompt } from '@/components/fields/ClockChangePrompt';
import { MoreFields } from '@/components/fields/MoreFields';
import { TextField } from '@/components/fields/TextField';
import { TimeField } from '@/components/fields/TimeField';
import { ToggleRow } from '@/components/fields/ToggleRow';
import type { ItemForm } from '@/data/itinerary/form';
import { meetingOf } from '@/data/itinerary/formTimes';
import { MAX_NOTES_LENGTH } from '@/data/itinerary/schema';
import type { Roster } from '@/data/people/access';
import { phoneHint } from '@/data/people/phone';
import { noTime } from '@/data/time/momentChoice';
import type { Trip } from '@/data/trips/records';
import type { Fields } from '@/hooks/useFields';

type Props = { form: Fields<ItemForm>; trip: Trip; roster: Roster; startsOpen: boolean };

const names = [
  'meetAt',
  'meetPoint',
  'audience',
  'dressCode',
  'notes',
  'supplierName',
  'bookingReference',
  'supplierPhone',
] as const;

export function OtherFields({
  form: { field, values },
  trip,
  roster,
  startsOpen,
}: Props): ReactElement {
  const meeting = field('meetAt');
  return (
    <MoreFields
      detail="Meeting, who it is for, notes, supplier, draft"
      forceOpen={startsOpen || names.some((name) => field(name).error)}
    >
      <TimeField
        label="Meeting time"
        value={meeting.value.time}
        error={meeting.error}
        suggested={values.startAt.time || undefined}
        onChange={(time) => meeting.onChange({ time, pass: null })}
        onClear={() => meeting.onChange(noTime)}
      />
      <ClockChangePrompt
        zone={trip.timeZone}
        value={meetingOf(values)}
        onChange={(change) => meeting.onChange({ ...meeting.value, ...change })}
      />
      <TextField {...field('meetPoint')} label="Meeting point" icon={Flag} />
      <AudienceField {...field('audience')} label="Who it is for" roster={roster} />
      <TextField {...field('dressCode')} label="Dress code" icon={Shirt} />
      <TextField {...field('notes')} label="Notes" multiline limit={MAX_NOTES_LENGTH} />
      <TextField
        {...field('supplierName')}
        label="Supplier"
        hint="Only organisers see the supplier, its reference and its number."
      />
      <TextField
        {...field('bookingReference')}
        label="Booking reference"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        {...field('supplierPhone')}
        label="Supplier’s number"
        icon={Phone}
        inputMode="tel"
        hint={phoneHint(trip.countryCode)}
      />
      {values.state !== 'cancelled' && (
        <ToggleRow
          label="Draft"
          detail="Only organisers see it until you publish it"
          value={values.state === 'draft'}
          onChange={(isDraft) => field('state').onChange(isDraft ? 'draft' : 'published')}
        />
      )}
    </MoreFields>
  );
}
