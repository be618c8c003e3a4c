import Clock from 'lucide-react-native/icons/clock';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ClockTime } from '@/data/time/instant';

import { Sheet } from '../sheets/Sheet';
import { ActionButton } from '../ui/ActionButton';
import { type PickerBasics, PickerField } from './PickerField';
import { TimeBoxes } from './TimeBoxes';
import { TimeDial } from './TimeDial';

const modes = {
  dial: { Entry: TimeDial, other: 'boxes', offer: { label: 'Type the time', icon: Keyboard } },
  boxes: { Entry: TimeBoxes, other: 'dial', offer: { label: 'Use the dial', icon: Clock } },
} as const;

/** The dial must show whole, since it cannot be turned while the sheet scrolls. */
const HEIGHT_FOR_DIAL = 660;

type Props = PickerBasics & {
  value: ClockTime | '' | null | undefined;
  onChange: (time: ClockTime) => void;
  /** Where the dial starts while the field is empty. */
  suggested?: ClockTime;
};

export function TimeField({ value, onChange, suggested = '12:00', ...field }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const [mode, setMode] = useState<keyof typeof modes>('dial');
  const [draft, setDraft] = useState<ClockTime>();
  const { width, height } = useWindowDimensions();
  // In a landscape window Paper lays the dial out wider than a sheet.
  const dialFits = height >= Math.max(width, HEIGHT_FOR_DIAL);
  const { Entry, other, offer } = modes[dialFits ? mode : 'boxes'];
  const start = value || suggested;

  function begin(): void {
    setDraft(start);
    setOpen(true);
  }

  function finish(): void {
    if (draft) onChange(draft);
    setOpen(false);
  }

  return (
    <PickerField icon={Clock} chevron={false} {...field} value={value} onPress={begin}>
      <Sheet
        visible={open}
        title={field.label}
        onClose={() => setOpen(false)}
        onGone={() => setMode('dial')}
        footer={
          <ActionButton label={`Set ${draft ?? 'time'}`} disabled={!draft} onPress={finish} />
        }
      >
        <Entry value={draft ?? start} onChange={setDraft} />
        {dialFits && (
          <ActionButton variant="quiet" compact {...offer} onPress={() => setMode(other)} />
        )}
      </Sheet>
    </PickerField>
  );
}
