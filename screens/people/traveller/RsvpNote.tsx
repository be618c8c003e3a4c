import CalendarX from 'lucide-react-native/icons/calendar-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import { invitable } from '@/data/joining/mails';
import { memoOf } from '@/data/people/person';
import type { Member } from '@/data/people/records';
import { formatAge } from '@/data/time/words';
import { useNow } from '@/hooks/useNow';
import { useQueue } from '@/hooks/useQueue';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { InviteSheet } from '../invite/InviteSheet';

/** Where things stand with someone who has not joined, and an admin's next step. */
export function RsvpNote({ member }: { member: Member }): ReactElement {
  const { records } = useTrip();
  const [queue, now] = [useQueue(), useNow()];
  const sheets = useSheets<'invite'>();
  const { invitedAt } = memoOf(records, member.id);

  if (member.rsvp === 'declined') {
    const input = { memberId: member.id, rsvp: 'invited' } as const;
    return (
      <Callout
        icon={CalendarX}
        title="Not coming"
        detail="They are left out of counts."
        action={{
          label: 'Coming after all',
          onPress: () => queue({ name: 'member.setRsvp', input }),
        }}
      />
    );
  }
  if (invitable(records, [member.id]).length === 0) {
    return (
      <Callout
        icon={Hourglass}
        title="Not on the app"
        detail="To invite them, add an e-mail address of their own."
      />
    );
  }
  return (
    <>
      <Callout
        icon={Hourglass}
        title="Not joined yet"
        detail={
          invitedAt === null ? 'No invitation sent' : `Invitation sent ${formatAge(invitedAt, now)}`
        }
        action={{
          label: invitedAt === null ? 'Invite' : 'Remind',
          onPress: () => sheets.open('invite'),
        }}
      />
      <InviteSheet {...sheets.props('invite')} members={[member]} />
    </>
  );
}
