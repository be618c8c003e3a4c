import type { ReactElement } from 'react';

import { DeadEnd } from '../shared/DeadEnd';

export function ItemGone(): ReactElement {
  return (
    <DeadEnd
      title="No longer on your itinerary"
      detail="An organiser has deleted this item, or changed who it is for."
    />
  );
}
