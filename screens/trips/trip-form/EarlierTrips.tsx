import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';

import { OptionSheet } from '@/components/sheets/OptionSheet';
import { Callout } from '@/components/ui/Callout';
import { roleNames } from '@/data/people/members';
import { useNow } from '@/hooks/useNow';
import { useSheets } from '@/hooks/useSheets';

import { useTripList } from '../trip-list/useTripList';

/** Offers a copy of any trip that the user has run. */
export function EarlierTrips(): ReactElement | null {
  const { navigate } = useNavigation();
  const sheets = useSheets<'trips'>();
  const { now, coming, past } = useTripList(useNow());
  const options = [...now, ...past, ...coming]
    .filter(({ role }) => role !== roleNames.traveller)
    .map(({ tripId, trip, dates }) => ({ value: tripId, label: trip.name, detail: dates }));
  if (options.length === 0) return null;

  return (
    <>
      <Callout icon={Copy} title="Copy an earlier trip" onPress={() => sheets.open('trips')} />
      <OptionSheet
        {...sheets.props('trips')}
        title="Which trip?"
        options={options}
        onChoose={(tripId) => navigate('CopyTrip', { tripId })}
      />
    </>
  );
}
