import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Words } from './Words';

export type HeadlineWords = { eyebrow?: string; title: string; detail?: string };

type Props = HeadlineWords & { variant?: 'display' | 'title' | 'heading' | 'rowTitle' };

/** Past this, a title would take three lines on a small phone. */
const LONG_TITLE = 40;

/** A heavy title under small spaced capitals, with a quiet line beneath. */
export function Headline({ eyebrow, title, detail, variant = 'title' }: Props): ReactElement {
  const isDisplay = variant === 'display';
  return (
    <View style={isDisplay ? styles.loose : styles.tight}>
      {eyebrow ? (
        <Words variant="capitals" tone="accent" numberOfLines={2}>
          {eyebrow}
        </Words>
      ) : null}
      <Words
        role="heading"
        variant={variant === 'title' && title.length > LONG_TITLE ? 'heading' : variant}
      >
        {title}
      </Words>
      {detail ? (
        <Words variant={isDisplay ? 'body' : 'quiet'} tone="quiet">
          {detail}
        </Words>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ tight: { gap: 1 }, loose: { gap: space.sm } });
