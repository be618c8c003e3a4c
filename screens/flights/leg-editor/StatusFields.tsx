import type { ReactElement } from 'react';

import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { TimeField } from '@/components/fields/TimeField';
import { SideBySide } from '@/components/ui/SideBySide';
import type { LegForm } from '@/data/flights/form';
import { type FlightFacts, flightStatuses } from '@/data/flights/records';
import { clockAtAirport, flightStatusNames } from '@/data/flights/words';
import type { Fields } from '@/hooks/useFields';

type Props = { form: Fields<LegForm>; reported: FlightFacts };

const estimates = [
  { estimate: 'estDep', time: 'schedDep', airport: 'origin', label: 'Now leaves' },
  { estimate: 'estArr', time: 'schedArr', airport: 'destination', label: 'Now lands' },
] as const;

const statusChoices = flightStatuses.map((value) => ({
  value,
  label: value === 'unknown' ? 'Not set' : flightStatusNames[value],
}));

export function StatusFields({ form: { field, values }, reported }: Props): ReactElement {
  return (
    <>
      <ChoiceChips
        {...field('status')}
        label="Status"
        hint="Cancelled, diverted or 30 minutes late alerts its people."
        options={statusChoices}
      />
      <SideBySide>
        {estimates.map(({ estimate, time, airport, label }) => (
          <TimeField
            key={estimate}
            {...field(estimate)}
            label={label}
            placeholder={
              clockAtAirport(reported[estimate], reported[airport], values.date) || 'If delayed'
            }
            suggested={values[time].time || undefined}
            onClear={() => field(estimate).onChange('')}
          />
        ))}
      </SideBySide>
    </>
  );
}
