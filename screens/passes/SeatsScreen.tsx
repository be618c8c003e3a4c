import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/fields/SearchField';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import type { Item } from '@/data/itinerary/records';
import { seatId } from '@/data/passes/passes';
import { seatFilters, type SeatLine, seatLines } from '@/data/passes/seatList';
import { tiersOf } from '@/data/passes/tiers';
import { describeAllotment, formatGate } from '@/data/passes/words';
import { dotted } from '@/data/text/join';
import { searchBy } from '@/data/text/search';
import { useTrip } from '@/hooks/useTrip';
import type { Routes, ScreenProps } from '@/navigation/routes';
import { space } from '@/theme';

import { PlainPage } from '../shared/PlainPage';
import { seatRoute } from './seatRoute';
import { SeatRow } from './SeatRow';
import { SeatsGone } from './SeatsGone';
import { useHandOver } from './useHandOver';

export function SeatsScreen({ route }: ScreenProps<'Seats'>): ReactElement {
  const fixture = useTrip().records.item[route.params.fixtureId];
  return fixture ? <SeatsPage {...route.params} fixture={fixture} /> : <SeatsGone />;
}

function SeatsPage({
  fixture,
  tier,
  filter = 'all',
  ...here
}: Routes['Seats'] & { fixture: Item }): ReactElement {
  const { navigate } = useNavigation();
  const { records, canEdit } = useTrip();
  const handOver = useHandOver();
  const [query, setQuery] = useState('');
  const [filterId, setFilterId] = useState(filter);

  const { tiers, lines } = useMemo(() => {
    const shown = tiersOf(records, fixture.id).filter(
      ({ packageId }) => tier === undefined || tier === (packageId ?? ''),
    );
    return {
      tiers: shown,
      lines: seatLines(
        records,
        fixture,
        shown.flatMap(({ allotments }) => allotments),
      ),
    };
  }, [records, fixture, tier]);
  const filters = seatFilters.map((each) => ({ ...each, lines: lines.filter(each.holds) }));
  const rows = searchBy(
    filters.find(({ id }) => id === filterId)?.lines ?? lines,
    query,
    ({ searchText }) => searchText,
  );

  const renderRow = (
    { seat, held, pass, holder, doubt }: SeatLine,
    index: number,
  ): ReactElement => (
    <>
      {rows[index - 1]?.held !== held && (
        <View style={styles.heading}>
          <Callout
            title={describeAllotment(held)}
            detail={dotted(held.admission === 'seats' && held.area, formatGate(held.gate))}
            action={
              canEdit
                ? {
                    label: 'Edit',
                    onPress: () => navigate('SeatsEditor', { ...here, allotmentId: held.id }),
                  }
                : undefined
            }
          />
        </View>
      )}
      <SeatRow
        seat={{ ...held, ...seat }}
        title={holder ?? 'Free'}
        tone={pass ? 'text' : 'quiet'}
        alert={doubt}
        detail={pass?.isHandedOver ? 'Handed over' : held.references[seat.number]}
        trailing={
          pass &&
          canEdit && (
            <ActionButton
              variant={pass.isHandedOver ? 'quiet' : 'outline'}
              compact
              label={pass.isHandedOver ? 'Undo' : 'Hand over'}
              spokenLabel={`${pass.isHandedOver ? 'Undo handing' : 'Hand'} over to ${holder}`}
              onPress={() => handOver(pass, !pass.isHandedOver)}
            />
          )
        }
        onPress={() => navigate('Seat', seatRoute(here.tripId, seat))}
      />
    </>
  );

  return (
    <PlainPage
      eyebrow={fixture.title}
      title={(tier !== undefined && tiers[0]?.name) || 'All seats'}

      scroll={false}
      pinned={
        <SearchField placeholder="Name, seat or reference" value={query} onChange={setQuery} />
      }
      footer={
        canEdit && (
          <ActionButton
            variant="outline"
            icon={Plus}
            label="Add seats"
            onPress={() => navigate('SeatsEditor', { ...here, tier })}
          />
        )
      }
    >
      <LongList
        rows={rows}
        keyOf={({ seat }) => seatId(seat)}
        renderRow={renderRow}
        header={
          <ChipRow label="Show">
            {filters
              .filter((each) => each.lines.length > 0 || each.id === filterId)
              .map((each) => (
                <Chip
                  key={each.id}
                  label={`${each.label} ${each.lines.length}`}
                  selected={each.id === filterId}
                  onPress={() => setFilterId(each.id)}
                />
              ))}
          </ChipRow>
        }
        empty={
          <NothingYet
            icon={Ticket}
            title="No seats match"
            detail="Try another name, or show them all."
          />
        }
      />
    </PlainPage>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: space.xs } });
