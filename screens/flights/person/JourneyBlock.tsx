import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupLabel } from '@/components/ui/GroupLabel';
import { QuietLine } from '@/components/ui/QuietLine';
import type { Journey } from '@/data/flights/journeys';
import type { Side } from '@/data/flights/records';
import { ridesOf } from '@/data/flights/transfers';
import {
  changeWords,
  directionNames,
  journeyWords,
  provenanceWords,
  legDetailWords,
} from '@/data/flights/words';
import { dotted } from '@/data/text/join';
import { formatDay } from '@/data/time/words';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import { space } from '@/theme';

import { LegCard } from '../parts/LegCard';
import { RideRow } from '../parts/RideRow';
import type { Freshness } from '../useFreshStatus';

type Props = { journey: Journey; memberId: string; freshness: Freshness };

/** One person's way from door to door: transfer, flights and changes. */
export function JourneyBlock({
  journey,
  memberId,
  freshness: { checked, isChecking },
}: Props): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, trip, records } = useTrip();
  const now = useNow();
  const [first] = journey;

  const ridesAt = (side: Side): ReactElement[] =>
    journey
      .flatMap((leg) => ridesOf(leg, records, [memberId]))
      .filter((ride) => ride.side === side)
      .map(({ item, itemId }) => (
        <RideRow
          key={itemId}
          item={item}
          zone={trip.timeZone}
          onPress={() => navigate('ItemDetail', { tripId, itemId })}
        />
      ));

  return (
    <View style={styles.block}>
      <GroupLabel
        label={dotted(directionNames[first.direction], formatDay(first.date))}
        note={journeyWords(journey)}
      />
      {ridesAt('departure')}
      {journey.map((leg, index) => {
        const next = journey[index + 1];
        return (
          <Fragment key={leg.id}>
            <LegCard
              leg={leg}
              isChecking={isChecking}
              detail={legDetailWords(leg)}
              provenance={provenanceWords(leg, now, checked[leg.id])}
              onPress={() => navigate('Leg', { tripId, legId: leg.id })}
            />
            {next && <QuietLine icon={ArrowRightLeft} label={changeWords(leg, next)} />}
          </Fragment>
        );
      })}
      {ridesAt('arrival')}
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: space.sm, paddingBottom: space.md } });
