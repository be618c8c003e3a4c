import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Day } from '@/data/time/day';
import { formatDay } from '@/data/time/words';
import { size, space } from '@/theme';

import { Chip } from '../ui/Chip';

type Props = { days: Day[]; today: Day; value: Day; onChange: (day: Day) => void };

/** Keeps the chosen day in sight, with the one before it showing. */
export function DayStrip({ days, today, value, onChange }: Props): ReactElement {
  const strip = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const offset = (width * days.indexOf(value)) / days.length;
  useEffect(() => strip.current?.scrollTo({ x: Math.max(0, offset - 2 * size.touch) }), [offset]);

  return (
    <View>
      <ScrollView
        ref={strip}
        horizontal
        role="radiogroup"
        aria-label="Days"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
        onContentSizeChange={(contentWidth) => setWidth(contentWidth)}
      >
        {days.map((day) => (
          <Chip
            key={day}
            label={day === today ? 'Today' : formatDay(day, 'weekdayAndDate')}
            selected={day === value}
            onPress={() => onChange(day)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.xs },
});
