import { sortBy } from 'es-toolkit';
import Plane from 'lucide-react-native/icons/plane';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FactRow } from '@/components/ui/FactRow';
import { Panel } from '@/components/ui/Panel';
import { isFlown, type Journey, journeysOf, lastLegOf, missingWays } from '@/data/flights/journeys';
import { ways } from '@/data/flights/records';
import { noFlightWords } from '@/data/flights/words';
import { speaksFor } from '@/data/parties/parties';
import { listed } from '@/data/text/join';
import { dayAt } from '@/data/time/zoned';
import { useNow } from '@/hooks/useNow';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { useFreshStatus } from '../useFreshStatus';
import { JourneyBlock } from './JourneyBlock';
import { PersonFlightMenu, type PersonSheet } from './PersonFlightMenu';

/** One person's journeys, for them, their party's lead and admins. Anyone else sees nothing. */
export function PersonFlights({ memberId }: { memberId: string }): ReactElement | null {
  const { trip, records, me, canEdit } = useTrip();
  const [now, sheets] = [useNow(), useSheets<PersonSheet>()];
  const maySee = speaksFor(records, me, memberId);
  const journeys = maySee ? journeysOf(records, memberId) : [];
  const freshness = useFreshStatus(journeys.flat());
  const member = records.member[memberId];
  if (!maySee || !member || member.rsvp === 'declined') return null;

  const ownWays = ways.filter((way) => records.ownWay[memberId]?.ways.includes(way));
  const isOver = (journey: Journey): boolean =>
    isFlown(lastLegOf(journey), dayAt(now, trip.timeZone), now);
  const isFlying = Object.keys(records.leg).length > 0;
  return (
    <View>
      {sortBy(journeys, [isOver]).map((journey) => (
        <JourneyBlock
          key={journey[0].id}
          journey={journey}
          memberId={memberId}
          freshness={freshness}
        />
      ))}
      {ownWays.length > 0 && (
        <FactRow
          icon={TrainFront}
          title={`Making ${memberId === me.id ? 'your' : 'their'} own way ${listed(ownWays)}`}
        />
      )}
      {canEdit && (
        <>
          <Panel rows>
            <FactRow
              icon={Plane}
              title="Arrange travel"
              alert={isFlying ? noFlightWords(missingWays(records, memberId)) : undefined}
              detail="Add a flight, or mark own way"
              hairline={false}
              onPress={() => sheets.open('menu')}
            />
          </Panel>
          <PersonFlightMenu member={member} sheets={sheets} />
        </>
      )}
    </View>
  );
}
