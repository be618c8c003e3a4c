import type { ReactElement } from 'react';

import { DeadEnd } from '../shared/DeadEnd';

export function PackageGone(): ReactElement {
  return (
    <DeadEnd
      title="This package has gone"
      detail="An organiser has deleted it, or it is no longer yours."
    />
  );
}
