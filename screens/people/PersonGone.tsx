import type { ReactElement } from 'react';

import { DeadEnd } from '../shared/DeadEnd';

export function PersonGone(): ReactElement {
  return (
    <DeadEnd
      title="No longer on this trip"
      detail="This person has left, or an organiser has removed them."
    />
  );
}
