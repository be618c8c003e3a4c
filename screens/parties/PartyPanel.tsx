import { useNavigation } from '@react-navigation/native';
import { without } from 'es-toolkit';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';

import { FactRow } from '@/components/ui/FactRow';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Panel } from '@/components/ui/Panel';
import { describeCompanion, partyOf } from '@/data/parties/parties';
import type { Member } from '@/data/people/records';
import { useTrip } from '@/hooks/useTrip';

import { PartyRows } from './PartyRows';

/** The rest of a person's party, for their detail screen. */
export function PartyPanel({ member }: { member: Member }): ReactNode {
  const { navigate } = useNavigation();
  const { tripId, records, canEdit } = useTrip();
  const others = without(partyOf(records, member.id), member);
  const companion = describeCompanion(records, member.id);
  const canChange = canEdit && (companion !== '' || member.rsvp !== 'declined');
  if (others.length === 0 && !canChange) return null;

  return (
    <>
      {others.length > 0 && <GroupLabel label="Travelling with" />}
      <Panel rows>
        <PartyRows people={others} hairline={canChange} />
        {canChange && (
          <FactRow
            icon={UsersRound}
            title={companion ? 'Change party' : 'Add a partner or child'}
            detail={companion}
            hairline={false}
            onPress={() =>
              navigate(
                'CompanionEditor',
                companion ? { tripId, memberId: member.id } : { tripId, leadId: member.id },
              )
            }
          />
        )}
      </Panel>
    </>
  );
}
