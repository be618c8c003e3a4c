import type { ReactElement } from 'react';

import type { Member } from '@/data/people/records';
import { describeRemoval, whoTheyAre } from '@/data/people/removal';
import type { SheetState } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { ConfirmCommand } from '../../shared/ConfirmCommand';
import { useAfterRemoval } from './useAfterRemoval';

type Props = SheetState & {
  members: Member[];
  /** Set it where leaving the screen after the removal would discard unsaved work. */
  staysOnScreen?: boolean;
};

export function RemoveSheet({ members, staysOnScreen, ...sheet }: Props): ReactElement {
  const { records } = useTrip();
  const leaveScreen = useAfterRemoval(members, 'Removed');

  return (
    <ConfirmCommand
      {...sheet}
      title={`Remove ${whoTheyAre(members)}?`}
      // It walks every record, which is too much for each tick of a selection.
      consequence={sheet.visible ? describeRemoval(records, members) : ''}
      confirmLabel="Remove"
      order={{ name: 'member.remove', input: { memberIds: members.map(({ id }) => id) } }}
      onDone={staysOnScreen ? undefined : leaveScreen}
    />
  );
}
