import { range } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { type RoomType, roomTypes } from '@/data/rooms/records';
import { MAX_BEDS, usualCapacity } from '@/data/rooms/schema';
import { roomTypeName } from '@/data/rooms/words';
import type { FieldProps } from '@/hooks/useFields';

export const roomTypeChoices = roomTypes.map((value) => ({ value, label: roomTypeName(value) }));

const capacities = range(1, MAX_BEDS + 1).map((beds) => ({
  value: String(beds),
  label: String(beds),
}));

type Props = { type: FieldProps<RoomType>; capacity: FieldProps<number>; hint?: string };

export function RoomShapeFields({ type, capacity, hint }: Props): ReactElement {
  function chooseType(chosen: RoomType): void {
    type.onChange(chosen);
    capacity.onChange(usualCapacity[chosen]);
  }

  return (
    <>
      <ChoiceChips
        {...type}
        label="Type"
        hint={hint}
        options={roomTypeChoices}
        onChange={chooseType}
      />
      <ChoiceChips
        label="Sleeps"
        options={capacities}
        error={capacity.error}
        value={String(capacity.value)}
        onChange={(beds) => capacity.onChange(Number(beds))}
      />
    </>
  );
}
