import { upperFirst } from 'es-toolkit';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LineArt } from '@/components/art/LineArt';
import { sportArt } from '@/components/art/sportArt';
import { EdgeSpace } from '@/components/ui/EdgeSpace';
import { Headline } from '@/components/ui/Headline';
import { QuietLine } from '@/components/ui/QuietLine';
import { TopLine } from '@/components/ui/TopLine';
import { Words } from '@/components/ui/Words';
import type { Item } from '@/data/itinerary/records';
import { offWord } from '@/data/itinerary/words';
import { describeGates } from '@/data/sport/fixtures/gates';
import { describeStart } from '@/data/sport/fixtures/words';
import { dotted } from '@/data/text/join';
import { formatDay } from '@/data/time/words';
import { dayAt } from '@/data/time/zoned';
import { fixtureWords } from '@/data/trips/sports';
import { useAppState } from '@/hooks/useStore';
import { useTrip } from '@/hooks/useTrip';
import { tasks } from '@/store/sync/syncSlice';
import { space, useLargeText } from '@/theme';

import { useGoBack } from '../../shared/useGoBack';

export function MatchDayHeader({ fixture }: { fixture: Item }): ReactElement {
  const { trip } = useTrip();
  const isSaved = useAppState(({ sync }) => !sync.failing[tasks.saving]);
  const largeText = useLargeText();

  return (
    <View style={styles.header}>
      <LineArt name={sportArt[trip.sport]} />
      <EdgeSpace edge="top" atLeast={space.md} />
      <TopLine
        onBack={useGoBack()}
        trailing={
          isSaved && !largeText && <QuietLine icon={CloudOff} label="Saved on this phone" />
        }
      >
        <Words variant="rowTitle">{fixtureWords(trip.sport, fixture).day}</Words>
      </TopLine>
      <Headline
        eyebrow={dotted(
          formatDay(dayAt(fixture.startAt, trip.timeZone)),
          offWord(fixture) ?? describeStart(fixture, trip),
        )}
        title={fixture.title}
        detail={upperFirst(
          dotted(
            fixture.lineUp,
            fixture.venueName,
            fixture.state !== 'cancelled' && describeGates(fixture, trip.timeZone),
          ),
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: space.gutter } });
