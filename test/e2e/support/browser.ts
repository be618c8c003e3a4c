import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { findChromium } from '@/dev/process/prerequisites';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  permissions: ['clipboard-read', 'clipboard-write'],
} satisfies BrowserContextOptions;

export const launchOptions = (extraArgs: string[] = []): LaunchOptions => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', ...extraArgs],
});
