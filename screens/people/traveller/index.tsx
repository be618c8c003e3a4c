import type { ReactElement } from 'react';

import { roleNames, rsvpNames } from '@/data/people/members';
import { dotted } from '@/data/text/join';
import { useReach } from '@/hooks/useReach';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { DeadEnd } from '../../shared/DeadEnd';
import { PlainPage } from '../../shared/PlainPage';
import { MemberActions } from './MemberActions';
import { PersonFacts } from './PersonFacts';

export function TravellerScreen({ route }: ScreenProps<'Traveller'>): ReactElement {
  const { memberId } = route.params;
  const { records, me, amAdmin, canEdit } = useTrip();
  const reach = useReach();
  const member = records.member[memberId];
  if (!member)
    return (
      <DeadEnd
        title="No longer on this trip"
        detail="This person has left, or an organiser has removed them."
      />
    );

  const isMe = member.id === me.id;
  return (
    <PlainPage
      eyebrow={dotted(roleNames[member.role], rsvpNames[member.rsvp], isMe && 'You')}
      title={member.name}
      footer={canEdit && !isMe && member.role !== 'owner' && <MemberActions member={member} />}
    >
      <PersonFacts
        name={member.name}
        contact={records.contact[memberId]}
        stay={records.stay[memberId]}
        emergency={amAdmin ? records.emergency[memberId] : undefined}
        reach={isMe ? undefined : reach}
      />
    </PlainPage>
  );
}
