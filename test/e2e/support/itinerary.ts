import { expect, type Page } from '@playwright/test';

import { button, pickTime, sheet, tap, textBox } from './gestures';

/** The itinerary's rows, each of which starts with its time tile. */
export const rows = (page: Page) => button(page, /^(\d\d:\d\d|TBC|Night) /);

export const row = (page: Page, title: string) => rows(page).filter({ hasText: title });

export async function addItem(page: Page, title: string, starts: string) {
  await tap(page, 'Add');
  await textBox(page, 'Title').fill(title);
  await pickTime(page, 'Starts', starts);
  await tap(page, 'Save item');
  await expect(row(page, title)).toBeVisible();
}

/** Opens a menu, and waits for it to give way to what was chosen. */
export async function choose(page: Page, menu: 'Trip menu' | 'Actions', action: string) {
  const entry = button(sheet(page), new RegExp(`^${action}`));
  await tap(page, menu);
  // A locator would also match the next sheet, which can have the same title.
  const menuElement = (await sheet(page).elementHandle())!;
  await entry.click();
  await menuElement.waitForElementState('hidden');
}

type Point = { x: number; y: number };

/** Playwright can only tap, so a moving finger goes through the browser's own touch input. */
export async function swipe(
  page: Page,
  from: Point,
  toY: number,
  whileHeld = (): Promise<unknown> => page.waitForTimeout(300),
) {
  const browser = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Point[]) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });

  await touch('touchStart', from);
  await page.waitForTimeout(300);
  for (let step = 1; step <= 20; step++) {
    await touch('touchMove', { x: from.x, y: from.y + ((toY - from.y) * step) / 20 });
  }
  await whileHeld();
  await touch('touchEnd');
}

export async function handleOf(page: Page, title: string): Promise<Point> {
  const handle = button(page, `Reorder ${title}`);
  await handle.click({ trial: true });
  const { x, y, width, height } = (await handle.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags one item by its handle to just past another. */
export async function drag(page: Page, title: string, pastTitle: string) {
  const [from, to] = [await handleOf(page, title), await handleOf(page, pastTitle)];
  await swipe(page, from, to.y + 20 * Math.sign(to.y - from.y));
}
