import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Entry } from '@/data/itinerary/days';
import { describeEntry, type Standing, standingOf, tileOf } from '@/data/itinerary/entryWords';
import type { Roster } from '@/data/people/access';
import type { Instant } from '@/data/time/instant';

import { ListRow, type ListRowProps } from '../ui/ListRow';
import { StateTag, type TagTone } from '../ui/StateTag';
import { TimeTile } from '../ui/TimeTile';

const standingTones: Record<Standing, TagTone> = {
  Cancelled: 'alarm',
  Postponed: 'alarm',
  Draft: 'plain',
  'On now': 'lime',
  Changed: 'plain',
};

type Props = Pick<ListRowProps, 'detail' | 'trailing' | 'hairline' | 'onPress' | 'children'> & {
  entry: Entry;
  roster: Roster;
  zone: string;
  now: Instant;
};

const ROOMY_WIDTH = 375;
const SHORT_TITLE = 32;

export function ItemRow({
  entry,
  roster,
  zone,
  now,
  detail = describeEntry(entry, zone, roster),
  children,
  ...row
}: Props): ReactElement {
  const { item, part } = entry;
  // The later rows of a stay repeat its tag only to say that it is not going ahead.
  const standing =
    part === 'start' || item.state !== 'published' ? standingOf(item, zone, now) : undefined;
  const isCancelled = item.state === 'cancelled';
  const tag = standing && <StateTag label={standing} tone={standingTones[standing]} />;
  // Between the tile, a tag and the handle, a title would be left a word to a line.
  const fitsBeside = useWindowDimensions().width >= ROOMY_WIDTH && item.title.length <= SHORT_TITLE;
  return (
    <ListRow
      leading={<TimeTile {...tileOf(entry, zone)} onNow={standing === 'On now'} />}
      title={item.title}
      tone={isCancelled ? 'quiet' : 'text'}
      struck={isCancelled}
      detail={detail}
      status={fitsBeside && tag}
      {...row}
    >
      {tag && !fitsBeside && <View style={styles.tagBelow}>{tag}</View>}
      {children}
    </ListRow>
  );
}

const styles = StyleSheet.create({ tagBelow: { alignItems: 'flex-start' } });
