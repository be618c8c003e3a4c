import type { ReactElement } from 'react';

import { type Action, ActionButton } from '@/components/ui/ActionButton';
import { SideBySide } from '@/components/ui/SideBySide';

export function FixAndTell({ actions: [fix, tell] }: { actions: [Action, Action] }): ReactElement {
  return (
    <SideBySide>
      <ActionButton compact {...fix} />
      <ActionButton compact variant="outline" {...tell} />
    </SideBySide>
  );
}
