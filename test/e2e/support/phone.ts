import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import type { Stack } from '@/dev/stack/layout';

import { PHONE } from './browser';
import { openConnection } from './connection';
import { startListenerCleanup } from './listenerCleanup';
import { gatherErrors } from './pageErrors';

export type PhoneOptions = BrowserContextOptions & {
  timeZone?: string;
  /** Where the app opens. With `null` the page stays blank, so that it can be prepared first. */
  path?: string | null;
};

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** A static file on the app's origin, where a page can reach the app's storage without running it. */
export const BLANK_PATH = '/metadata.json';

/** Unloads the app and erases its data. Staying on its origin keeps the renderer process alive. */
async function resetPage(page: Page, stack: Stack) {
  await page.context().setOffline(false);
  await page.goto(BLANK_PATH);
  await page.setViewportSize(PHONE.viewport);

  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin: stack.url('app'),
    storageTypes: 'all',
  });
  await session.send('Page.resetNavigationHistory');
  await session.detach();
}

/** One person's phone: a browser context with its own storage and its own connection. */
export async function createPhone(
  browser: Browser,
  stack: Stack,
  { timeZone = PHONE.timezoneId, path = '/', ...options }: PhoneOptions = {},
) {
  const connection = await openConnection(stack);
  const context = await browser.newContext({
    ...PHONE,
    baseURL: stack.url('app'),
    timezoneId: timeZone,
    proxy: { server: connection.proxyUrl },
    ...options,
  });
  context.on('close', connection.close);

  // It stays set after reconnecting, since the browser reports a lost request some time later.
  let wasCutOff = false;
  const errors = gatherErrors(stack, context, () => wasCutOff);
  const page = await context.newPage();
  const removeListeners = startListenerCleanup(page);
  if (path !== null) await page.goto(path);

  return {
    page,
    context,
    errors,
    /** Blocks Firebase, open streams included. The app's own files can still be loaded. */
    cutOff() {
      wasCutOff = true;
      connection.cutOff();
    },
    reconnect: connection.reconnect,
    /** Prepares the phone for another test, as if the app had never been opened on it. */
    async resetState() {
      await resetPage(page, stack);
      await removeListeners();
      connection.reconnect();
      wasCutOff = false;
      errors.length = 0;
    },
  };
}
