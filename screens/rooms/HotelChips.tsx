import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { Hotel } from '@/data/rooms/records';

type Props = { hotels: Hotel[]; chosenId: string | undefined; onChoose: (hotel: Hotel) => void };

export function HotelChips({ hotels, chosenId, onChoose }: Props): ReactNode {
  return (
    hotels.length > 1 && (
      <ChipRow label="Hotels">
        {hotels.map((hotel) => (
          <Chip
            key={hotel.id}
            label={hotel.name}
            selected={hotel.id === chosenId}
            onPress={() => onChoose(hotel)}
          />
        ))}
      </ChipRow>
    )
  );
}
