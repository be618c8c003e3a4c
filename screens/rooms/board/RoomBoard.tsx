import { useNavigation } from '@react-navigation/native';
import { isEqual, sumBy } from 'es-toolkit';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';

import { ListSearchField } from '@/components/fields/ListSearchField';
import { MAX_ROWS_WITHOUT_SEARCH } from '@/components/fields/SearchField';
import { Callout } from '@/components/ui/Callout';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { TallyRow } from '@/components/ui/TallyRow';
import { TallyTile } from '@/components/ui/TallyTile';
import { describeGroups } from '@/data/groups/groups';
import type { Member } from '@/data/people/records';
import { freeBeds, nightsNeeded, type RoomList, roomLists } from '@/data/rooms/beds';
import { hotelNights } from '@/data/rooms/nights';
import { waitingFor } from '@/data/rooms/unhoused';
import { describeNights, describeWish } from '@/data/rooms/words';
import { countOf } from '@/data/text/plural';
import { searchBy } from '@/data/text/search';
import { useTrip } from '@/hooks/useTrip';

import { PersonToPlace } from '../../shared/PersonToPlace';
import { PutInRoomSheet } from '../PutInRoomSheet';
import { RoomRow, roomSearchText } from '../RoomRow';

type Row = RoomList | Member;

export function RoomBoard({
  hotelId,
  children,
}: {
  hotelId: string;
  children: ReactNode;
}): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, records, canEdit } = useTrip();
  const [shown, setShown] = useState<'all' | 'free' | 'waiting'>('all');
  const [query, setQuery] = useState('');
  const [movingIds, setMovingIds] = useState<string[]>([]);

  const [all, waiting] = [roomLists(records, hotelId), waitingFor(records, hotelId)];
  const rows: Row[] = { all, free: all.filter(freeBeds), waiting }[shown];
  const beds = sumBy(all, freeBeds);
  const unnumbered = all.filter(({ room }) => !room.number).length;

  function renderRow(row: Row): ReactElement {
    if (!('room' in row)) {
      return (
        <PersonToPlace
          member={row}
          detail={describeWish(records, row.id) || describeGroups(records, row.id)}
          verb="Give room"
          onPlace={() => setMovingIds([row.id])}
        />
      );
    }
    const nights = nightsNeeded(records, row);
    const ownNights =
      nights && !isEqual(nights, hotelNights(records, hotelId))
        ? describeNights(nights)
        : undefined;
    return (
      <RoomRow
        list={row}
        detail={ownNights}
        onPress={() => navigate('Room', { tripId, roomId: row.room.id })}
      />
    );
  }

  return (
    <>
      <LongList
        rows={searchBy(rows, query, (row) => ('room' in row ? roomSearchText(row) : row.name))}
        keyOf={(row) => ('room' in row ? row.room.id : row.id)}
        typeOf={(row) => ('room' in row ? 'room' : 'person')}
        renderRow={renderRow}
        empty={<NothingYet {...whenEmpty[query ? 'search' : shown]} />}
        header={
          <>
            {children}
            <TallyRow>
              <TallyTile value={all.length} label={all.length === 1 ? 'Room' : 'Rooms'} />
              <TallyTile value={beds} label={beds === 1 ? 'Free bed' : 'Free beds'} />
              <TallyTile value={waiting.length} label="No room" alarm={waiting.length > 0} />
            </TallyRow>
            {canEdit && unnumbered > 0 && (
              <Callout
                icon={KeyRound}
                title={`${countOf(unnumbered, 'room')} with no number`}
                detail="At the desk, type them down one list."
                onPress={() => navigate('RoomNumbers', { tripId, hotelId })}
              />
            )}
            <SegmentBar segments={segments} value={shown} onChange={setShown} />
            {(rows.length > MAX_ROWS_WITHOUT_SEARCH || query !== '') && (
              <ListSearchField
                label="Search rooms"
                placeholder="Name, number or type"
                value={query}
                onChange={setQuery}
              />
            )}
          </>
        }
      />
      <PutInRoomSheet
        visible={movingIds.length > 0}
        hotelId={hotelId}
        memberIds={movingIds}
        onClose={() => setMovingIds([])}
      />
    </>
  );
}

const segments = [
  { value: 'all', label: 'All rooms' },
  { value: 'free', label: 'Free beds' },
  { value: 'waiting', label: 'No room' },
] as const;

const whenEmpty = {
  all: {
    icon: BedDouble,
    title: 'No rooms yet',
    detail: 'Add them in one go, such as 20 twins or 401-420.',
  },
  free: { icon: BedDouble, title: 'No free beds', detail: 'Add rooms to make space.' },
  waiting: {
    icon: CircleCheck,
    title: 'Everyone has a room',
    detail: 'Anyone who joins later is listed here.',
  },
  search: {
    icon: SearchX,
    title: 'Nothing matches',
    detail: 'Check the spelling, or try fewer letters.',
  },
};
