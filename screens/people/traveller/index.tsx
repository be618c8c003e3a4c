import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { NothingYet } from '@/components/ui/NothingYet';
import { likelyDuplicates } from '@/data/people/duplicates';
import { roleNames, rsvpNames } from '@/data/people/members';
import { detailsOf } from '@/data/people/person';
import { dotted } from '@/data/text/join';
import { useReach } from '@/hooks/useReach';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { PersonFlights } from '../../flights/person/PersonFlights';
import { GroupsPanel } from '../../groups/GroupsPanel';
import { PackagePanel } from '../../packages/PackagePanel';
import { RoomPanel } from '../../rooms/RoomPanel';
import { PlainPage } from '../../shared/PlainPage';
import { DuplicateOffer } from '../leaving/DuplicateOffer';
import { PersonGone } from '../PersonGone';
import { AdminFacts } from './AdminFacts';
import { MemberActions } from './MemberActions';
import { PersonFacts } from './PersonFacts';
import { RsvpNote } from './RsvpNote';

export function TravellerScreen({ route, navigation }: ScreenProps<'Traveller'>): ReactElement {
  const { memberId } = route.params;
  const { records, me, amAdmin, canEdit } = useTrip();
  const reach = useReach();
  const member = records.member[memberId];
  if (!member) return <PersonGone />;

  const isMe = member.id === me.id;
  const hasJoined = member.rsvp === 'joined';
  const details = detailsOf(records, member);
  const showKept = (keptId: string): void => navigation.setParams({ memberId: keptId });

  return (
    <PlainPage
      eyebrow={dotted(roleNames[member.role], rsvpNames[member.rsvp], isMe && 'You')}
      title={member.name}
      footer={canEdit && <MemberActions member={member} onMerged={showKept} />}
    >
      {canEdit && !hasJoined && <RsvpNote member={member} />}
      {canEdit && (
        <DuplicateOffer
          duplicate={likelyDuplicates(records).find(({ waiting, joined }) =>
            [waiting, joined].includes(member),
          )}
          onMerged={showKept}
        />
      )}
      {amAdmin || hasJoined ? (
        <PersonFacts details={details} reach={isMe ? undefined : reach} />
      ) : (
        <NothingYet
          icon={EyeOff}
          title="No details to show"
          detail="Until someone joins, only the organisers have their details."
        />
      )}
      {amAdmin && <AdminFacts details={details} reach={reach} />}
      <RoomPanel member={member} />
      <GroupsPanel member={member} />
      <PackagePanel member={member} />
      <PersonFlights memberId={memberId} />
    </PlainPage>
  );
}
