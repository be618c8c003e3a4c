import { noop } from 'es-toolkit';

import type { Stop } from '@/api/backend';
import { createQueue } from '@/data/frame/queue';

import { registerForPushes } from './accountRequests';
import { keepReminders } from './keepReminders';
import { sendOutbox } from './outbox/sendOutbox';
import { keepSaved } from './saved/keepSaved';
import { removeRows, rowNames } from './saved/rows';
import { openShelf } from './saved/shelf';
import { sessionClosed, sessionOpened } from './state';
import type { Phone } from './store';
import { wakeListeners } from './sync/connection';
import { followAccount } from './sync/followAccount';
import { followMuted } from './sync/followMuted';
import { followTrips } from './sync/followTrips';
import { keepTrying } from './sync/keepTrying';
import { networkChanged } from './sync/syncSlice';

async function openSession(phone: Phone, uid: string, stopped: AbortSignal): Promise<void> {
  const { shelf, holdings } = await openShelf(phone, uid);
  if (stopped.aborted) return;
  const controller = new AbortController();
  const { signal } = controller;
  let turn = holdings.outbox.at(-1)?.turn ?? 0;
  phone.session.current = { uid, shelf, nextTurn: () => ++turn, end: () => controller.abort() };
  phone.store.dispatch(sessionOpened(holdings));

  void keepSaved(phone.store, shelf, signal);
  void sendOutbox(phone, signal);
  void keepReminders(phone, signal);
  followAccount(phone, uid, signal);
  followMuted(phone, uid, signal);
  followTrips(phone, uid, signal);
  void phone.store.dispatch(registerForPushes({ mayAsk: false }));
}

/** A sign-in lapses when its account is deleted elsewhere. Only the outbox waits for a return. */
async function switchUser(
  phone: Phone,
  uid: string | undefined,
  stopped: AbortSignal,
): Promise<void> {
  if (stopped.aborted || (uid !== undefined && uid === phone.session.current?.uid)) return;

  phone.session.current?.end();
  await phone.session.current?.shelf.erase('outbox').catch(noop);
  phone.session.current = undefined;
  if (uid !== undefined) return openSession(phone, uid, stopped);
  phone.store.dispatch(sessionClosed());
  await removeRows(phone.storage, [rowNames.lastUser]).catch(noop);
  await phone.setReminders([]).catch(noop);
  await phone.eraseCachedFiles().catch(noop);
  // Android can give up its push address only with a signal, so this goes on trying.
  void keepTrying(phone.store, { signal: stopped }, async () => {
    if (!phone.session.current) await phone.push.silence();
  });
}

/** Opens the last user's saved copy, and from then on follows whoever is signed in. */
export function startPhone(phone: Phone): Stop {
  const { store, storage, backend } = phone;
  const inTurn = createQueue();
  const running = new AbortController();
  const switchTo = (uid?: string): Promise<void> => switchUser(phone, uid, running.signal);

  // Firebase checks a kept sign-in with its server first, which on one bar of signal takes a minute.
  void inTurn(async () => {
    const lastUid = await storage.getItem(rowNames.lastUser).catch(noop);
    if (lastUid) await switchTo(lastUid);
  });
  const stopWatchingUser = backend.watchUser((uid) => void inTurn(() => switchTo(uid)));
  const stopWatchingNetwork = phone.watchNetwork((hasNetwork) => {
    store.dispatch(networkChanged(hasNetwork));
    if (hasNetwork) store.dispatch(wakeListeners());
    // A new stream fails at once, which marks live counts as stale without a wait.
    else void backend.reconnect();
  });

  return () => {
    running.abort();
    stopWatchingUser();
    stopWatchingNetwork();
    phone.session.current?.end();
    phone.session.current = undefined;
  };
}
