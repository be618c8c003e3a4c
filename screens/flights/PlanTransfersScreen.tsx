import { mapValues, uniq, xor } from 'es-toolkit';
import Bus from 'lucide-react-native/icons/bus';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useState } from 'react';

import type { Choice } from '@/components/fields/ChoiceChips';
import { SelectField } from '@/components/fields/SelectField';
import { TextField } from '@/components/fields/TextField';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { CheckRow } from '@/components/ui/CheckRow';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { SideBySide } from '@/components/ui/SideBySide';
import { TimeTile } from '@/components/ui/TimeTile';
import type { TransferRules } from '@/data/flights/records';
import { transferRulesSchema } from '@/data/flights/transferOffer';
import { acceptedRun, planTransfers, type TransferRun } from '@/data/flights/transferPlan';
import { usualRules, waitFor } from '@/data/flights/transfers';
import { legName } from '@/data/flights/words';
import type { InputOf } from '@/data/frame/commands';
import { dotted, listed, listedBriefly } from '@/data/text/join';
import { countOf, countOfPeople } from '@/data/text/plural';
import { HOUR, MINUTE } from '@/data/time/instant';
import { formatDay, formatDuration } from '@/data/time/words';
import { wallTimeAt } from '@/data/time/zoned';
import { useAttempt } from '@/hooks/useAttempt';
import type { FieldProps } from '@/hooks/useFields';
import { useNow } from '@/hooks/useNow';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { queueCommand } from '@/store/outbox/queueCommand';

import { PlainPage } from '../shared/PlainPage';
import { useGoBack } from '../shared/useGoBack';
import { chosenPeople } from './chosenPeople';

const lengths = (...minutes: number[]): Choice<string>[] =>
  minutes.map((each) => ({ value: String(each * MINUTE), label: formatDuration(each * MINUTE) }));

const waits = lengths(0, 15, 30, 45, 60, 90, 120, 180);
const margins = {
  arrival: lengths(15, 30, 45, 60, 75, 90, 120),
  departure: lengths(90, 120, 150, 180, 210, 240, 300, 360),
};
const wording = {
  arrival: { eyebrow: 'From the airport', margin: 'Pick up this long after landing' },
  departure: { eyebrow: 'To the airport', margin: 'Set off this long before take-off' },
};

export function PlanTransfersScreen({
  route: { params },
}: ScreenProps<'PlanTransfers'>): ReactElement {
  const side = params.side === 'departure' ? 'departure' : 'arrival';
  const { tripId, trip, records } = useTrip();
  const [now, goBack, toast] = [useNow(), useGoBack(), useToast()];
  const [typed, setTyped] = useState<Record<keyof TransferRules, string>>(
    mapValues(usualRules[side], String),
  );
  const [declined, setDeclined] = useState<string[]>([]);

  const { data: rules, error } = transferRulesSchema.safeParse(mapValues(typed, Number));
  const plan = rules && planTransfers(records, side, rules, chosenPeople(params));
  const runs = plan?.runs.filter(({ startAt }) => startAt > now - HOUR) ?? [];
  const keyOf = ({ passengers: [first] }: TransferRun): string =>
    `${first?.leg.id} ${first?.memberId}`;
  const accepted = runs.filter((run) => !declined.includes(keyOf(run)));

  const attempt = useAttempt(
    (input: InputOf<'transfer.plan'>) => queueCommand(tripId, { name: 'transfer.plan', input }),
    {
      onDone(_, input) {
        goBack();
        toast({ message: `Added ${countOf(input.runs.length, 'transfer')} to the itinerary` });
      },
    },
  );
  const field = (name: keyof TransferRules): FieldProps<string> => ({
    value: typed[name],
    onChange: (value) => setTyped({ ...typed, [name]: value }),
  });

  function renderRow(run: TransferRun): ReactElement {
    const { day, time } = wallTimeAt(run.startAt, trip.timeZone);
    const wait = waitFor(run.startAt, run.firstAt, side);
    return (
      <CheckRow
        leading={<TimeTile top={time} bottom={formatDay(day, 'weekdayAndDate')} />}
        title={`${countOfPeople(run.passengers.length)} ${side === 'arrival' ? 'from' : 'to'} ${run.airport.code}`}
        detail={dotted(
          listed(uniq(run.passengers.map(({ leg }) => legName(leg)))),
          wait > 0 && `up to ${formatDuration(wait)} wait`,
        )}
        checked={!declined.includes(keyOf(run))}
        onChange={() => setDeclined(xor(declined, [keyOf(run)]))}
      />
    );
  }

  return (
    <PlainPage
      scroll={false}
      eyebrow={wording[side].eyebrow}
      title="Plan transfers"
      footer={
        <>
          {attempt.problem && <Callout tone="alarm" title={attempt.problem.message} />}
          <ActionButton
            label={`Add ${countOf(accepted.length, 'transfer')}`}
            busy={attempt.busy}
            disabled={accepted.length === 0}
            onPress={() => rules && attempt.run({ side, rules, runs: accepted.map(acceptedRun) })}
          />
        </>
      }
    >
      <LongList
        rows={runs}
        keyOf={keyOf}
        renderRow={renderRow}
        header={
          <>
            <SideBySide>
              <TextField
                {...field('seats')}
                label="Seats per vehicle"
                inputMode="numeric"
                returnKeyType="done"
                error={error?.issues[0]?.message}
              />
              <SelectField {...field('longestWait')} label="Longest wait" options={waits} />
            </SideBySide>
            <SelectField
              {...field('margin')}
              label={wording[side].margin}
              options={margins[side]}
            />
            {plan && plan.leftOut.length > 0 && (
              <Callout
                icon={CircleAlert}
                title={`${countOfPeople(plan.leftOut.length)} left out`}
                detail={`${listedBriefly(uniq(plan.leftOut.map(({ leg }) => legName(leg))))}: not flying as planned, no time yet, or outside the trip’s dates.`}
              />
            )}
            <GroupLabel label="Proposed" note={`${trip.city} time`} />
          </>
        }
        empty={
          plan && (
            <NothingYet
              icon={Bus}
              title="Nothing to propose"
              detail="Everyone whose flight has an airport and a time has a transfer."
            />
          )
        }
      />
    </PlainPage>
  );
}
