import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { TextField } from '@/components/fields/TextField';
import { ToggleRow } from '@/components/fields/ToggleRow';
import { QuietLine } from '@/components/ui/QuietLine';
import { EVERYONE } from '@/data/frame/keys';
import { countOfPeople } from '@/data/text/plural';
import { announcementSchema, MAX_ANNOUNCEMENT_LENGTH } from '@/data/updates/announcementCommands';
import { recipientsOf } from '@/data/updates/recipients';
import { useFields } from '@/hooks/useFields';
import { useAppState } from '@/hooks/useStore';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { selectIsOnline } from '@/store/sync/connection';
import { askServer } from '@/store/tripRequests';

import { FormPage } from '../shared/FormPage';

export function AnnounceScreen({ navigation }: ScreenProps<'Announce'>): ReactElement {
  const { tripId, trip, records, me } = useTrip();
  const isOnline = useAppState(selectIsOnline);
  const reach = recipientsOf({ audience: [EVERYONE], createdBy: me.id }, records).length;
  const form = useFields({
    schema: announcementSchema,
    initial: { body: '', urgent: false },
    send: (input, id) => askServer(tripId, { name: 'announcement.post', input }, id),
    onDone: () => navigation.popTo('TripHome', { tripId, section: 'updates' }),
  });

  return (
    <FormPage
      eyebrow={trip.name}
      title="Tell everyone"
      detail="It stays in Updates, for those who join later too."
      form={form}
      warning={
        !isOnline &&
        !form.problem && (
          <QuietLine icon={CloudOff} label="You are offline, and cannot send this yet" />
        )
      }
      submitLabel={reach > 0 ? `Send to ${countOfPeople(reach)}` : 'Post to Updates'}
    >
      <TextField
        {...form.field('body')}
        label="Announcement"
        placeholder="What does the group need to know?"
        multiline
        autoFocus
        limit={MAX_ANNOUNCEMENT_LENGTH}
      />
      <ToggleRow
        {...form.field('urgent')}
        label="Urgent"
        detail="Alerts everyone now, by e-mail too"
      />
    </FormPage>
  );
}
