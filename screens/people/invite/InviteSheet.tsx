import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { invitable } from '@/data/joining/mails';
import { memoOf } from '@/data/people/person';
import type { Member } from '@/data/people/records';
import { whoTheyAre } from '@/data/people/removal';
import { countOfPeople } from '@/data/text/plural';
import { useAttempt } from '@/hooks/useAttempt';
import type { SheetState } from '@/hooks/useSheets';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';
import { sendInvitations } from '@/store/tripRequests';

type Props = SheetState & { members: Member[]; onDone?: () => void };

/** Says who will get an e-mail, then sends it. */
export function InviteSheet({ members, onDone, ...sheet }: Props): ReactElement {
  const { tripId, records } = useTrip();
  const toast = useToast();
  const invitees = sheet.visible
    ? invitable(
        records,
        members.map(({ id }) => id),
      )
    : [];
  const reminders = invitees.filter(({ id }) => memoOf(records, id).invitedAt !== null).length;
  const skipped = members.length - invitees.length;

  const sending = useAttempt(
    (memberIds: string[], operationId) => sendInvitations({ tripId, memberIds, operationId }),
    {
      onDone() {
        sheet.onClose();
        toast({ message: `E-mail on its way to ${whoTheyAre(invitees)}` });
        onDone?.();
      },
    },
  );

  return (
    <ConfirmSheet
      {...sheet}
      variant="lime"
      title={`${reminders === invitees.length ? 'Remind' : 'Invite'} ${whoTheyAre(invitees)} by e-mail?`}
      consequence={compact([
        'They get an e-mail in your name, with a link to accept or decline.',
        reminders > 0 &&
          reminders < invitees.length &&
          `For ${countOfPeople(reminders)} it is a reminder.`,
        skipped > 0 &&
          `That leaves out ${countOfPeople(skipped)} with no address, or with an answer already.`,
      ]).join(' ')}
      confirmLabel="Send"
      busy={sending.busy}
      error={sending.problem?.message}
      onConfirm={() => sending.run(invitees.map(({ id }) => id))}
      onGone={sending.clear}
    />
  );
}
