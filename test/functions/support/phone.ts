import { randomUUID } from 'node:crypto';

import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

import { PROJECT_ID, REGION, stackFor, stackServices } from '@/dev/stack';
import { accountFor, tokenFor } from '@/functions/src/sign-in/accounts';

const stack = stackFor('test');

afterAll(() => Promise.all(getApps().map(deleteApp)));

/** Tests share the stack's project, so each needs people of its own. */
export const newAddress = (name = 'guest') => `${name}-${randomUUID().slice(0, 8)}@example.com`;

/** A signed-out client of the stack, which calls the functions as the app does. */
export function newPhone() {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'local-api-key' }, randomUUID());
  const [auth, db, functions] = [getAuth(app), getFirestore(app), getFunctions(app, REGION)];
  connectAuthEmulator(auth, stack.url('auth'), { disableWarnings: true });
  connectFirestoreEmulator(db, '127.0.0.1', stack.ports.firestore);
  connectFunctionsEmulator(functions, '127.0.0.1', stack.ports.functions);

  const call = async (name, input) => (await httpsCallable(functions, name)(input)).data;
  return { auth, db, call };
}

export async function signedInPhone(email = newAddress()) {
  const services = stackServices();
  const user = await accountFor(services, email);
  const phone = newPhone();
  await signInWithCustomToken(phone.auth, await tokenFor(services, user));
  return { ...phone, ...user };
}
