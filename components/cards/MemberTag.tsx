import type { ReactElement } from 'react';

import { isAdmin, roleNames, rsvpNames } from '@/data/people/members';
import type { Member } from '@/data/people/records';

import { StateTag } from '../ui/StateTag';

/** An organiser's role, or whether a traveller is coming. */
export function MemberTag({ member: { role, rsvp } }: { member: Member }): ReactElement {
  return (
    <StateTag
      label={isAdmin(role) ? roleNames[role] : rsvpNames[rsvp]}
      tone={role === 'owner' ? 'lime' : 'plain'}
    />
  );
}
