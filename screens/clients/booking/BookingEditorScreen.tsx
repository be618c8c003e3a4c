import Hash from 'lucide-react-native/icons/hash';
import Luggage from 'lucide-react-native/icons/luggage';
import Phone from 'lucide-react-native/icons/phone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';

import { TextField } from '@/components/fields/TextField';
import { Callout } from '@/components/ui/Callout';
import { bookingOf } from '@/data/clients/booking';
import type { BookingFields } from '@/data/clients/records';
import { bookingFieldsSchema } from '@/data/clients/schema';
import { editBetween } from '@/data/frame/edit';
import { displayPhone, phoneHint } from '@/data/people/phone';
import { homeCountry } from '@/device/region';
import { useFields } from '@/hooks/useFields';
import { useTrip } from '@/hooks/useTrip';
import { queueCommand } from '@/store/outbox/queueCommand';

import { FormPage } from '../../shared/FormPage';
import { useGoBack } from '../../shared/useGoBack';
import { ClientFields } from './ClientFields';

export function BookingEditorScreen(): ReactElement {
  const { tripId, trip, records } = useTrip();
  const [before] = useState<BookingFields>(bookingOf(records));
  const form = useFields({
    schema: bookingFieldsSchema(homeCountry()),
    initial: { ...before, helpline: displayPhone(before.helpline) },
    send: (fields) =>
      queueCommand(tripId, { name: 'booking.edit', input: editBetween(before, fields) }),
    onDone: useGoBack(),
  });

  return (
    <FormPage eyebrow={trip.name} title="Edit booking" form={form} submitLabel="Save booking">
      <TextField
        {...form.field('travelCompany')}
        label="Travel company"
        icon={Luggage}
        autoCapitalize="words"
      />
      <TextField
        {...form.field('reference')}
        label="Booking reference"
        icon={Hash}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        {...form.field('helpline')}
        label="24-hour number"
        icon={Phone}
        inputMode="tel"
        autoComplete="off"
        hint={phoneHint(homeCountry())}
      />
      <Callout
        icon={WifiOff}
        title="Kept on every phone"
        detail="Everyone on the trip can find these with no connection."
      />
      <ClientFields
        clientType={form.field('clientType')}
        organisation={form.field('organisation')}
      />
      {before.clientType === 'corporate' && form.values.clientType === 'private' && (
        <Callout
          tone="alarm"
          title="Hosts and approvals stop"
          detail="Hosts no longer see their guests, and passes that wait for approval are released."
        />
      )}
    </FormPage>
  );
}
