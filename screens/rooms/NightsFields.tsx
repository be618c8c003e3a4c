import { zip } from 'es-toolkit';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';

import { DayField } from '@/components/fields/DayField';
import { QuietLine } from '@/components/ui/QuietLine';
import { bookableDays, nightsBetween } from '@/data/rooms/nights';
import { describeNights } from '@/data/rooms/words';
import type { Day } from '@/data/time/day';
import { formatDay } from '@/data/time/words';
import type { FieldProps } from '@/hooks/useFields';
import { useTrip } from '@/hooks/useTrip';

type Props = {
  labels: [string, string];
  fields: [FieldProps<Day | '' | null>, FieldProps<Day | '' | null>];
};

/** A first and a last day, each of which follows the usual one until it is set. */
export function NightsFields({ labels, fields }: Props): ReactElement {
  const { trip, records } = useTrip();
  const usual = nightsBetween(records, null, null);
  const nights = { from: fields[0].value || usual.from, to: fields[1].value || usual.to };
  return (
    <>
      {zip(labels, fields, [usual.from, usual.to]).map(([label, field, usualDay]) => (
        <DayField
          key={label}
          {...field}
          {...bookableDays(trip)}
          label={label}
          placeholder={`With the trip, ${formatDay(usualDay)}`}
          opensOn={usualDay}
          onClear={() => field.onChange(null)}
        />
      ))}
      <QuietLine icon={Moon} label={describeNights(nights)} />
    </>
  );
}
