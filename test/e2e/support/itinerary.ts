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

const MOVE_STEP_COUNT = 20;
const DRAG_OVERSHOOT = 20;

/** A finger that rests this long before it lifts starts no momentum scroll. */
const SWIPE_HOLD_MS = 300;

/** Playwright can only tap, so a moving touch is sent through the DevTools protocol. */
async function startTouch(page: Page, start: Point) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Point[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let { y } = start;

  async function moveBy(deltaY: number, stepCount = MOVE_STEP_COUNT) {
    for (let step = 0; step < stepCount; step++) {
      y += deltaY / stepCount;
      await sendTouch('touchMove', { x: start.x, y });
    }
  }

  await sendTouch('touchStart', start);
  return { moveBy, moveTo: (toY: number) => moveBy(toY - y), release: () => sendTouch('touchEnd') };
}

export async function swipe(page: Page, from: Point, toY: number) {
  const touch = await startTouch(page, from);
  await touch.moveTo(toY);
  await page.waitForTimeout(SWIPE_HOLD_MS);
  await touch.release();
}

const getHandle = (page: Page, title: string) => button(page, `Reorder ${title}`);

async function getHandleCenter(page: Page, title: string): Promise<Point> {
  const { x, y, width, height } = (await getHandle(page, title).boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

const getDistanceY = async (page: Page, fromTitle: string, toTitle: string) =>
  (await getHandleCenter(page, toTitle)).y - (await getHandleCenter(page, fromTitle)).y;

async function waitUntilDraggable(page: Page) {
  // A slow save shows the sync line and later hides it, and both move the handles.
  await page.waitForFunction(
    () => !Object.keys(localStorage).some((key) => key.includes('/outbox/')),
  );
  // In a browser, the list resets in an idle callback after a reorder, which cancels a newer drag.
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
}

/** Presses the handle of the row with `title` until the row is lifted, and returns the touch. */
export async function startDrag(page: Page, title: string) {
  const handle = getHandle(page, title);
  await handle.click({ trial: true });
  await waitUntilDraggable(page);
  const touch = await startTouch(page, await getHandleCenter(page, title));
  await expect(handle).toHaveCSS('pointer-events', 'none');
  return touch;
}

/** Waits until a drag has displaced a row, which leaves the two more than the overshoot apart. */
export const waitUntilAbove = (page: Page, upperTitle: string, lowerTitle: string) =>
  expect.poll(() => getDistanceY(page, upperTitle, lowerTitle)).toBeGreaterThan(2 * DRAG_OVERSHOOT);

/** Drags the row with `title` just past the row with `targetTitle`. */
export async function drag(page: Page, title: string, targetTitle: string) {
  const touch = await startDrag(page, title);
  const distance = await getDistanceY(page, title, targetTitle);
  await touch.moveBy(distance + Math.sign(distance) * DRAG_OVERSHOOT);
  if (distance < 0) await waitUntilAbove(page, title, targetTitle);
  else await waitUntilAbove(page, targetTitle, title);
  await touch.release();
}
