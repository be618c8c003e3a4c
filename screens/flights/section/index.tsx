import { upperFirst } from 'es-toolkit';
import Plane from 'lucide-react-native/icons/plane';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { FactRow } from '@/components/ui/FactRow';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { wardsOf } from '@/data/parties/parties';
import { travellingAlike } from '@/data/parties/travel';
import { listed } from '@/data/text/join';
import { useTrip } from '@/hooks/useTrip';

import { PersonFlights } from '../person/PersonFlights';
import { EveryonesFlights } from './EveryonesFlights';

export function FlightsSection(): ReactElement {
  const { records, me, amAdmin } = useTrip();
  if (amAdmin) return <EveryonesFlights />;

  const isParty = wardsOf(records, me.id).length > 0;

  return (
    <LongList
      rows={travellingAlike(records, me)}
      keyOf={([{ id }]) => id}
      renderRow={(people) => (
        <>
          {isParty && (
            <FactRow
              icon={UsersRound}
              title={upperFirst(
                listed(people.map(({ id, name }) => (id === me.id ? 'you' : name))),
              )}
              hairline={false}
            />
          )}
          <PersonFlights memberId={people[0].id} />
        </>
      )}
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
