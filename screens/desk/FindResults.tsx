import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plane from 'lucide-react-native/icons/plane';
import Search from 'lucide-react-native/icons/search';
import Ticket from 'lucide-react-native/icons/ticket';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { ListRow } from '@/components/ui/ListRow';
import { LongList } from '@/components/ui/LongList';
import { Monogram } from '@/components/ui/Monogram';
import { NothingYet } from '@/components/ui/NothingYet';
import { findIn, type Found, type FoundGroup, type FoundKind } from '@/data/desk/find';
import { dotted } from '@/data/text/join';
import { useTrip } from '@/hooks/useTrip';
import { space } from '@/theme';

import { CallButton } from '../shared/CallButton';
import { IconTile } from './IconTile';
import { useFollow } from './useFollow';

type Row =
  | { type: 'heading' | 'showAll'; kind: FoundKind; resultCount: number }
  | { type: 'result'; kind: FoundKind; result: Found };

const icons: Record<Exclude<FoundKind, 'People'>, LucideIcon> = {
  Rooms: BedDouble,
  Flights: Plane,
  Seats: Ticket,
  Itinerary: CalendarDays,
};

/** Keeps one long group from pushing the following groups off screen. */
const COLLAPSED_RESULT_COUNT = 6;

function listRows({ kind, found }: FoundGroup, isExpanded: boolean): Row[] {
  const resultCount = found.length;
  const heading: Row = { type: 'heading', kind, resultCount };
  const results = found.map((result): Row => ({ type: 'result', kind, result }));
  if (isExpanded || resultCount <= COLLAPSED_RESULT_COUNT + 1) return [heading, ...results];
  const showAll: Row = { type: 'showAll', kind, resultCount };
  return [heading, ...results.slice(0, COLLAPSED_RESULT_COUNT), showAll];
}

/** Memoized, so that a keystroke does not render the list again with the previous `query`. */
export const FindResults = memo(function FindResults({ query }: { query: string }): ReactElement {
  const { records } = useTrip();
  const follow = useFollow();
  const [expandedKinds, setExpandedKinds] = useState<FoundKind[]>([]);
  const groups = useMemo(() => findIn(records, query), [records, query]);
  const rows = groups.flatMap((group) =>
    listRows(group, group === groups.at(-1) || expandedKinds.includes(group.kind)),
  );

  function renderRow(row: Row): ReactElement {
    const { kind } = row;
    switch (row.type) {
      case 'heading':
        return (
          <View style={styles.heading}>
            <GroupLabel label={kind} note={String(row.resultCount)} />
          </View>
        );
      case 'showAll':
        return (
          <ActionButton
            variant="quiet"
            compact
            label={`Show all ${row.resultCount}`}
            onPress={() => setExpandedKinds([...expandedKinds, kind])}
          />
        );
      case 'result': {
        const { title, detail, member, to } = row.result;
        return (
          <ListRow
            leading={
              kind === 'People' ? <Monogram name={title} /> : <IconTile icon={icons[kind]} />
            }
            title={title}
            detail={detail}
            trailing={member && <CallButton member={member} />}
            onPress={() => follow(to)}
          />
        );
      }
    }
  }

  return (
    <LongList
      rows={rows}
      keyOf={(row) => dotted(row.kind, row.type === 'result' ? row.result.id : row.type)}
      typeOf={({ type }) => type}
      renderRow={renderRow}
      empty={
        <NothingYet
          icon={Search}
          title="Nothing matches"
          detail="Try part of a name, a diet, a room or flight number, or an item."
        />
      }
    />
  );
});

const styles = StyleSheet.create({ heading: { paddingTop: space.sm } });
