import { useNavigation } from '@react-navigation/native';
import { sortBy, xor } from 'es-toolkit';
import Bus from 'lucide-react-native/icons/bus';
import Plane from 'lucide-react-native/icons/plane';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Callout } from '@/components/ui/Callout';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { QuietLine } from '@/components/ui/QuietLine';
import { boardOf, type Movement, type Passenger } from '@/data/flights/boards';
import { hasLanded, isBroken } from '@/data/flights/facts';
import { listMembersWithoutFlight } from '@/data/flights/journeys';
import type { Side } from '@/data/flights/records';
import { transferNames, withNoTransfer } from '@/data/flights/transfers';
import { airportWords, provenanceWords } from '@/data/flights/words';
import { byName, membersAmong } from '@/data/people/members';
import type { Member } from '@/data/people/records';
import { dotted } from '@/data/text/join';
import { countOf } from '@/data/text/plural';
import { HOUR } from '@/data/time/instant';
import { formatDayFrom } from '@/data/time/words';
import { dayAt } from '@/data/time/zoned';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import { space } from '@/theme';

import type { Freshness } from '../useFreshStatus';
import { MovementRow } from './MovementRow';
import { PassengerRow } from './PassengerRow';

type Row = { movement: Movement; passenger?: Passenger & Member };

/** Last night's flights stay at the top for this long after midnight. */
const STILL_MEETING = 3 * HOUR;

const placeOf = ({ day, end }: Movement): string => `${day} ${end.airport?.code}`;

export function Board({ side, freshness }: { side: Side; freshness: Freshness }): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, trip, records, canEdit } = useTrip();
  const [openIds, setOpenIds] = useState<string[]>([]);
  const now = useNow();
  const [today, firstDay] = [dayAt(now, trip.timeZone), dayAt(now - STILL_MEETING, trip.timeZone)];
  const way = side === 'arrival' ? 'in' : 'home';

  const movements = sortBy(boardOf(records, side), [({ day }) => day < firstDay]);
  const unseated = movements
    .filter(({ day, legs }) => day >= today && !legs.some(isBroken))
    .flatMap((movement) => withNoTransfer(movement, side, records)).length;
  const flightless = listMembersWithoutFlight(records, way).length;

  const named = ({ passengers }: Movement): (Passenger & Member)[] =>
    byName(
      passengers.flatMap((each) =>
        membersAmong(records, [each.memberId]).map((member) => ({ ...each, ...member })),
      ),
    );
  const rows = movements.flatMap((movement): Row[] => [
    { movement },
    ...(openIds.includes(movement.id) ? named(movement) : []).map((passenger) => ({
      movement,
      passenger,
    })),
  ]);

  function renderRow({ movement, passenger }: Row, index: number): ReactElement {
    if (passenger) return <PassengerRow passenger={passenger} side={side} />;
    const [above, { airport }, [leg]] = [rows[index - 1]?.movement, movement.end, movement.legs];
    return (
      <View>
        {(!above || placeOf(above) !== placeOf(movement)) && (
          <View style={above && styles.later}>
            <GroupLabel
              label={formatDayFrom(today, movement.day)}
              note={airport ? airportWords(airport) : 'Airport not known'}
            />
          </View>
        )}
        <MovementRow
          movement={movement}
          side={side}
          isChecking={freshness.isChecking}
          provenance={
            hasLanded(leg) ? undefined : provenanceWords(leg, now, freshness.checked[leg.id])
          }
          isOpen={openIds.includes(movement.id)}
          onToggle={() => setOpenIds(xor(openIds, [movement.id]))}
        />
      </View>
    );
  }

  return (
    <LongList
      rows={rows}
      keyOf={({ movement, passenger }) => dotted(movement.id, passenger?.leg.id, passenger?.id)}
      typeOf={({ passenger }) => (passenger ? 'passenger' : 'movement')}
      renderRow={renderRow}
      header={
        <>
          {canEdit && unseated > 0 && (
            <Callout
              icon={Bus}
              title="Plan transfers"
              detail={`${countOf(unseated, 'person has', 'people have')} no ${transferNames[side]}`}
              onPress={() => navigate('PlanTransfers', { tripId, side })}
            />
          )}
          {flightless > 0 && (
            <QuietLine
              icon={Users}
              label={`${countOf(flightless, 'person has', 'people have')} no flight ${way}`}
              onPress={() => navigate('TripHome', { tripId, section: 'flights', flights: 'none' })}
            />
          )}
        </>
      }
      empty={
        <NothingYet
          icon={Plane}
          title={`No ${side}s yet`}
          detail={`Put people on a flight ${way}, and it appears here.`}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ later: { paddingTop: space.md } });
