import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  serverTimestamp,
  setDoc,
  setLogLevel,
} from 'firebase/firestore/lite';

import { VERIFIED_EMAIL_CLAIM } from '@/data/account/signIn';
import { paths } from '@/data/frame/paths';

import { verdict } from '../../rules/support/rules';

/** Answers a count as that user's phone would, and gives the rules' verdict. */
export async function answerByRules({ db }, { tripId, headcountId }, { uid, memberId }, answer) {
  setLogLevel('silent');
  const app = initializeApp({ projectId: db.projectId }, uid);
  const phone = getFirestore(app);
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  connectFirestoreEmulator(phone, host, Number(port), {
    mockUserToken: { sub: uid, [VERIFIED_EMAIL_CLAIM]: `${uid}@example.com` },
  });
  const own = doc(phone, paths.answers(tripId, headcountId), uid);
  return verdict(setDoc(own, { memberId, answer, at: serverTimestamp() })).finally(() =>
    deleteApp(app),
  );
}
