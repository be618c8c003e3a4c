import { compact } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { SelectField } from '@/components/fields/SelectField';
import { ToggleRow } from '@/components/fields/ToggleRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { missedByRebooking, missedWords } from '@/data/flights/consequences';
import { endOf } from '@/data/flights/facts';
import { legChoices } from '@/data/flights/rebooking';
import { type Leg, sides } from '@/data/flights/records';
import { CHOOSE_NEW_FLIGHT } from '@/data/flights/transferCommands';
import { legName, provenanceWords, statusWords } from '@/data/flights/words';
import { dotted } from '@/data/text/join';
import { countOfPeople } from '@/data/text/plural';
import { formatDay } from '@/data/time/words';
import { useNow } from '@/hooks/useNow';
import { useAppState } from '@/hooks/useStore';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { selectIsOnline } from '@/store/sync/connection';

import { FormPage } from '../../shared/FormPage';
import { LegCard } from '../parts/LegCard';
import { TravellersField } from '../parts/TravellersField';
import { useFreshStatus } from '../useFreshStatus';
import { useRebooking } from './useRebooking';

export function RebookForm({
  from,
  ...screen
}: ScreenProps<'Rebook'> & { from: Leg }): ReactElement {
  const { navigation } = screen;
  const { tripId, records } = useTrip();
  const [now, isOnline] = [useNow(), useAppState(selectIsOnline)];
  const { form, to, suggestions } = useRebooking(screen, from);
  const { checked, isChecking } = useFreshStatus(compact([to]));
  const { memberIds, answers } = form.values;

  const choices = legChoices(
    records,
    (leg) =>
      leg === to ||
      (leg !== from &&
        leg.direction === from.direction &&
        (endOf(leg, 'departure').at ?? Infinity) > now),
  );
  const missed = to ? missedByRebooking(records, { from, to, memberIds }) : [];
  const lacksTimes = to && !isChecking && sides.every((side) => endOf(to, side).at === null);

  return (
    <FormPage
      eyebrow={dotted(legName(from), formatDay(from.date), statusWords(from))}
      title="Rebook"
      detail="Book with the airline, then record the move here."
      form={{
        ...form,
        problem: to && form.problem === CHOOSE_NEW_FLIGHT ? undefined : form.problem,
      }}
      submitLabel={`Rebook ${countOfPeople(memberIds.length)}`}
    >
      <TravellersField
        {...form.field('memberIds')}
        label="Who moves"
        records={records}
        among={from.travellerIds}
      />
      {choices.length > 0 && (
        <SelectField
          label="New flight"
          placeholder="One of the trip’s flights"
          options={choices}
          value={to?.id}
          onChange={(toLegId) => navigation.setParams({ toLegId })}
        />
      )}
      <ActionButton
        variant="outline"
        compact
        icon={Plus}
        label="Add another flight"
        onPress={() => navigation.navigate('LegEditor', { tripId, rebooking: from.id })}
      />
      {to && (
        <LegCard
          leg={to}
          isChecking={isChecking}
          detail={formatDay(to.date)}
          alert={missedWords(missed)}
          provenance={provenanceWords(to, now, checked[to.id])}
        />
      )}
      {lacksTimes && (
        <Callout
          icon={Pencil}
          title="Add its times"
          detail="A transfer can be offered once they are known."
          onPress={() => navigation.navigate('LegEditor', { tripId, legId: to.id })}
        />
      )}
      {suggestions.map(({ id, label, detail, isOn }) => (
        <ToggleRow
          key={id}
          label={label}
          detail={detail}
          value={isOn}
          onChange={(answer) => form.field('answers').onChange({ ...answers, [id]: answer })}
        />
      ))}
      {to && (
        <ToggleRow
          {...form.field('tell')}
          label="Tell them"
          detail={`An alert with the new plan${isOnline ? '' : ', once you are online'}`}
        />
      )}
    </FormPage>
  );
}
