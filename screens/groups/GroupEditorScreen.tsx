import Armchair from 'lucide-react-native/icons/armchair';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { TextField } from '@/components/fields/TextField';
import { ToggleRow } from '@/components/fields/ToggleRow';
import { Callout } from '@/components/ui/Callout';
import { editBetween } from '@/data/frame/edit';
import type { GroupFields } from '@/data/groups/records';
import { groupFormSchema } from '@/data/groups/schema';
import { seriesWord } from '@/data/groups/series';
import { getMemberNames } from '@/data/people/memberNames';
import { listedBriefly } from '@/data/text/join';
import { countOfPeople } from '@/data/text/plural';
import { useFields } from '@/hooks/useFields';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { queueCommand } from '@/store/outbox/queueCommand';

import { OrderLapseWarning } from '../experiences/OrderLapseWarning';
import { Deleted } from '../shared/Deleted';
import { FormPage } from '../shared/FormPage';
import { useGoBack } from '../shared/useGoBack';

export function GroupEditorScreen({ route }: ScreenProps<'GroupEditor'>): ReactElement {
  const { groupId: id, people } = route.params;
  const { tripId, trip, records } = useTrip();
  const [goBack, toast] = [useGoBack(), useToast()];
  const [group] = useState(id ? records.group[id] : undefined);
  const memberIds = people ? people.split(',') : [];

  const form = useFields({
    schema: groupFormSchema,
    initial: {
      name: group?.name ?? '',
      capacity: String(group?.capacity ?? ''),
      standsAlone: group?.standsAlone ?? false,
    },
    send: (fields) =>
      queueCommand(
        tripId,
        group
          ? {
              name: 'group.edit',
              input: { id: group.id, ...editBetween<GroupFields>(group, fields) },
            }
          : { name: 'group.add', input: { ...fields, memberIds } },
      ),
    onDone(_result, { name }) {
      goBack();
      toast({ message: `Saved ${name}` });
    },
  });
  if (id && !group) return <Deleted what="group" />;

  const series = seriesWord(form.values.name);
  const standsAlone = form.field('standsAlone');
  const { data: typed } = groupFormSchema.safeParse(form.values);
  return (
    <FormPage
      eyebrow={trip.name}
      title={group ? 'Edit group' : 'New group'}
      form={form}
      warning={
        typed &&
        !group && (
          <OrderLapseWarning order={{ name: 'group.add', input: { ...typed, memberIds } }} />
        )
      }
      submitLabel="Save group"
    >
      <TextField
        {...form.field('name')}
        label="Name"
        icon={Tag}
        placeholder="Coach A, Table 4 or Golfers"
        autoCapitalize="words"
        autoFocus={!group}
      />
      <TextField
        {...form.field('capacity')}
        label="Places"
        icon={Armchair}
        placeholder="No limit"
        inputMode="numeric"
        hint="It never takes more people than this."
      />
      {series && (
        <ToggleRow
          label={`One ${series.toLowerCase()} each`}
          detail={`Joining this takes a person out of any other ${series.toLowerCase()}.`}
          error={standsAlone.error}
          value={!standsAlone.value}
          onChange={(isInSeries) => standsAlone.onChange(!isInSeries)}
        />
      )}
      {memberIds.length > 0 && (
        <Callout
          icon={Users}
          title={`Starts with ${countOfPeople(memberIds.length)}`}
          detail={listedBriefly(getMemberNames(records, memberIds))}
        />
      )}
      <Callout
        icon={CalendarSync}
        title="A group stays live"
        detail="Choose it for an item, and that item follows whoever is in the group."
      />
    </FormPage>
  );
}
