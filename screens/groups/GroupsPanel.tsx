import Bus from 'lucide-react-native/icons/bus';
import type { ReactNode } from 'react';

import { FactRow } from '@/components/ui/FactRow';
import { Panel } from '@/components/ui/Panel';
import { describeGroups, groupLists } from '@/data/groups/groups';
import type { Member } from '@/data/people/records';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { PutInGroupSheet } from './PutInGroupSheet';

/** A person's groups, for their detail screen. A traveller knows only of the groups that they are in. */
export function GroupsPanel({ member }: { member: Member }): ReactNode {
  const { records, canEdit } = useTrip();
  const sheets = useSheets<'groups'>();
  const groups = describeGroups(records, member.id);
  const canChange = canEdit && member.rsvp !== 'declined' && groupLists(records).length > 0;
  if (!groups && !canChange) return null;

  return (
    <>
      <Panel rows>
        <FactRow
          icon={Bus}
          title={groups || 'None yet'}
          detail="Groups"
          hairline={false}
          onPress={canChange ? () => sheets.open('groups') : undefined}
        />
      </Panel>
      {canChange && <PutInGroupSheet {...sheets.props('groups')} memberIds={[member.id]} />}
    </>
  );
}
