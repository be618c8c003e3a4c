import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { partedIn } from '@/data/parties/checks';
import { placeInParty } from '@/data/parties/parties';
import type { Member } from '@/data/people/records';
import { describeRoom } from '@/data/rooms/words';
import { dotted, listed } from '@/data/text/join';
import { useTrip } from '@/hooks/useTrip';

import { PersonRow } from '../shared/PersonRow';

/** A party's people, each opening their details. An admin also sees where it has been split. */
export function PartyRows({
  people,
  hairline = false,
}: {
  people: Member[];
  hairline?: boolean;
}): ReactNode {
  const { dispatch } = useNavigation();
  const { tripId, records, amAdmin } = useTrip();

  return people.map((member, index) => {
    const parted = amAdmin ? partedIn(records, member) : [];
    return (
      <PersonRow
        key={member.id}
        member={member}
        alert={parted.length > 0 ? `Apart in ${listed(parted)}` : undefined}
        detail={dotted(placeInParty(records, member.id), describeRoom(records, member.id))}
        hairline={hairline || index < people.length - 1}
        onPress={() => dispatch(StackActions.push('Traveller', { tripId, memberId: member.id }))}
      />
    );
  });
}
