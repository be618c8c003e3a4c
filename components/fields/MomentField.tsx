import type { ReactElement } from 'react';

import type { Day } from '@/data/time/day';
import type { ClockTime } from '@/data/time/instant';
import { clockChangeAt, type MomentChoice } from '@/data/time/momentChoice';

import { SideBySide } from '../ui/SideBySide';
import { Callout } from '../ui/Callout';
import { ChoiceChips } from './ChoiceChips';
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
  const change = clockChangeAt(value, zone);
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
      {change?.kind === 'skipped' && (
        <Callout
          tone="alarm"
          title={`There is no ${value.time} that night`}
          detail="The clocks go forward."
          action={{
            label: `Use ${change.instead}`,
            onPress: () => onChange({ time: change.instead }),
          }}
        />
      )}
      {change?.kind === 'repeated' && (
        <ChoiceChips
          label={`Which ${value.time}?`}
          hint="The clocks go back that night, so it comes round twice."
          options={[
            { value: 'first', label: `The first ${value.time}` },
            { value: 'second', label: `The second ${value.time}` },
          ]}
          value={value.pass}
          onChange={(pass) => onChange({ pass })}
        />
      )}
    </>
  );
}
