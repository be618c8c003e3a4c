import { useMemo } from 'react';

import { openInvitations, type StoredInvitation } from '@/data/joining/invitations';
import type { Instant } from '@/data/time/instant';
import { useLive, type Watch } from '@/hooks/useLive';
import { useAppState } from '@/hooks/useStore';

/** They are not saved on the phone, since answering one needs a connection anyway. */
export function useInvitations(now: Instant): StoredInvitation[] {
  const email = useAppState(({ session }) => session.account?.email);
  const watch = useMemo(
    (): Watch<StoredInvitation[]> | undefined =>
      email ? (backend, listener) => backend.watchInvitations(email, listener) : undefined,
    [email],
  );
  return openInvitations(useLive(watch).value ?? [], now);
}
