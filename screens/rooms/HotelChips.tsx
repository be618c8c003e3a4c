import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { Hotel } from '@/data/rooms/records';
import { opening } from '@/data/text/opening';

type Props = { hotels: Hotel[]; chosenId: string | undefined; onChoose: (hotel: Hotel) => void };

/** Or one long name would hide that there is a second hotel. */
const LONGEST_CHIP = 28;

export function HotelChips({ hotels, chosenId, onChoose }: Props): ReactNode {
  return (
    hotels.length > 1 && (
      <ChipRow label="Hotels">
        {hotels.map((hotel) => (
          <Chip
            key={hotel.id}
            label={opening(hotel.name, LONGEST_CHIP)}
            selected={hotel.id === chosenId}
            onPress={() => onChoose(hotel)}
          />
        ))}
      </ChipRow>
    )
  );
}
