import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { dotted } from '@/data/text/join';
import { formatDay } from '@/data/time/words';
import type { TripSummary } from '@/data/trips/summary';
import { space } from '@/theme';

import { Panel } from '../ui/Panel';
import { StateTag } from '../ui/StateTag';
import { TimeTile } from '../ui/TimeTile';
import { Words } from '../ui/Words';
import { TripCounts } from './TripCounts';

type Props = { summary: TripSummary; onPress: () => void };

export function TripCard({ summary, onPress }: Props): ReactElement {
  const { trip, progress, dates, role } = summary;
  return (
    <Panel onPress={onPress} style={styles.card}>
      <TimeTile
        top={formatDay(trip.startDate, 'date')}
        bottom={formatDay(trip.startDate, 'month')}
      />
      <View style={styles.words}>
        <Words variant="rowTitle" numberOfLines={3}>
          {trip.name}
        </Words>
        <Words variant="quiet">{dotted(summary.organisation, trip.eventName, dates, role)}</Words>
        <View style={styles.tags}>
          <StateTag label={progress} />
          <TripCounts summary={summary} unreadTone="lime" />
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  words: { flex: 1, gap: 2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingTop: space.xs },
});
