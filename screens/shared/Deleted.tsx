import type { ReactElement } from 'react';

import { DeadEnd } from './DeadEnd';

export function Deleted({ what }: { what: 'group' | 'hotel' | 'question' | 'room' }): ReactElement {
  return <DeadEnd title={`This ${what} has gone`} detail="An organiser has deleted it." />;
}
