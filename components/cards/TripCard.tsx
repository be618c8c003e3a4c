import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { dotted } from '@/data/text/join';
import { formatDay } from '@/data/time/words';
import type { TripSummary } from '@/data/trips/summary';
import { space } from '@/theme';

import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { StateTag } from '../ui/StateTag';
import { TimeTile } from '../ui/TimeTile';

type Props = { summary: TripSummary; onPress: () => void };

export function TripCard({ summary, onPress }: Props): ReactElement {
  const { trip, progress, dates, role, unread } = summary;
  return (
    <Panel rows onPress={onPress}>
      <ListRow
        leading={
          <TimeTile
            top={formatDay(trip.startDate, 'date')}
            bottom={formatDay(trip.startDate, 'month')}
          />
        }
        title={trip.name}
        detail={dotted(trip.eventName, dates, role)}
        status={
          <View style={styles.tags}>
            <StateTag label={progress} />
            {unread > 0 && <StateTag label={`${unread} unread`} tone="lime" />}
          </View>
        }
        hairline={false}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ tags: { alignItems: 'flex-end', gap: space.xs } });
