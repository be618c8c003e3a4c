import type { ReactElement } from 'react';

import { DeadEnd } from '../shared/DeadEnd';

export function SeatsGone(): ReactElement {
  return (
    <DeadEnd
      title="These seats have gone"
      detail="An organiser has deleted them, or their fixture."
    />
  );
}
