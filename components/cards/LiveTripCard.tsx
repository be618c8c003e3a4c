import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeMeeting } from '@/data/itinerary/words';
import { dotted } from '@/data/text/join';
import type { Instant } from '@/data/time/instant';
import { formatMomentFrom } from '@/data/time/words';
import type { TripSummary } from '@/data/trips/summary';
import { space, themedStyles } from '@/theme';

import { sportArt } from '../art/sportArt';
import { FactRow } from '../ui/FactRow';
import { Headline } from '../ui/Headline';
import { Panel } from '../ui/Panel';
import { StateTag } from '../ui/StateTag';
import { itemIcons } from './itemIcons';
import { TripCounts } from './TripCounts';

type Props = { summary: TripSummary; now: Instant; onPress: () => void };

export function LiveTripCard({ summary, now, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { trip, progress, dates, role } = summary;
  return (
    <Panel variant="navy" art={sportArt[trip.sport]} onPress={onPress}>
      <View style={styles.tags}>
        <StateTag label={progress} tone="lime" />
        <View style={styles.counts}>
          <TripCounts summary={summary} unreadTone="white" />
        </View>
      </View>
      <Headline
        eyebrow={dotted(summary.organisation, trip.eventName)}
        title={trip.name}
        detail={dotted(dates, trip.city, role)}
      />
      <NextLine summary={summary} now={now} />
    </Panel>
  );
}

function NextLine({ summary: { trip, next }, now }: Omit<Props, 'onPress'>): ReactElement | null {
  const styles = useStyles();
  if (!next) return null;
  return (
    <View style={styles.next}>
      <FactRow
        icon={itemIcons[next.type]}
        tone="text"
        title={dotted(formatMomentFrom(now, next.startAt, trip.timeZone), next.title)}
        detail={describeMeeting(next, trip.timeZone)}
        chevron
        hairline={false}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingBottom: space.lg,
  },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  next: {
    marginTop: space.xs,
    marginBottom: -space.md,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
}));
