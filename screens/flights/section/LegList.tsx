import { useNavigation } from '@react-navigation/native';
import { compact, partition, sortBy } from 'es-toolkit';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupLabel } from '@/components/ui/GroupLabel';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { consequencesOf, missedWords } from '@/data/flights/consequences';
import { endOf, getDestinationSide, hasLanded, isBroken, showsTyping } from '@/data/flights/facts';
import { isFlown, legsInOrder } from '@/data/flights/journeys';
import type { Leg } from '@/data/flights/records';
import { ridesOf, ridesWords } from '@/data/flights/transfers';
import { lastHeardAt, provenanceWords, terminalWords } from '@/data/flights/words';
import { dotted } from '@/data/text/join';
import { countOf } from '@/data/text/plural';
import type { Day } from '@/data/time/day';
import type { Instant } from '@/data/time/instant';
import { formatAge, formatDayFrom } from '@/data/time/words';
import { dayAt } from '@/data/time/zoned';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import { space } from '@/theme';

import { LegCard } from '../parts/LegCard';
import type { Freshness } from '../useFreshStatus';
import { useLegActions } from '../useLegActions';

export function LegList({
  freshness: { checked, isChecking },
}: {
  freshness: Freshness;
}): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, trip, records, canEdit } = useTrip();
  const [now, actionsFor] = [useNow(), useLegActions()];
  const today = dayAt(now, trip.timeZone);

  const isPast = (leg: Leg): boolean => isFlown(leg, today, now);
  const legs = sortBy(legsInOrder(records), [isPast, 'date']);
  // The age of the source's word is said once above each day, and a card speaks only if it differs.
  const heardAt = (leg: Leg): Instant | undefined =>
    leg.report?.isCurrent && !showsTyping(leg)
      ? lastHeardAt(leg.report, checked[leg.id])
      : undefined;

  function noteFor(day: Day): string | undefined {
    const [landed, flying] = partition(
      legs.filter((leg) => leg.date === day && heardAt(leg)),
      hasLanded,
    );
    const times = compact((flying.length > 0 ? flying : landed).map(heardAt));
    if (times.length === 0) return undefined;
    return isChecking && flying.length > 0
      ? 'Checking…'
      : `Checked ${formatAge(Math.min(...times), now)}`;
  }

  function renderRow(leg: Leg, index: number): ReactElement {
    const { terminal } = endOf(leg, getDestinationSide(leg));
    const missed = isBroken(leg) || isPast(leg) ? [] : consequencesOf(leg, records, now);
    return (
      <View style={styles.row}>
        {legs[index - 1]?.date !== leg.date && (
          <GroupLabel label={formatDayFrom(today, leg.date)} note={noteFor(leg.date)} />
        )}
        <LegCard
          leg={leg}
          isChecking={isChecking}
          detail={dotted(
            countOf(leg.travellerIds.length, 'traveller'),
            ridesWords(ridesOf(leg, records), trip.timeZone),
            !isBroken(leg) && terminalWords(terminal),
          )}
          provenance={heardAt(leg) ? undefined : provenanceWords(leg, now, checked[leg.id])}
          alert={missedWords(missed)}
          actions={isBroken(leg) ? actionsFor(leg) : undefined}
          onPress={() => navigate('Leg', { tripId, legId: leg.id })}
        />
      </View>
    );
  }

  return (
    <LongList
      rows={legs}
      keyOf={({ id }) => id}
      renderRow={renderRow}
      empty={
        <NothingYet
          icon={Plane}
          title="No flights yet"
          detail="Add one by its number and date, and choose who is on it."
          action={
            canEdit
              ? { label: 'Add a flight', onPress: () => navigate('LegEditor', { tripId }) }
              : undefined
          }
        />
      }
    />
  );
}

const styles = StyleSheet.create({ row: { gap: space.md, paddingBottom: space.md } });
