import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plane from 'lucide-react-native/icons/plane';
import Search from 'lucide-react-native/icons/search';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/fields/SearchField';
import { ActionButton } from '@/components/ui/ActionButton';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { HeaderBand } from '@/components/ui/HeaderBand';
import { ListRow } from '@/components/ui/ListRow';
import { LongList } from '@/components/ui/LongList';
import { Monogram } from '@/components/ui/Monogram';
import { NothingYet } from '@/components/ui/NothingYet';
import { Page } from '@/components/ui/Page';
import { findIn, type Found, type FoundGroup, type FoundKind } from '@/data/desk/find';
import { dotted } from '@/data/text/join';
import { useTrip } from '@/hooks/useTrip';
import { space } from '@/theme';

import { CallButton } from '../shared/CallButton';
import { useGoBack } from '../shared/useGoBack';
import { IconTile } from './IconTile';
import { useFollow } from './useFollow';

type Row = { group: FoundGroup; found?: Found; isRest?: true };

const icons: Record<Exclude<FoundKind, 'People'>, LucideIcon> = {
  Rooms: BedDouble,
  Flights: Plane,
  Seats: Ticket,
  Itinerary: CalendarDays,
};

/** So that one long group hides no other. */
const FIRST_FEW = 6;

export function FindScreen(): ReactElement {
  const { records } = useTrip();
  const [follow, goBack] = [useFollow(), useGoBack()];
  const [typed, setTyped] = useState('');
  const [openKinds, setOpenKinds] = useState<FoundKind[]>([]);
  const query = useDeferredValue(typed);
  const groups = useMemo(() => findIn(records, query), [records, query]);

  const rows = groups.flatMap((group): Row[] => {
    const isWhole =
      group === groups.at(-1) ||
      openKinds.includes(group.kind) ||
      group.found.length <= FIRST_FEW + 1;
    const shown = (isWhole ? group.found : group.found.slice(0, FIRST_FEW)).map((found) => ({
      group,
      found,
    }));
    return isWhole ? [{ group }, ...shown] : [{ group }, ...shown, { group, isRest: true }];
  });

  function renderRow({ group: { kind, found: all }, found, isRest }: Row): ReactElement {
    if (isRest) {
      return (
        <ActionButton
          variant="quiet"
          compact
          label={`Show all ${all.length}`}
          onPress={() => setOpenKinds([...openKinds, kind])}
        />
      );
    }
    if (!found)
      return (
        <View style={styles.heading}>
          <GroupLabel label={kind} note={String(all.length)} />
        </View>
      );
    return (
      <ListRow
        leading={
          kind === 'People' ? <Monogram name={found.title} /> : <IconTile icon={icons[kind]} />
        }
        title={found.title}
        detail={found.detail}
        trailing={found.member && <CallButton member={found.member} />}
        onPress={() => follow(found.to)}
      />
    );
  }

  return (
    <Page
      scroll={false}
      header={<HeaderBand form="compact" title="Find" onBack={goBack} />}
      pinned={
        <SearchField
          label="Name, company, room, flight or seat"
          autoFocus
          value={typed}
          onChange={setTyped}
        />
      }
    >
      <LongList
        rows={rows}
        keyOf={({ group, found, isRest }) => dotted(group.kind, found?.id, isRest && 'rest')}
        typeOf={({ found, isRest }) => (found ? 'found' : isRest ? 'rest' : 'heading')}
        renderRow={renderRow}
        empty={
          <NothingYet
            icon={Search}
            title="Nothing matches"
            detail="Try part of a name, a diet, a room or flight number, or an item."
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.sm } });
