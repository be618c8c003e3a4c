import { xor } from 'es-toolkit';

import type { NotificationKind } from '@/data/account/topics';

import { accountLearned } from '../sessionSlice';
import type { AppState, Phone, Thunk } from '../store';
import { until } from '../until';
import { keepTrying, listenUntil } from './keepTrying';
import { nudged } from './syncSlice';

/** The kinds of notification that the user has turned off. Missing until the server has said. */
export const selectMuted = ({ session: { account } }: AppState): NotificationKind[] | undefined =>
  account?.mutedToSend ?? account?.muted;

/** A choice holds on this phone at once, and reaches the server when there is a signal. */
export function followMuted({ store, backend }: Phone, uid: string, signal: AbortSignal): void {
  const unsent = (): NotificationKind[] | undefined =>
    store.getState().session.account?.mutedToSend;

  void keepTrying(store, { signal }, () =>
    listenUntil<NotificationKind[]>(signal, (listener) => backend.watchMuted(uid, listener), {
      onValue: (muted) => store.dispatch(accountLearned({ muted })),
    }),
  );

  void keepTrying(store, { signal }, async () => {
    for (;;) {
      await until(store, () => unsent() !== undefined, { signal });
      const muted = unsent();
      if (signal.aborted || !muted) return;
      await backend.saveMuted(uid, muted);
      if (unsent() === muted) store.dispatch(accountLearned({ muted, mutedToSend: undefined }));
    }
  });
}

export const toggleNotifications =
  (kind: NotificationKind): Thunk =>
  (dispatch, getState) => {
    dispatch(accountLearned({ mutedToSend: xor(selectMuted(getState()) ?? [], [kind]) }));
    // Reminders are set again on a nudge.
    dispatch(nudged());
  };
