import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { EdgeSpace } from './EdgeSpace';
import { Headline, type HeadlineWords } from './Headline';
import { TopLine, type TopLineProps } from './TopLine';

/** A header on the page's own colour. With no way back, the title moves up to the first line. */
export function TitleBar({
  eyebrow,
  title,
  detail,
  ...line
}: HeadlineWords & TopLineProps): ReactElement {
  const headline = <Headline eyebrow={eyebrow} title={title} detail={detail} />;
  return (
    <View style={styles.bar}>
      <EdgeSpace edge="top" atLeast={space.md} />
      <TopLine {...line}>{!line.onBack && headline}</TopLine>
      {line.onBack && headline}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
