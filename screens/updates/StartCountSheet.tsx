import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/sheets/Sheet';
import { NothingYet } from '@/components/ui/NothingYet';
import { EVERYONE } from '@/data/frame/keys';
import { nextItem } from '@/data/itinerary/schedule';
import { countOfPeople } from '@/data/text/plural';
import { headcountSchema } from '@/data/updates/headcountCommands';
import { recipientsOf } from '@/data/updates/recipients';
import { useFields } from '@/hooks/useFields';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import { askServer } from '@/store/tripRequests';

import { FormFooter } from '../shared/FormFooter';

export function StartCountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const { tripId, records, me } = useTrip();
  const asked = recipientsOf({ audience: [EVERYONE], createdBy: me.id }, records).length;
  const form = useFields({
    schema: headcountSchema,
    initial: { label: nextItem(records.item, useNow())?.title ?? 'Is everyone here?' },
    send: (input, id) => askServer(tripId, { name: 'headcount.open', input }, id),
    onDone(headcountId) {
      onClose();
      navigation.navigate('Headcount', { tripId, headcountId });
    },
  });

  return (
    <Sheet
      visible
      eyebrow="Headcount"
      title="Count the group"
      footer={asked > 0 && <FormFooter form={form} label={`Ask ${countOfPeople(asked)}`} />}
      onClose={onClose}
    >
      {asked > 0 ? (
        <TextField
          {...form.field('label')}
          label="What it is for"
          hint="Everyone answers in one tap, and you see the count live."
          selectTextOnFocus
        />
      ) : (
        <NothingYet icon={UserPlus} title="Nobody to count yet" detail="Invite your group first." />
      )}
    </Sheet>
  );
}
