import { pick } from 'es-toolkit';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { type ReactElement, useState } from 'react';

import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { PickerField } from '@/components/fields/PickerField';
import { ToggleRow } from '@/components/fields/ToggleRow';
import { PeoplePickerSheet } from '@/components/sheets/PeoplePickerSheet';
import { Callout } from '@/components/ui/Callout';
import { editBetween } from '@/data/frame/edit';
import { memberKey } from '@/data/frame/keys';
import { planSeenIn } from '@/data/itinerary/planMoves';
import { speaksFor } from '@/data/parties/parties';
import { getMemberNames } from '@/data/people/memberNames';
import { getParticipants } from '@/data/people/participants';
import { needsOf } from '@/data/rooms/nights';
import { MAX_BEDS, roomNeedsSchema } from '@/data/rooms/schema';
import { listed } from '@/data/text/join';
import { useFields } from '@/hooks/useFields';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { queueCommand } from '@/store/outbox/queueCommand';

import { DeadEnd } from '../shared/DeadEnd';
import { FormPage } from '../shared/FormPage';
import { useGoBack } from '../shared/useGoBack';
import { NightsFields } from './NightsFields';
import { roomTypeChoices } from './RoomShapeFields';

const wishes = [{ value: 'any', label: 'Any' } as const, ...roomTypeChoices];

export function RoomNeedsScreen({ route }: ScreenProps<'RoomNeeds'>): ReactElement {
  const { memberId: id } = route.params;
  const { tripId, trip, records, me, amAdmin, isViewingAs } = useTrip();
  const sheets = useSheets<'people'>();
  const [seen] = useState(planSeenIn(trip));
  const [before] = useState(pick(needsOf(records, id), roomNeedsSchema.keyof().options));

  const form = useFields({
    schema: roomNeedsSchema,
    initial: before,
    send: (fields) =>
      queueCommand(tripId, {
        name: 'room.setNeeds',
        input: { id, seen, ...editBetween(before, fields) },
      }),
    onDone: useGoBack(),
  });
  if (isViewingAs || !speaksFor(records, me, id)) {
    return <DeadEnd title="Not yours to change" detail="Only they and the organisers can." />;
  }

  const [shareWith, wishedType] = [form.field('shareWith'), form.field('wishedType')];
  return (
    <FormPage
      eyebrow={records.member[id]?.name}
      title={amAdmin ? 'Nights and sharing' : 'Sharing wish'}
      form={form}
      submitLabel="Save"
    >
      <PickerField
        label="Share with"
        icon={HeartHandshake}
        placeholder="Nobody in particular"
        value={listed(getMemberNames(records, shareWith.value))}
        error={shareWith.error}
        onPress={() => sheets.open('people')}
        onClear={() => shareWith.onChange([])}
      />
      <ChoiceChips
        label="Room type"
        hint="A double has one bed, and a twin has two."
        options={wishes}
        value={wishedType.value ?? 'any'}
        onChange={(type) => wishedType.onChange(type === 'any' ? null : type)}
      />
      {amAdmin ? (
        <>
          <NightsFields
            labels={['Arrives', 'Leaves']}
            fields={[form.field('arrival'), form.field('departure')]}
          />
          <ToggleRow
            {...form.field('staysElsewhere')}
            label="Needs no room"
            detail="For someone who lives nearby, or has booked their own."
          />
        </>
      ) : (
        <Callout
          icon={EyeOff}
          title="Only the organisers see this"
          detail="They go by it when they give out rooms. To arrive early or stay on, ask them."
        />
      )}
      <PeoplePickerSheet
        {...sheets.props('people')}
        title="Share with"
        roster={records}
        people={getParticipants(records).filter((other) => other.id !== id)}
        most={MAX_BEDS - 1}
        value={shareWith.value.map(memberKey)}
        onChange={(_audience, ids) => shareWith.onChange(ids)}
      />
    </FormPage>
  );
}
