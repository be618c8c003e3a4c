import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { legsInOrder, withNoFlight } from '@/data/flights/journeys';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { space } from '@/theme';

import { useFreshStatus } from '../useFreshStatus';
import { Board } from './Board';
import { LegList } from './LegList';
import { NoFlightList } from './NoFlightList';

type Home = ScreenProps<'TripHome'>;

export function EveryonesFlights(): ReactElement {
  const navigation = useNavigation<Home['navigation']>();
  const { flights: asked = 'legs' } = useRoute<Home['route']>().params;
  const { records } = useTrip();
  const legs = legsInOrder(records);
  const freshness = useFreshStatus(legs);
  const view = legs.length === 0 ? 'legs' : asked;

  const views = [
    ['legs', 'All legs'],
    ['arrival', 'Arrivals'],
    ['departure', 'Departures'],
    ['none', `No flight ${withNoFlight(records).length}`],
  ] as const;
  const chips = legs.length > 0 && (
    <ChipRow label="Show">
      {views.map(([flights, label]) => (
        <Chip
          key={flights}
          label={label}
          selected={flights === view}
          onPress={() => navigation.setParams({ flights })}
        />
      ))}
    </ChipRow>
  );

  function list(): ReactElement {
    if (view === 'arrival' || view === 'departure')
      return <Board key={view} side={view} freshness={freshness} />;
    return view === 'none' ? <NoFlightList /> : <LegList freshness={freshness} />;
  }

  return (
    <>
      {chips && <View style={styles.chips}>{chips}</View>}
      {list()}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.xs },
});
