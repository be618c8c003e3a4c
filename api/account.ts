import { invariant } from 'es-toolkit';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { doc } from 'firebase/firestore';

import type { Profile } from '@/data/account/profile';
import { VERIFIED_EMAIL_CLAIM } from '@/data/account/signIn';
import type { NotificationKind } from '@/data/account/topics';
import { paths } from '@/data/frame/paths';

import type { AccountBackend } from './backend';
import type { Firebase } from './firebase';
import { listenToDocument } from './listen';
import { callFunction, writeNow } from './request';

export function accountBackend(firebase: Firebase): AccountBackend {
  const { auth, db } = firebase;
  return {
    watchUser: (onUser) => onAuthStateChanged(auth, (user) => onUser(user?.uid)),

    async verifiedEmail() {
      await auth.authStateReady();
      invariant(auth.currentUser, 'Nobody is signed in');
      const { claims } = await auth.currentUser.getIdTokenResult();
      return String(claims[VERIFIED_EMAIL_CLAIM]);
    },

    requestSignInCode: (request) => callFunction(firebase, 'requestSignInCode', request),

    async signIn(attempt) {
      const { token } = await callFunction<{ token: string }>(
        firebase,
        'verifySignInCode',
        attempt,
      );
      await signInWithCustomToken(auth, token);
    },

    signOut: () => signOut(auth),

    watchProfile: (uid, listener) =>
      listenToDocument(
        doc(db, paths.profile(uid)),
        listener,
        (snapshot) => (snapshot.data() as Profile | undefined) ?? null,
      ),

    saveProfile: (uid, profile) => writeNow(firebase, paths.profile(uid), profile),
    watchMuted: (uid, listener) =>
      listenToDocument(
        doc(db, paths.notifications(uid)),
        listener,
        (choices) => (choices.get('muted') ?? []) as NotificationKind[],
      ),
    saveMuted: (uid, muted) => writeNow(firebase, paths.notifications(uid), { muted }),

    exportAccount: () => callFunction(firebase, 'exportAccount', null),
    deleteAccount: () => callFunction(firebase, 'deleteAccount', null),

    registerDevice: (device) => callFunction(firebase, 'registerDevice', device),
    unregisterDevice: (device) => callFunction(firebase, 'unregisterDevice', device),
  };
}
