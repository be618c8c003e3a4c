import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space, Surface } from '@/theme';

import type { ArtName } from '../art/drawings';
import { LineArt } from '../art/LineArt';
import { EdgeSpace } from './EdgeSpace';
import { Headline, type HeadlineWords } from './Headline';
import { StateTag, type TagTone } from './StateTag';
import { TopLine, type TopLineProps } from './TopLine';
import { Words } from './Words';

type Props = HeadlineWords &
  TopLineProps & {
    /** `compact` is one line above a long list, and `poster` opens the app. */
    form?: 'tall' | 'compact' | 'poster';
    art?: ArtName;
    tag?: string;
    tagTone?: TagTone;
  };

/** In a shorter window the poster shrinks, to keep the form beneath it in view. */
const HEIGHT_FOR_FULL_POSTER = 720;

export function HeaderBand({
  form = 'tall',
  art = 'track',
  eyebrow,
  title,
  detail,
  tag,
  tagTone = 'lime',
  ...line
}: Props): ReactElement {
  const { height } = useWindowDimensions();
  const isFullPoster = form === 'poster' && height >= HEIGHT_FOR_FULL_POSTER;
  const stateTag = tag ? <StateTag label={tag} tone={tagTone} /> : null;
  return (
    <Surface name="band" style={styles.band}>
      <StatusBar style="light" />
      {form !== 'compact' && <LineArt name={art} strength={isFullPoster ? 'bold' : 'faint'} />}
      <EdgeSpace edge="top" atLeast={space.md} />
      <TopLine {...line}>
        {form === 'compact' && (
          <View style={styles.pair}>
            <Words role="heading" variant="rowTitle" numberOfLines={1} style={styles.rest}>
              {title}
            </Words>
            {stateTag}
          </View>
        )}
      </TopLine>
      {form === 'tall' && (
        <View style={styles.tall}>
          <Headline eyebrow={eyebrow} title={title} />
          <View style={styles.pair}>
            {stateTag}
            {detail ? (
              <Words variant="quiet" style={styles.rest}>
                {detail}
              </Words>
            ) : null}
          </View>
        </View>
      )}
      {form === 'poster' && (
        <View style={[styles.poster, isFullPoster && styles.belowArt]}>
          <Headline variant="display" eyebrow={eyebrow} title={title} detail={detail} />
        </View>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  band: { paddingHorizontal: space.gutter, paddingBottom: space.sm, overflow: 'hidden' },
  pair: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  rest: { flex: 1 },
  tall: { gap: space.xs, paddingBottom: space.sm },
  poster: { paddingVertical: space.gutter },
  belowArt: { paddingTop: 220 },
});
