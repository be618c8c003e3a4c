import type { ReactElement } from 'react';

import { DeadEnd } from '../shared/DeadEnd';

export const NotCorporate = (): ReactElement => (
  <DeadEnd
    title="This is a private trip"
    detail="An organiser can change that under Booking and help."
  />
);
