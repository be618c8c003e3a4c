import Plane from 'lucide-react-native/icons/plane';
import type { ReactElement } from 'react';

import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { journeysOf } from '@/data/flights/journeys';
import { useTrip } from '@/hooks/useTrip';

import { PersonFlights } from '../person/PersonFlights';
import { EveryonesFlights } from './EveryonesFlights';

export function FlightsSection(): ReactElement {
  const { records, me, amAdmin } = useTrip();
  if (amAdmin) return <EveryonesFlights />;

  const hasNothing = journeysOf(records, me.id).length === 0 && !records.ownWay[me.id];
  return (
    <LongList
      rows={hasNothing ? [] : [me.id]}
      keyOf={String}
      renderRow={(memberId) => <PersonFlights memberId={memberId} />}
      empty={
        <NothingYet
          icon={Plane}
          title="No flights yet"
          detail="Give your flight numbers to an organiser, and they will appear here."
        />
      }
    />
  );
}
