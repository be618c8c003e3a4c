import { Fragment, type ReactElement } from 'react';

import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { ClockChangePrompt } from '@/components/fields/ClockChangePrompt';
import { DayField } from '@/components/fields/DayField';
import { TextField } from '@/components/fields/TextField';
import { TimeField } from '@/components/fields/TimeField';
import { SideBySide } from '@/components/ui/SideBySide';
import { arrivalDay, type LegForm, noTime } from '@/data/flights/form';
import { type Airport, type FlightFacts, flightStatuses } from '@/data/flights/records';
import { MAX_TERMINAL_LENGTH } from '@/data/flights/schema';
import { clockAtAirport, flightStatusNames } from '@/data/flights/words';
import { addDays } from '@/data/time/day';
import type { Instant } from '@/data/time/instant';
import type { Fields } from '@/hooks/useFields';

import { AirportField } from './AirportField';

type Props = { form: Fields<LegForm>; reported: FlightFacts };

const ends = [
  {
    airport: 'origin',
    time: 'schedDep',
    terminal: 'depTerminal',
    estimate: 'estDep',
    labels: ['From', 'Leaves', 'From terminal', 'Now leaves'],
  },
  {
    airport: 'destination',
    time: 'schedArr',
    terminal: 'arrTerminal',
    estimate: 'estArr',
    labels: ['To', 'Lands', 'At terminal', 'Now lands'],
  },
] as const;

const statusChoices = flightStatuses.map((value) => ({
  value,
  label: value === 'unknown' ? 'Not set' : flightStatusNames[value],
}));

/** An empty field shows what the source said as its placeholder. */
export function TypedFields({ form: { field, values }, reported }: Props): ReactElement {
  const days = { schedDep: values.date, schedArr: arrivalDay(values, reported) };
  const reportedTime = (instant: Instant | null, airport: Airport | null): string | undefined =>
    clockAtAirport(instant, airport, values.date) || undefined;

  return (
    <>
      {ends.map(({ airport, time, terminal, labels }) => {
        const [known, { value, error, onChange }] = [
          values[airport] ?? reported[airport],
          field(time),
        ];
        return (
          <Fragment key={airport}>
            <AirportField {...field(airport)} label={labels[0]} reported={reported[airport]} />
            <SideBySide>
              <TimeField
                label={labels[1]}
                placeholder={reportedTime(reported[time], known) ?? 'Local time'}
                value={value.time}
                error={error}
                onChange={(chosen) => onChange({ time: chosen, pass: null })}
                onClear={() => onChange(noTime)}
              />
              <TextField
                {...field(terminal)}
                label={labels[2]}
                placeholder={reported[terminal]}
                maxLength={MAX_TERMINAL_LENGTH}
              />
            </SideBySide>
            {known && (
              <ClockChangePrompt
                zone={known.zone}
                value={{ ...value, day: days[time] }}
                onChange={(change) => onChange({ ...value, ...change })}
              />
            )}
          </Fragment>
        );
      })}
      {values.schedArr.time !== '' && (
        <DayField
          {...field('arrDay')}
          label="Day it lands"
          value={days.schedArr}
          earliest={addDays(values.date, -1)}
          latest={addDays(values.date, 2)}
        />
      )}
      <ChoiceChips
        {...field('status')}
        label="Status"
        hint="Cancelled, diverted or 30 minutes late alerts its people."
        options={statusChoices}
      />
      <SideBySide>
        {ends.map(({ airport, time, estimate, labels }) => (
          <TimeField
            key={estimate}
            {...field(estimate)}
            label={labels[3]}
            placeholder={reportedTime(reported[estimate], reported[airport]) ?? 'If delayed'}
            suggested={values[time].time || undefined}
            onClear={() => field(estimate).onChange('')}
          />
        ))}
      </SideBySide>
    </>
  );
}
