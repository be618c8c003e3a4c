import { test as base, expect } from '@playwright/test';

import { stackFor } from '@/dev/stack/layout';
import { stackServices } from '@/dev/stack/services';
import type { Services } from '@/functions/src/services';

import { signIn, tap } from './gestures';
import { createPhone, type Phone, type PhoneOptions } from './phone';

type Fixtures = {
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** A phone on which someone has signed in and opened the trip that `setScene` made. */
  openTrip: (person: { email: string }, options?: PhoneOptions) => Promise<Phone>;
  /** The server's side of the stack, for setting a scene or running `tick`. */
  services: Services;
};

export const test = base.extend<Fixtures>({
  openPhone: async ({ browser }, provide) => {
    const phones: Phone[] = [];
    await provide(async (options) => {
      const phone = await createPhone(browser, stackFor('test'), options);
      phones.push(phone);
      return phone;
    });

    const errors = phones.flatMap((phone) => phone.errors);
    expect.soft(errors, 'No page throws or logs an error').toEqual([]);
    await Promise.all(phones.map(({ context }) => context.close()));
  },

  openTrip: ({ openPhone }, provide) =>
    provide(async ({ email }, options) => {
      const phone = await openPhone(options);
      await signIn(phone.page, email);
      await tap(phone.page, /Rome Rugby Weekend/);
      await expect(phone.page.getByRole('tab', { name: 'Itinerary' })).toBeVisible();
      return phone;
    }),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern.
  services: ({}, provide) => provide(stackServices()),
});
