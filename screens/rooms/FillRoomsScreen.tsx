import { partition, xor } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useMemo, useState } from 'react';

import { ToggleRow } from '@/components/fields/ToggleRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { CheckRow } from '@/components/ui/CheckRow';
import { ListHeading } from '@/components/ui/ListHeading';
import { ListRow } from '@/components/ui/ListRow';
import { LongList } from '@/components/ui/LongList';
import { Monogram } from '@/components/ui/Monogram';
import { NothingYet } from '@/components/ui/NothingYet';
import { TallyRow } from '@/components/ui/TallyRow';
import { TallyTile } from '@/components/ui/TallyTile';
import { getMemberNames } from '@/data/people/memberNames';
import { doubtsAbout, type Filling, movesFor, proposeFill } from '@/data/rooms/fill';
import { describeAskers, hotelName } from '@/data/rooms/words';
import { dotted, listed } from '@/data/text/join';
import { countOfPeople } from '@/data/text/plural';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { PlainPage } from '../shared/PlainPage';
import { useGoBack } from '../shared/useGoBack';
import { RoomTile } from './RoomTile';
import { useBedMoves } from './useBedMoves';

type Row = Filling | string[] | { heading: string; note?: string };

export function FillRoomsScreen({ route }: ScreenProps<'FillRooms'>): ReactElement {
  const { hotelId, people } = route.params;
  const { records } = useTrip();
  const [goBack, move] = [useGoBack(), useBedMoves()];
  const [pairsStrangers, setPairsStrangers] = useState(false);
  const [skippedIds, setSkippedIds] = useState<string[]>([]);

  const { fillings, leftOut } = useMemo(
    () => proposeFill(records, { hotelId, pairsStrangers, only: people?.split(',') }),
    [records, hotelId, pairsStrangers, people],
  );
  const [skipped, agreed] = partition(fillings, ({ room }) => skippedIds.includes(room.id));
  const [doubtful, sound] = partition(
    fillings,
    (filling) => doubtsAbout(records, filling).length > 0,
  );
  const moves = movesFor(agreed);
  const unplaced = leftOut.flat().length + movesFor(skipped).length;
  const formatNames = (ids: string[]): string => listed(getMemberNames(records, ids));
  const section = (heading: string, rows: Row[], note?: string): Row[] =>
    rows.length > 0 ? [{ heading, note }, ...rows] : [];

  function save(): void {
    goBack();
    void move(moves, `Gave ${countOfPeople(moves.length)} a room`);
  }

  function renderRow(row: Row): ReactElement {
    if ('heading' in row) return <ListHeading label={row.heading} note={row.note} />;
    if (Array.isArray(row)) {
      return (
        <ListRow
          leading={<Monogram name={formatNames(row.slice(0, 1))} />}
          title={formatNames(row)}
          alert={row.length > 1 ? `No empty room suits all ${row.length}` : 'No empty room left'}
        />
      );
    }
    const { room, newcomers, sleepers, hasStrangers } = row;
    const isAlone = newcomers.length + sleepers.length === 1;
    return (
      <CheckRow
        leading={<RoomTile room={room} />}
        title={formatNames(newcomers)}
        alert={dotted(...doubtsAbout(records, row))}
        detail={
          dotted(
            sleepers.length > 0 && `Joins ${formatNames(sleepers)}`,
            isAlone && 'On their own',
            hasStrangers && 'Did not ask to share',
          ) || describeAskers(records, newcomers)
        }
        checked={!skippedIds.includes(room.id)}
        onChange={() => setSkippedIds(xor(skippedIds, [room.id]))}
      />
    );
  }

  return (
    <PlainPage
      eyebrow={dotted('Fill rooms', hotelName(records, hotelId))}
      title="Check the rooms"
      detail="Nobody who has a room is moved."
      scroll={false}
      footer={
        <ActionButton
          label={
            moves.length > 0 ? `Give ${countOfPeople(moves.length)} a room` : 'Nothing to save'
          }
          disabled={moves.length === 0}
          onPress={save}
        />
      }
    >
      <LongList
        rows={[
          ...section('To look at', doubtful),
          ...section('Proposed', sound, 'Untick to skip'),
          ...section('Left without', leftOut),
        ]}
        keyOf={(row) => ('heading' in row ? row.heading : 'room' in row ? row.room.id : row.join())}
        typeOf={(row) => ('heading' in row ? 'heading' : 'room' in row ? 'room' : 'people')}
        renderRow={renderRow}
        empty={
          <NothingYet
            icon={CircleCheck}
            title="Everyone has a room"
            detail="There is nobody left to place."
          />
        }
        header={
          <>
            <TallyRow>
              <TallyTile value={moves.length} label="Placed" />
              <TallyTile value={agreed.length} label={agreed.length === 1 ? 'Room' : 'Rooms'} />
              <TallyTile value={unplaced} label="Left out" alarm={unplaced > 0} />
            </TallyRow>
            <ToggleRow
              label="Pair up strangers"
              detail="Only those with no wish of their own, and never in one bed."
              value={pairsStrangers}
              onChange={setPairsStrangers}
            />
          </>
        }
      />
    </PlainPage>
  );
}
