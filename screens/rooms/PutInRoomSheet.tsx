import { useNavigation } from '@react-navigation/native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import { type ReactElement, useState } from 'react';

import { SearchableList } from '@/components/sheets/SearchableList';
import { Sheet } from '@/components/sheets/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { NothingYet } from '@/components/ui/NothingYet';
import { SideBySide } from '@/components/ui/SideBySide';
import { formatNameOrCount } from '@/data/people/memberNames';
import { filterParticipantIds } from '@/data/people/participants';
import { freeBeds, roomListOf, roomLists } from '@/data/rooms/beds';
import { likeliestHotel, type RoomChoice, roomChoices } from '@/data/rooms/choices';
import { type BedMove, movesInto, swapInto } from '@/data/rooms/moves';
import { bedsOnNightsOf, hotelsOf } from '@/data/rooms/nights';
import { describeWish, roomName, roomNameOf } from '@/data/rooms/words';
import { useTrip } from '@/hooks/useTrip';

import type { PlacingSheetProps } from '../groups/PutInGroupSheet';
import { NotComing } from '../shared/NotComing';
import { SwapList } from '../shared/SwapList';
import { HotelChips } from './HotelChips';
import { RoomRow, roomSearchText } from './RoomRow';
import { useBedMoves } from './useBedMoves';

const standings = {
  theirs: 'Their room now',
  wished: 'As they asked',
  fits: undefined,
  full: 'Tap to swap',
};

/** One tap puts people in a room. More than a room holds are handed to Fill rooms. */
export function PutInRoomSheet({
  visible,
  memberIds,
  hotelId: askedId,
  onClose,
  onDone,
}: PlacingSheetProps & { hotelId?: string }): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, records } = useTrip();
  const move = useBedMoves();
  const [chosen, setChosen] = useState<{ hotelId?: string; fullId?: string }>({});
  const ids = filterParticipantIds(records, memberIds);
  const who = formatNameOrCount(records, ids);
  const hotelId = chosen.hotelId ?? askedId ?? likeliestHotel(records, ids) ?? '';
  const choices = visible ? roomChoices(records, hotelId, ids) : [];
  const full = roomListOf(records, chosen.fullId ?? '');
  const beds = ids.flatMap((id) => bedsOnNightsOf(records, id, hotelId));

  const canFill = ids.length - beds.length > 1 && roomLists(records, hotelId).some(freeBeds);

  function close(): void {
    setChosen({});
    onClose();
  }

  async function finish(moves: BedMove[], message: string): Promise<void> {
    close();
    if (await move(moves, message)) onDone?.();
  }

  function choose({ room, standing }: RoomChoice): void {
    if (standing === 'theirs') close();
    else if (standing === 'full') setChosen({ hotelId, fullId: room.id });
    else void finish(movesInto(records, room, ids), `Put ${who} in ${roomName(room)}`);
  }

  function openBoard(): void {
    close();
    navigate('Rooms', { tripId, hotel: records.hotel[hotelId]?.name });
  }

  function fill(): void {
    close();
    onDone?.();
    navigate('FillRooms', { tripId, hotelId, people: ids.join() });
  }

  const takeOut = (): Promise<void> =>
    finish(
      beds.map(({ memberId, roomId }) => ({ memberId, from: roomId, to: null })),
      `No room for ${who} now`,
    );

  return (
    <Sheet
      visible={visible}
      eyebrow={who}
      title="Choose a room"
      detail={ids.length === 1 ? describeWish(records, ids[0] ?? '') : undefined}
      scroll={false}
      onClose={close}
      footer={
        !full && (
          <SideBySide>
            {beds.length > 0 && (
              <ActionButton variant="outline" label="Take out of room" onPress={takeOut} />
            )}
            {canFill && <ActionButton label="Fill rooms for them" onPress={fill} />}
          </SideBySide>
        )
      }
    >
      {full ? (
        <SwapList
          full={roomName(full.room)}
          people={full.people}
          detailOf={() =>
            beds[0] ? `Goes to ${roomNameOf(records, beds[0].roomId)}` : 'Is left with no room'
          }
          onChoose={({ id, name }) =>
            finish(swapInto(records, full.room, ids[0] ?? '', id), `Swapped ${who} and ${name}`)
          }
          onBack={() => setChosen({ hotelId })}
        />
      ) : (
        <SearchableList<RoomChoice>
          entries={choices}
          keyOf={({ room }) => room.id}
          textOf={roomSearchText}
          renderSummary={() => (
            <>
              <HotelChips
                hotels={hotelsOf(records)}
                chosenId={hotelId}
                onChoose={({ id }) => setChosen({ hotelId: id })}
              />
              <NotComing count={memberIds.length - ids.length} />
              {choices.length === 0 && ids.length > 0 && (
                <NothingYet
                  icon={BedDouble}
                  title={
                    roomLists(records, hotelId).length === 0
                      ? 'No rooms yet'
                      : `No one room has ${ids.length} free beds`
                  }
                  detail={
                    canFill
                      ? 'Fill rooms shares them out, and you check it before saving.'
                      : 'Hotels and rooms are added on the room board.'
                  }
                  action={canFill ? undefined : { label: 'Open the board', onPress: openBoard }}
                />
              )}
            </>
          )}
          renderRow={(choice) => (
            <RoomRow
              list={choice}
              detail={standings[choice.standing]}
              onPress={() => choose(choice)}
            />
          )}
        />
      )}
    </Sheet>
  );
}
