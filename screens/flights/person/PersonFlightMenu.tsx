import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import TrainFront from 'lucide-react-native/icons/train-front';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { MenuSheet } from '@/components/sheets/MenuSheet';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { missingWays } from '@/data/flights/journeys';
import { legChoices } from '@/data/flights/rebooking';
import type { Member } from '@/data/people/records';
import type { Sheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { useFlightEdits } from '../useFlightEdits';

export type PersonSheet = 'menu' | 'legs';

export function PersonFlightMenu({
  member,
  sheets,
}: {
  member: Member;
  sheets: Sheets<PersonSheet>;
}): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, records } = useTrip();
  const { setPeople, setOwnWay } = useFlightEdits();
  const memberIds = [member.id];
  const missing = missingWays(records, member.id);
  const ownWays = records.ownWay[member.id]?.ways ?? [];
  const choices = legChoices(records, ({ travellerIds }) => !travellerIds.includes(member.id));

  return (
    <>
      <MenuSheet
        {...sheets.props('menu')}
        title={member.name}
        actions={compact([
          choices.length > 0 && {
            icon: Plane,
            label: 'Put on one of the trip’s flights',
            onPress: () => sheets.open('legs'),
          },
          {
            icon: Plus,
            label: 'Add a new flight',
            onPress: () => navigate('LegEditor', { tripId, memberIds, direction: missing[0] }),
          },
          ...missing.map((way) => ({
            icon: TrainFront,
            label: `Making their own way ${way}`,
            onPress: () => setOwnWay(memberIds, way, true),
          })),
          ...ownWays.map((way) => ({
            icon: Undo,
            label: `Needs a flight ${way} after all`,
            onPress: () => setOwnWay(memberIds, way, false),
          })),
        ])}
      />
      <OptionSheet
        {...sheets.props('legs')}
        title={`A flight for ${member.name}`}
        options={choices}
        onChoose={(legId) => setPeople(legId, memberIds, [])}
      />
    </>
  );
}
