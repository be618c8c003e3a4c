import type { ReactElement } from 'react';

import { GroupLabel } from '@/components/ui/GroupLabel';
import { Words } from '@/components/ui/Words';
import type { Item } from '@/data/itinerary/records';

export function ItemNotes({ item }: { item: Item }): ReactElement | null {
  if (item.notes === '') return null;
  return (
    <>
      <GroupLabel label="Notes" />
      <Words selectable>{item.notes}</Words>
    </>
  );
}
