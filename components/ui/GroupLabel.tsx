import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Words } from './Words';

type Props = { label: string; note?: string };

export function GroupLabel({ label, note }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <Words role="heading" variant="capitals" style={styles.label}>
        {label}
      </Words>
      {note ? <Words variant="quiet">{note}</Words> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingTop: space.xs,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
