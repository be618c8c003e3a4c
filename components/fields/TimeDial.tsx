import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TimePicker } from 'react-native-paper-dates';

import { clockParts, type ClockTime, clockTime } from '@/data/time/instant';
import { PICKER_LOCALE } from '@/theme';

type Props = { value: ClockTime; onChange: (time: ClockTime) => void };

/** Paper's 24-hour dial. It has no labels, so screen readers are left with TimeBoxes. */
export function TimeDial({ value, onChange }: Props): ReactElement {
  const [hand, setHand] = useState<'hours' | 'minutes'>('hours');
  return (
    <View aria-hidden style={styles.centre}>
      <TimePicker
        locale={PICKER_LOCALE}
        use24HourClock
        inputFontSize={44}
        inputType="picker"
        focused={hand}
        onFocusInput={setHand}
        {...clockParts(value)}
        onChange={({ hours, minutes, focused }) => {
          if (focused) setHand(focused);
          onChange(clockTime(hours, minutes));
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center' } });
