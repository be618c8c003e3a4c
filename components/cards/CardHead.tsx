import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Headline, type HeadlineWords } from '../ui/Headline';

/** A card's words, with its tags at the right. */
export function CardHead({
  children,
  ...words
}: HeadlineWords & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.head}>
      <View style={styles.words}>
        <Headline variant="rowTitle" {...words} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  words: { flex: 1 },
});
