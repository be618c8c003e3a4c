import { useNavigation } from '@react-navigation/native';
import { compact, difference } from 'es-toolkit';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { PeoplePickerSheet } from '@/components/sheets/PeoplePickerSheet';
import type { Leg } from '@/data/flights/records';
import { ridesGivenUp } from '@/data/flights/seating';
import { legName } from '@/data/flights/words';
import { memberKey } from '@/data/frame/keys';
import { countOf, countOfPeople } from '@/data/text/plural';
import { useQueue } from '@/hooks/useQueue';
import type { Sheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { useGoBack } from '../../shared/useGoBack';
import { useFlightEdits } from '../useFlightEdits';

export type LegSheet = 'menu' | 'people' | 'delete';

export function LegMenu({ leg, sheets }: { leg: Leg; sheets: Sheets<LegSheet> }): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, records } = useTrip();
  const [queue, goBack, { setPeople }] = [useQueue(), useGoBack(), useFlightEdits()];
  const { id: legId, travellerIds } = leg;
  const rides = ridesGivenUp(leg, records, travellerIds).length;

  function remove(): void {
    goBack();
    void queue({ name: 'leg.delete', input: { legId } });
  }

  return (
    <>
      <MenuSheet
        {...sheets.props('menu')}
        title={legName(leg)}
        actions={compact([
          travellerIds.length > 0 && {
            icon: ArrowRightLeft,
            label: 'Rebook people',
            onPress: () => navigate('Rebook', { tripId, legId }),
          },
          { icon: Trash, label: 'Delete', danger: true, onPress: () => sheets.open('delete') },
        ])}
      />
      <PeoplePickerSheet
        {...sheets.props('people')}
        title={`Who is on ${legName(leg)}?`}
        roster={records}
        value={travellerIds.map(memberKey)}
        onChange={(_audience, chosen) =>
          setPeople(legId, difference(chosen, travellerIds), difference(travellerIds, chosen))
        }
      />
      <ConfirmSheet
        {...sheets.props('delete')}
        title={`Delete ${legName(leg)}?`}
        consequence={
          travellerIds.length === 0
            ? 'Nobody is on it.'
            : `Takes ${countOfPeople(travellerIds.length)} off this flight${rides > 0 ? ` and ${countOf(rides, 'transfer')}` : ''}. They are not told.`
        }
        confirmLabel="Delete flight"
        onConfirm={remove}
      />
    </>
  );
}
