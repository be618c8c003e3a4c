import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { SideBySide } from '@/components/ui/SideBySide';
import type { Member } from '@/data/people/records';
import { describeRemoval } from '@/data/people/removal';
import { useSheets } from '@/hooks/useSheets';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';

import { ConfirmCommand } from '../../shared/ConfirmCommand';
import { useGoBack } from '../../shared/useGoBack';

export function MemberActions({ member }: { member: Member }): ReactElement {
  const { records } = useTrip();
  const [goBack, toast] = [useGoBack(), useToast()];
  const sheets = useSheets<'promote' | 'demote' | 'remove'>();
  const { id: memberId, name } = member;

  return (
    <>
      <SideBySide>
        <ActionButton variant="outline" label="Remove" onPress={() => sheets.open('remove')} />
        {member.role === 'traveller' ? (
          <ActionButton
            variant="outline"
            label="Make co-admin"
            onPress={() => sheets.open('promote')}
          />
        ) : (
          <ActionButton
            variant="outline"
            label="Make traveller"
            onPress={() => sheets.open('demote')}
          />
        )}
      </SideBySide>
      <ConfirmCommand
        {...sheets.props('promote')}
        variant="lime"
        title={`Make ${name} a co-admin?`}
        consequence="They can change the plan, announce, count and remove people, and see everyone’s emergency contacts."
        confirmLabel="Make co-admin"
        order={{ name: 'member.setRole', input: { memberId, role: 'coadmin' } }}
      />
      <ConfirmCommand
        {...sheets.props('demote')}
        title={`Make ${name} a traveller?`}
        consequence="They stay on the trip. What only organisers see comes off their phone, and any edits still waiting there are refused."
        confirmLabel="Make traveller"
        order={{ name: 'member.setRole', input: { memberId, role: 'traveller' } }}
      />
      <ConfirmCommand
        {...sheets.props('remove')}
        title={`Remove ${name}?`}
        consequence={describeRemoval(records, member)}
        confirmLabel="Remove"
        order={{ name: 'member.remove', input: { memberIds: [memberId] } }}
        onDone={() => {
          goBack();
          toast({ message: `Removed ${name}` });
        }}
      />
    </>
  );
}
