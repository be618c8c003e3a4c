import type { ReactElement } from 'react';

import { DeadEnd } from '../shared/DeadEnd';

export function LegGone(): ReactElement {
  return (
    <DeadEnd
      title="No longer one of your flights"
      detail="An organiser has deleted this flight, or changed who is on it."
    />
  );
}
