import type { ReactElement } from 'react';

import { clockChangeAt, type MomentChoice } from '@/data/time/momentChoice';

import { Callout } from '../ui/Callout';
import { ChoiceChips } from './ChoiceChips';

type Props = {
  zone: string;
  value: MomentChoice;
  onChange: (change: Partial<Omit<MomentChoice, 'day'>>) => void;
};

/** Appears only for a time that the clocks skip or repeat. */
export function ClockChangePrompt({ zone, value, onChange }: Props): ReactElement | null {
  const change = clockChangeAt(value, zone);
  if (!change) return null;
  return change.kind === 'skipped' ? (
    <Callout
      tone="alarm"
      title={`There is no ${value.time} that night`}
      detail="The clocks go forward."
      action={{ label: `Use ${change.instead}`, onPress: () => onChange({ time: change.instead }) }}
    />
  ) : (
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
  );
}
