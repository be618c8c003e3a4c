import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { memoize } from 'es-toolkit';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore';

import { VERIFIED_EMAIL_CLAIM } from '@/data/account/signIn';

import { WORLD } from './world';

let environment;
let serverDb;

/** `withSecurityRulesDisabled` creates such a client on every call, which takes over 100 ms. */
function createRulesBypassingClient({ projectId, emulators: { firestore } }) {
  const db = getFirestore(initializeApp({ projectId }, 'server'));
  connectFirestoreEmulator(db, firestore.host, firestore.port, { mockUserToken: 'owner' });
  return db;
}

/** Loads the rules for a test file, and resets the database to `WORLD` before each test. */
export function setUpRules() {
  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-awayside-rules-${process.env.JEST_WORKER_ID}`,
      firestore: { rules: readFileSync(join(__dirname, '../../../firestore.rules'), 'utf8') },
    });
    serverDb = createRulesBypassingClient(environment);
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await writeDocuments(WORLD);
  });
  afterAll(() => Promise.all([environment.cleanup(), deleteApp(serverDb.app)]));
}

/** Writes `documents` by path, bypassing the rules. A `null` value deletes the document. */
export async function writeDocuments(documents) {
  const batch = writeBatch(serverDb);
  for (const [path, data] of Object.entries(documents)) {
    if (data) batch.set(doc(serverDb, path), data);
    else batch.delete(doc(serverDb, path));
  }
  await batch.commit();
}

export const dbOf = memoize((person) => {
  if (person === 'signed-out') return environment.unauthenticatedContext().firestore();
  const email = `${person}@example.com`;
  const claims =
    person === 'unverified' ? { email, email_verified: true } : { [VERIFIED_EMAIL_CLAIM]: email };
  return environment.authenticatedContext(person, claims).firestore();
});

export const docAs = (person, path) => doc(dbOf(person), path);

/** 'allowed' or 'refused'. Any other failure is thrown, so a broken request is no refusal. */
export async function verdict(request) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (error.code === 'permission-denied') return 'refused';
    throw error;
  }
}
