import { initializeApp } from 'firebase/app';
import { type Auth, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, type Firestore, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, type Functions, getFunctions } from 'firebase/functions';

import { signInPersistence } from './persistence';
import { emulatorUrls, firebaseOptions, functionsRegion } from './settings';

export type Firebase = { auth: Auth; db: Firestore; functions: Functions };

function hostAndPort(url: string): [string, number] {
  const { hostname, port } = new URL(url);
  return [hostname, Number(port)];
}

export function startFirebase(): Firebase {
  const app = initializeApp(firebaseOptions);
  const auth = initializeAuth(app, { persistence: signInPersistence });
  const db = getFirestore(app);
  const functions = getFunctions(app, functionsRegion);

  if (emulatorUrls.auth) connectAuthEmulator(auth, emulatorUrls.auth, { disableWarnings: true });
  if (emulatorUrls.firestore) connectFirestoreEmulator(db, ...hostAndPort(emulatorUrls.firestore));
  if (emulatorUrls.functions) {
    connectFunctionsEmulator(functions, ...hostAndPort(emulatorUrls.functions));
  }
  return { auth, db, functions };
}
