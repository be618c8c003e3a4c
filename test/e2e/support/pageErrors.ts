import type { BrowserContext, ConsoleMessage } from '@playwright/test';

import type { Stack } from '@/dev/stack/layout';

import { isFirebase } from './connection';

/** A callable refuses with a 4xx, or with 503 for "unavailable". A crash is a 500. */
const REFUSAL = /^Failed to load resource: .* status of (4\d\d|503)/;

const isRefusedCall = (stack: Stack, message: ConsoleMessage) =>
  isFirebase(stack, message.location().url) && REFUSAL.test(message.text());

/** Once cut off, Firestore also tries an address of Google's, to see if the network is there. */
const isLostConnection = (stack: Stack, message: ConsoleMessage) =>
  (!message.location().url.startsWith(stack.url('app')) && message.text().includes('net::ERR_')) ||
  message.text().includes('Could not reach Cloud Firestore backend');

/** Gives a list that gathers what the context's pages throw, or log as an error. */
export function gatherErrors(stack: Stack, context: BrowserContext, wasCutOff: () => boolean) {
  const errors: string[] = [];
  context.on('weberror', (thrown) => errors.push(thrown.error().stack || String(thrown.error())));
  context.on('console', (message) => {
    if (message.type() !== 'error' || isRefusedCall(stack, message)) return;
    if (wasCutOff() && isLostConnection(stack, message)) return;
    errors.push(`${message.text()} (${message.location().url})`);
  });
  return errors;
}
