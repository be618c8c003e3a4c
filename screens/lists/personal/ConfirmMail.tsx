import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { itineraryAddress } from '@/data/lists/personal/mailCommand';
import type { Member } from '@/data/people/records';
import { whoTheyAre } from '@/data/people/removal';
import { listedBriefly } from '@/data/text/join';
import { useAttempt } from '@/hooks/useAttempt';
import type { SheetState } from '@/hooks/useSheets';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';
import { sendItineraries } from '@/store/tripRequests';

export function ConfirmMail({
  members,
  ...sheet
}: SheetState & { members: Member[] }): ReactElement {
  const { tripId, records } = useTrip();
  const toast = useToast();
  const sending = useAttempt(
    (memberIds: string[], operationId) => sendItineraries({ tripId, memberIds, operationId }),
    {
      onDone() {
        sheet.onClose();
        toast({ message: `E-mailed ${whoTheyAre(members)}` });
      },
    },
  );

  return (
    <ConfirmSheet
      {...sheet}
      variant="lime"
      title={`E-mail ${whoTheyAre(members)}?`}
      consequence={`Their own days, flights, room and seat go to ${listedBriefly(uniq(members.map((member) => itineraryAddress(records, member))))}.`}
      confirmLabel="Send"
      busy={sending.busy}
      error={sending.problem?.message}
      onGone={sending.clear}
      onConfirm={() => sending.run(members.map(({ id }) => id))}
    />
  );
}
