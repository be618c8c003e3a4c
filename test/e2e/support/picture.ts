import { type Page, test } from '@playwright/test';

import { fromRoot } from '@/dev/process/root';

/** Saves what the page shows as out/screens/<name>-light.png, or -dark.png. */
export async function takePicture(page: Page, name: string) {
  const path = fromRoot('out/screens', `${name}-${test.info().project.name}.png`);
  // Sheets slide and lists measure themselves in script, which Playwright cannot skip.
  await page.waitForTimeout(500);
  await page.screenshot({ path, animations: 'disabled' });
}
