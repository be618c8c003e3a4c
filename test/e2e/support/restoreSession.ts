import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';

import { stackFor } from '@/dev/stack/layout';
import { appSettings } from '@/dev/stack/settings';
import type { Services } from '@/functions/src/services';
import { accountFor, tokenFor } from '@/functions/src/sign-in/accounts';

const stack = stackFor('test');
const apiKey = appSettings(stack).EXPO_PUBLIC_FIREBASE_API_KEY;

/** Where `browserLocalPersistence` stores the signed-in user. */
const USER_STORAGE_KEY = `firebase:authUser:${apiKey}:[DEFAULT]`;

async function createUserJson(services: Services, email: string) {
  const customToken = await tokenFor(services, await accountFor(services, email));
  const auth = getAuth(initializeApp({ apiKey }, randomUUID()));
  connectAuthEmulator(auth, stack.url('auth'), { disableWarnings: true });
  const { user } = await signInWithCustomToken(auth, customToken);
  const userJson = JSON.stringify(user);
  await deleteApp(auth.app);
  return userJson;
}

/** Stores a session for `email`, so that the app starts signed in. `page` must be on its origin. */
export async function restoreSession(page: Page, services: Services, email: string) {
  const item = { key: USER_STORAGE_KEY, value: await createUserJson(services, email) };
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), item);
}
