import Plane from 'lucide-react-native/icons/plane';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FactRow } from '@/components/ui/FactRow';
import { journeysOf, missingWays } from '@/data/flights/journeys';
import { ways } from '@/data/flights/records';
import { noFlightWords } from '@/data/flights/words';
import { speaksFor } from '@/data/parties/parties';
import { listed } from '@/data/text/join';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { useFreshStatus } from '../useFreshStatus';
import { JourneyBlock } from './JourneyBlock';
import { PersonFlightMenu, type PersonSheet } from './PersonFlightMenu';

/** One person's journeys, for them, their party's lead and admins. Anyone else sees nothing. */
export function PersonFlights({ memberId }: { memberId: string }): ReactElement | null {
  const { records, me, canEdit } = useTrip();
  const sheets = useSheets<PersonSheet>();
  const maySee = speaksFor(records, me, memberId);
  const journeys = maySee ? journeysOf(records, memberId) : [];
  const freshness = useFreshStatus(journeys.flat());
  const member = records.member[memberId];
  if (!maySee || !member || member.rsvp === 'declined') return null;

  const ownWays = ways.filter((way) => records.ownWay[memberId]?.ways.includes(way));
  const isFlying = Object.keys(records.leg).length > 0;
  return (
    <View>
      {journeys.map((journey) => (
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
          <FactRow
            icon={Plane}
            title="Arrange travel"
            alert={isFlying ? noFlightWords(missingWays(records, memberId)) : undefined}
            detail="Add a flight, or mark own way"
            onPress={() => sheets.open('menu')}
          />
          <PersonFlightMenu member={member} sheets={sheets} />
        </>
      )}
    </View>
  );
}
