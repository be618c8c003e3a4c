import { useNavigation } from '@react-navigation/native';
import { omit, union } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';

import { type RoomList, roomListOf, roomLists } from '@/data/rooms/beds';
import { deskOrder, sortNumbers } from '@/data/rooms/numbers';
import type { Room } from '@/data/rooms/records';
import { countOf } from '@/data/text/plural';
import { useQueue } from '@/hooks/useQueue';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';

type Numbering = {
  rows: RoomList[];
  numberOf: (room: Room) => string;
  faults: Record<string, string>;
  type: (room: Room, text: string) => void;
  save: () => void;
};

/** Numbers are saved as each is finished, so a queue at the desk can be left at any point. */
export function useNumbering(hotelId: string): Numbering {
  const navigation = useNavigation();
  const { records } = useTrip();
  const [queue, toast] = [useQueue(), useToast()];
  const [typed, setTyped] = useState<Record<string, string>>({});
  const lists = roomLists(records, hotelId);
  // Fixed on opening, or each room would jump to its new number's place under the thumb.
  const [order] = useState(() => deskOrder(lists).map(({ room }) => room.id));
  const rows = union(
    order,
    lists.map(({ room }) => room.id),
  ).flatMap((id) => roomListOf(records, id) ?? []);
  const { edits, faults } = sortNumbers(
    lists.map(({ room }) => room),
    typed,
  );

  async function save(): Promise<void> {
    if (edits.length === 0 || !(await queue({ name: 'room.edit', input: { edits } }))) return;
    setTyped((now) =>
      omit(
        now,
        edits.map(({ id }) => id).filter((id) => now[id] === typed[id]),
      ),
    );
  }

  const leave = useEffectEvent(() => {
    void save();
    const unsaved = Object.keys(faults).length;
    if (unsaved > 0) toast({ message: `Left out ${countOf(unsaved, 'repeated number')}` });
  });
  useEffect(() => navigation.addListener('beforeRemove', () => leave()), [navigation]);

  return {
    rows,
    faults,
    save,
    numberOf: ({ id, number }) => typed[id] ?? number,
    type: ({ id }, text) => setTyped((now) => ({ ...now, [id]: text })),
  };
}
