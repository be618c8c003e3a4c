import { type Page, test } from '@playwright/test';

import { fromRoot } from '@/dev/process/root';

import { checkAccessibility } from './accessibility';

/** Saves a screenshot of `page` as out/screens/<name>-<light|dark>.png, and checks it with axe. */
export async function takePicture(page: Page, name: string) {
  const path = fromRoot('out/screens', `${name}-${test.info().project.name}.png`);
  // Clears the hover state left by the last click, which a phone does not have.
  await page.mouse.move(0, 0);
  // Sheet animations and list measurement run in JavaScript, which `animations` does not disable.
  await page.waitForTimeout(500);
  await page.screenshot({ path, animations: 'disabled' });
  await checkAccessibility(page, name);
}
