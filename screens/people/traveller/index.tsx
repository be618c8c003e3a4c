import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { NothingYet } from '@/components/ui/NothingYet';
import { isDiscreet } from '@/data/clients/booking';
import { hostOf } from '@/data/clients/hosts';
import { describeCompanion, isChild, wardsOf } from '@/data/parties/parties';
import { likelyDuplicates } from '@/data/people/duplicates';
import { roleNames, rsvpNames } from '@/data/people/members';
import { detailsOf } from '@/data/people/person';
import { dotted } from '@/data/text/join';
import { useReach } from '@/hooks/useReach';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { AffiliationPanel } from '../../clients/AffiliationPanel';
import { PersonFlights } from '../../flights/person/PersonFlights';
import { GroupsPanel } from '../../groups/GroupsPanel';
import { PackagePanel } from '../../packages/PackagePanel';
import { PartyPanel } from '../../parties/PartyPanel';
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
  const { tripId, records, me, amAdmin, canEdit, isViewingAs } = useTrip();
  const reach = useReach();
  const member = records.member[memberId];
  if (!member) return <PersonGone />;

  const isMe = member.id === me.id;
  const isMyHost = member.id === hostOf(records, me.id)?.id;
  const hasJoined = member.rsvp === 'joined';
  const details = detailsOf(records, member);
  const fillsIn = wardsOf(records, me.id).includes(member) && !isViewingAs;
  const awaitsWord = isChild(records, memberId) ? member.rsvp === 'declined' : !hasJoined;
  const showKept = (keptId: string): void => navigation.setParams({ memberId: keptId });

  return (
    <PlainPage
      eyebrow={
        describeCompanion(records, memberId) ||
        dotted(
          roleNames[member.role],
          rsvpNames[member.rsvp],
          isMe && 'You',
          isMyHost && 'Your host',
        )
      }
      title={member.name}
      footer={
        canEdit ? (
          <MemberActions member={member} onMerged={showKept} />
        ) : (
          fillsIn && (
            <ActionButton
              icon={Pencil}
              label="Edit details"
              onPress={() => navigation.navigate('WardDetails', { tripId, memberId })}
            />
          )
        )
      }
    >
      {canEdit && awaitsWord && <RsvpNote member={member} />}
      {canEdit && (
        <DuplicateOffer
          duplicate={likelyDuplicates(records).find(({ waiting, joined }) =>
            [waiting, joined].includes(member),
          )}
          onMerged={showKept}
        />
      )}
      {records.contact[memberId] ? (
        <PersonFacts member={member} reach={isMe ? undefined : reach} />
      ) : (
        <NothingYet
          icon={EyeOff}
          title="No details to show"
          detail={
            isDiscreet(records)
              ? 'This trip is discreet, so people’s details are kept from the group.'
              : 'Until someone joins, only the organisers have their details.'
          }
        />
      )}
      <AffiliationPanel member={member} />
      {amAdmin && <AdminFacts details={details} reach={reach} />}
      <RoomPanel member={member} />
      <PartyPanel member={member} />
      <GroupsPanel member={member} />
      <PackagePanel member={member} />
      <PersonFlights memberId={memberId} />
    </PlainPage>
  );
}
