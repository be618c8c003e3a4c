import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { countOf } from '@/data/text/plural';
import { useAttempt } from '@/hooks/useAttempt';
import type { SheetState } from '@/hooks/useSheets';
import { useAppState } from '@/hooks/useStore';
import { signOut } from '@/store/accountRequests';
import type { AppState } from '@/store/store';

const selectUnsent = ({ outbox, session }: AppState): number =>
  outbox.filter(({ status }) => status !== 'accepted').length +
  (session.account?.mutedToSend ? 1 : 0);

export function SignOutSheet(sheet: SheetState): ReactElement {
  const unsent = useAppState(selectUnsent);
  const signingOut = useAttempt(signOut);

  return (
    <ConfirmSheet
      {...sheet}
      title="Sign out?"
      consequence={
        unsent > 0
          ? `You will lose ${countOf(unsent, 'change')} that this phone has not sent yet.`
          : 'Your trips come off this phone until you sign in again, which needs a connection.'
      }
      confirmLabel="Sign out"
      busy={signingOut.busy}
      onConfirm={signingOut.run}
    />
  );
}
