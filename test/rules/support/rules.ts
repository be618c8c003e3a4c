import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { memoize } from 'es-toolkit';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';

import { VERIFIED_EMAIL_CLAIM } from '@/data/account/signIn';

import { WORLD } from './world';

let environment;

/** Gives a test file the rules, and puts the people of `WORLD` back before each test. */
export function setUpRules() {
  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-awayside-rules-${process.env.JEST_WORKER_ID}`,
      firestore: { rules: readFileSync(join(__dirname, '../../../firestore.rules'), 'utf8') },
    });
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await store(WORLD);
  });
  afterAll(() => environment.cleanup());
}

/** Writes documents by path, as the server. `null` deletes one. */
export const store = (documents) =>
  environment.withSecurityRulesDisabled(async (context) => {
    const db = context.firestore();
    const batch = writeBatch(db);
    for (const [path, data] of Object.entries(documents)) {
      if (data) batch.set(doc(db, path), data);
      else batch.delete(doc(db, path));
    }
    await batch.commit();
  });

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
