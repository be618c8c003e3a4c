import type { ReactElement } from 'react';

import type { Day } from '@/data/time/day';
import type { ClockTime } from '@/data/time/instant';
import type { MomentChoice } from '@/data/time/momentChoice';

import { SideBySide } from '../ui/SideBySide';
import { ClockChangePrompt } from './ClockChangePrompt';
import { DayField } from './DayField';
import { TimeField } from './TimeField';

type Props = {
  dayLabel: string;
  timeLabel: string;
  zone: string;
  days: { first: Day; last: Day };
  value: MomentChoice;
  error?: string;
  suggested?: ClockTime;
  onChange: (change: Partial<MomentChoice>) => void;
  onClear?: () => void;
};

/** A day and a time, with the question that needs asking on a night when the clocks change. */
export function MomentField({
  dayLabel,
  timeLabel,
  zone,
  days,
  value,
  onChange,
  ...time
}: Props): ReactElement {
  return (
    <>
      <SideBySide>
        <DayField
          label={dayLabel}
          value={value.day}
          earliest={days.first}
          latest={days.last}
          onChange={(day) => onChange({ day, pass: null })}
        />
        <TimeField
          {...time}
          label={timeLabel}
          value={value.time}
          onChange={(chosen) => onChange({ time: chosen, pass: null })}
        />
      </SideBySide>
      <ClockChangePrompt zone={zone} value={value} onChange={onChange} />
    </>
  );
}
