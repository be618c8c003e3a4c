import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useMemo } from 'react';

import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { MomentField } from '@/components/fields/MomentField';
import { TextField } from '@/components/fields/TextField';
import { ToggleRow } from '@/components/fields/ToggleRow';
import { QuietLine } from '@/components/ui/QuietLine';
import { EVERYONE, type Key } from '@/data/frame/keys';
import { audienceSchema, describeAudience, isForEveryone } from '@/data/people/audience';
import { countOfPeople } from '@/data/text/plural';
import { addDays } from '@/data/time/day';
import { HOUR } from '@/data/time/instant';
import { momentChoiceAt } from '@/data/time/momentChoice';
import { dayAt } from '@/data/time/zoned';
import { MAX_ANNOUNCEMENT_LENGTH } from '@/data/updates/announcementCommands';
import { announcementFormSchema } from '@/data/updates/announcementForm';
import { recipientsOf } from '@/data/updates/recipients';
import { openingsFor } from '@/data/updates/suggestions';
import { useFields } from '@/hooks/useFields';
import { useNow } from '@/hooks/useNow';
import { useAppState } from '@/hooks/useStore';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { selectIsOnline } from '@/store/sync/connection';
import { askAfterOutbox } from '@/store/tripRequests';

import { FormPage } from '../../shared/FormPage';
import { AudienceChips } from './AudienceChips';

/** A link carries the audience as text. One that makes no sense reaches nobody, and not everyone. */
const audienceFrom = (given: Key[] | string = EVERYONE): Key[] =>
  audienceSchema.catch([]).parse(String(given).split(','));

export function AnnounceScreen({ navigation, route }: ScreenProps<'Announce'>): ReactElement {
  const { tripId, trip, records, me } = useTrip();
  const [now, isOnline] = [useNow(), useAppState(selectIsOnline)];
  const zone = trip.timeZone;
  const form = useFields({
    schema: announcementFormSchema(zone),
    initial: {
      body: route.params.text ?? '',
      audience: audienceFrom(route.params.audience),
      urgent: false,
      isLater: false,
      sendAt: momentChoiceAt((Math.ceil(now / HOUR) + 1) * HOUR, zone),
    },
    // A group made a moment ago may still be in the outbox.
    send: (input, id) => askAfterOutbox(tripId, { name: 'announcement.post', input }, id),
    onDone: () => navigation.popTo('TripHome', { tripId, section: 'updates' }),
  });
  const { audience, isLater } = form.values;
  const [body, sendAt] = [form.field('body'), form.field('sendAt')];
  const reach = useMemo(
    () => recipientsOf({ audience, createdBy: me.id }, records).length,
    [audience, me.id, records],
  );
  const openings = body.value === '' ? openingsFor(audience, records.item, now, zone) : [];
  const today = dayAt(now, zone);

  return (
    <FormPage
      eyebrow={trip.name}
      title={
        isForEveryone(audience) ? 'Tell everyone' : `Tell ${describeAudience(audience, records)}`
      }
      form={form}
      warning={
        !isOnline &&
        !form.problem && (
          <QuietLine icon={CloudOff} label="You are offline, and cannot send this yet" />
        )
      }
      submitLabel={`${isLater ? 'Send later' : 'Send'} to ${reach > 0 ? countOfPeople(reach) : 'Updates'}`}
    >
      <AudienceChips {...form.field('audience')} />
      <TextField
        {...body}
        label="Announcement"
        placeholder="What do they need to know?"
        multiline
        autoFocus
        limit={MAX_ANNOUNCEMENT_LENGTH}
      />
      {openings.length > 0 && (
        <ChoiceChips
          label="Or start with"
          options={openings.map((label) => ({ value: label, label }))}
          value={null}
          onChange={body.onChange}
        />
      )}
      <ToggleRow
        {...form.field('urgent')}
        label="Urgent"
        detail="Alerts them at once, by e-mail too"
      />
      <ToggleRow
        {...form.field('isLater')}
        label="Send later"
        detail={`At a time that you choose, ${trip.city} time`}
      />
      {isLater && (
        <MomentField
          {...sendAt}
          dayLabel="Day"
          timeLabel="Time"
          zone={zone}
          days={{ first: today, last: addDays(today, 366) }}
          onChange={(change) => sendAt.onChange({ ...sendAt.value, ...change })}
        />
      )}
    </FormPage>
  );
}
