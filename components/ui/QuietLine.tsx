import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Glyph } from './Glyph';
import { Tappable } from './Tappable';
import { Words } from './Words';

type Props = { icon: LucideIcon; label: string; onPress?: () => void };

/** A state worth knowing that needs nobody, such as being offline. */
export function QuietLine({ icon, label, onPress }: Props): ReactElement {
  const line = (
    <View role={onPress ? undefined : 'status'} style={styles.line}>
      <Glyph icon={icon} tone="quiet" size="small" />
      <Words variant="quiet" style={styles.words}>
        {label}
      </Words>
      {onPress && <Glyph icon={ChevronRight} tone="quiet" size="small" />}
    </View>
  );
  if (!onPress) return line;
  return (
    <Tappable label={label} onPress={() => onPress()} style={styles.target}>
      {line}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flexShrink: 1 },
  // The target overhangs into the gaps around it, so the line is as tall pressable as not.
  target: { justifyContent: 'center', marginVertical: -space.md },
});
