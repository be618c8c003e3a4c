import { test as base, expect } from '@playwright/test';
import { partition } from 'es-toolkit';

import { stackFor } from '@/dev/stack/layout';
import { stackServices } from '@/dev/stack/services';
import type { Services } from '@/functions/src/services';

import '../../setup/stackTraces';
import { tap } from './gestures';
import { BLANK_PATH, createPhone, type Phone, type PhoneOptions } from './phone';
import { restoreSession } from './restoreSession';
import { deleteScheduledTrips } from './tripCleanup';

type Fixtures = {
  /** Any option but `path` gives a context that no later test reuses, as `page.clock` needs. */
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** A phone on which someone has signed in and opened the trip that `setScene` made. */
  openTrip: (person: { email: string }, options?: PhoneOptions) => Promise<Phone>;
  /** The server's side of the stack, for setting a scene or running `tick`. */
  services: Services;
};

type WorkerFixtures = {
  /** Phones from earlier tests. Chromium has kept the compiled bundle, so they load much faster. */
  phonePool: Phone[];
};

export const test = base.extend<Fixtures, WorkerFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from the pattern.
  phonePool: [({}, provide) => provide([]), { scope: 'worker' }],

  openPhone: async ({ browser, phonePool, services }, provide) => {
    const stack = stackFor('test');
    const customPhones: Phone[] = [];
    const defaultPhones: Phone[] = [];

    await provide(async ({ path = '/', ...options } = {}) => {
      const isDefault = Object.keys(options).length === 0;
      const pooledPhone = isDefault ? phonePool.pop() : undefined;
      const phone = pooledPhone ?? (await createPhone(browser, stack, { ...options, path: null }));
      (isDefault ? defaultPhones : customPhones).push(phone);
      if (path !== null) await phone.page.goto(path);
      return phone;
    });

    const errors = [...customPhones, ...defaultPhones].flatMap((phone) => phone.errors);
    expect.soft(errors, 'No page throws or logs an error').toEqual([]);

    const [closedPhones, reusablePhones] = partition(defaultPhones, ({ page }) => page.isClosed());
    await Promise.all([...customPhones, ...closedPhones].map(({ context }) => context.close()));
    await Promise.all(reusablePhones.map((phone) => phone.resetState()));
    phonePool.push(...reusablePhones);
    await deleteScheduledTrips(services);
  },

  openTrip: ({ openPhone, services }, provide) =>
    provide(async ({ email }, options) => {
      const phone = await openPhone({ ...options, path: BLANK_PATH });
      await restoreSession(phone.page, services, email);
      await phone.page.goto('/');
      await tap(phone.page, /Rome Rugby Weekend/);
      await expect(phone.page.getByRole('tab', { name: 'Itinerary' })).toBeVisible();
      return phone;
    }),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern.
  services: ({}, provide) => provide(stackServices()),
});
