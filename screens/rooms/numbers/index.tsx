import type { FlashListRef } from '@shopify/flash-list';
import BedDouble from 'lucide-react-native/icons/bed-double';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';

import { TypingBox } from '@/components/fields/TypingBox';
import { ActionButton } from '@/components/ui/ActionButton';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { KeyboardClear } from '@/components/ui/KeyboardClear';
import { ListRow } from '@/components/ui/ListRow';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { ProgressLine } from '@/components/ui/ProgressLine';
import type { RoomList } from '@/data/rooms/beds';
import { MAX_NUMBER_LENGTH } from '@/data/rooms/schema';
import { hotelName, roomName, roomTypeName } from '@/data/rooms/words';
import { listed } from '@/data/text/join';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { space } from '@/theme';

import { PlainPage } from '../../shared/PlainPage';
import { useGoBack } from '../../shared/useGoBack';
import { useNumbering } from './useNumbering';

export function RoomNumbersScreen({ route }: ScreenProps<'RoomNumbers'>): ReactElement {
  const { hotelId } = route.params;
  const { records } = useTrip();
  const { rows, faults, numberOf, type, save } = useNumbering(hotelId);
  const [typingId, setTypingId] = useState<string>();
  const list = useRef<FlashListRef<RoomList>>(null);
  const boxes = useRef<Record<string, TextInput | null>>({});
  const numbered = rows.filter(({ room }) => room.number).length;

  function goOnFrom(index: number): void {
    const next = rows[index + 1];
    if (!next) return Keyboard.dismiss();
    boxes.current[next.room.id]?.focus();
    void list.current?.scrollToIndex({ index: index + 1, viewPosition: 0.4 });
  }

  function renderRow({ room, people }: RoomList, index: number): ReactElement {
    const title = listed(people.map(({ name }) => name)) || 'Empty';
    const shape = roomName({ ...room, number: '' });
    // On the way to 412 lies 41, which may well be taken.
    const fault = typingId === room.id ? undefined : faults[room.id];
    return (
      <ListRow
        title={title}
        tone={people.length === 0 ? 'quiet' : 'text'}
        alert={fault}
        detail={people.length > 0 ? roomTypeName(room.type) : shape}
        trailing={
          <View style={styles.box}>
            <TypingBox
              key={room.id}
              ref={(box) => void (boxes.current[room.id] = box)}
              label={`Number for ${people.length > 0 ? title : shape}`}
              placeholder="Number"
              value={numberOf(room)}
              invalid={fault !== undefined}
              maxLength={MAX_NUMBER_LENGTH}
              keyboardType="numbers-and-punctuation"
              enterKeyHint="next"
              submitBehavior="submit"
              blurOnSubmit={false}
              autoCapitalize="characters"
              autoCorrect={false}
              // No selectTextOnFocus: it can act after a quick first digit, which the next then erases.
              onChange={(text) => type(room, text)}
              onSubmitEditing={() => goOnFrom(index)}
              onFocus={() => setTypingId(room.id)}
              onBlur={() => {
                setTypingId((id) => (id === room.id ? undefined : id));
                save();
              }}
            />
          </View>
        }
      />
    );
  }

  return (
    <KeyboardClear>
      <PlainPage
        eyebrow={`${numbered} of ${rows.length} saved`}
        title="Room numbers"
        scroll={false}
        footer={<ActionButton label="Done" onPress={useGoBack()} />}
      >
        <LongList
          ref={list}
          rows={rows}
          keyOf={({ room }) => room.id}
          renderRow={renderRow}
          header={
            <>
              <ProgressLine label="Rooms with a number" value={numbered} total={rows.length} />
              <GroupLabel label={hotelName(records, hotelId)} />
            </>
          }
          empty={
            <NothingYet
              icon={BedDouble}
              title="No rooms to number"
              detail="Add rooms on the board first."
            />
          }
        />
      </PlainPage>
    </KeyboardClear>
  );
}

const styles = StyleSheet.create({ box: { width: 104, paddingVertical: space.sm } });
