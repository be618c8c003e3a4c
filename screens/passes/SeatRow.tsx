import { inRange } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { TimeTile } from '@/components/ui/TimeTile';
import type { Pass } from '@/data/passes/records';

type Props = Omit<ListRowProps, 'leading'> & { seat: Pick<Pass, 'admission' | 'row' | 'number'> };

/** A row led by a tile with the seat's number. */
export function SeatRow({ seat: { admission, row, number }, ...words }: Props): ReactElement {
  const below =
    admission === 'seats' ? (inRange(row.length, 1, 3) ? `Row ${row}` : 'Seat') : 'Place';
  return <ListRow leading={<TimeTile top={String(number)} bottom={below} />} {...words} />;
}
