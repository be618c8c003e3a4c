import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ClockTime, clockTime } from '@/data/time/instant';
import { space } from '@/theme';

import { TextField } from './TextField';

const boxes = [
  { part: 'hours', label: 'Hour', most: 23 },
  { part: 'minutes', label: 'Minute', most: 59 },
] as const;

const isWithin = (text: string, most: number): boolean =>
  /^\d+$/.test(text) && Number(text) <= most;

type Props = {
  /** What the boxes start with. */
  value: ClockTime;
  /** Gives nothing while what is typed is not a time. */
  onChange: (time: ClockTime | undefined) => void;
};

export function TimeBoxes({ value, onChange }: Props): ReactElement {
  const [typed, setTyped] = useState({ hours: value.slice(0, 2), minutes: value.slice(3) });

  function accept(next: typeof typed): void {
    const isTime = boxes.every(({ part, most }) => isWithin(next[part], most));
    setTyped(next);
    onChange(isTime ? clockTime(Number(next.hours), Number(next.minutes)) : undefined);
  }

  return (
    <View style={styles.boxes}>
      {boxes.map(({ part, label, most }) => (
        <View key={part} style={styles.box}>
          <TextField
            label={label}
            value={typed[part]}
            onChange={(text) => accept({ ...typed, [part]: text })}
            hint={`0 to ${most}`}
            error={typed[part] && !isWithin(typed[part], most) ? `Use 0 to ${most}` : undefined}
            inputMode="numeric"
            maxLength={2}
            selectTextOnFocus
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: space.sm },
  box: { flex: 1 },
});
