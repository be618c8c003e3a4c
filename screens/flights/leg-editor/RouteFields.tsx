import { Fragment, type ReactElement } from 'react';

import { ClockChangePrompt } from '@/components/fields/ClockChangePrompt';
import { DayField } from '@/components/fields/DayField';
import { TextField } from '@/components/fields/TextField';
import { TimeField } from '@/components/fields/TimeField';
import { SideBySide } from '@/components/ui/SideBySide';
import { arrivalDay, type LegForm } from '@/data/flights/form';
import type { FlightFacts } from '@/data/flights/records';
import { MAX_TERMINAL_LENGTH } from '@/data/flights/schema';
import { clockAtAirport } from '@/data/flights/words';
import { addDays } from '@/data/time/day';
import { noTime } from '@/data/time/momentChoice';
import type { Fields } from '@/hooks/useFields';

import { AirportField } from './AirportField';

type Props = { form: Fields<LegForm>; reported: FlightFacts };

const ends = [
  {
    airport: 'origin',
    time: 'schedDep',
    terminal: 'depTerminal',
    labels: ['From', 'Leaves', 'From terminal'],
  },
  {
    airport: 'destination',
    time: 'schedArr',
    terminal: 'arrTerminal',
    labels: ['To', 'Lands', 'At terminal'],
  },
] as const;

/** An empty field shows what the source said as its placeholder. */
export function RouteFields({ form: { field, values }, reported }: Props): ReactElement {
  const days = { schedDep: values.date, schedArr: arrivalDay(values, reported) };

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
                placeholder={clockAtAirport(reported[time], known, values.date) || 'Local time'}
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
    </>
  );
}
