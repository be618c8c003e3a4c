import { expect, type Page } from '@playwright/test';

import { button, finishSheet, sheet, shown, tap } from './gestures';

/** The map in the open sheet. */
export const fullMap = (page: Page) => sheet(page).getByRole('group', { name: 'Map', exact: true });

/**
 * From a form with a venue field: taps a spot, given as shares of the map's width and height. The
 * usual one is in the margin that the map leaves around its pins, so it picks no venue.
 */
export async function pinOnMap(page: Page, { across = 0.4, down = 0.04 } = {}) {
  await tap(page, /^(Add|Edit) pin$/);
  await button(sheet(page), 'Pin the centre').waitFor();
  const { width, height } = (await fullMap(page).boundingBox())!;
  await fullMap(page).tap({ position: { x: width * across, y: height * down } });
  await finishSheet(page, 'Use this pin');
  await expect(shown(page, 'Pinned on the map')).toBeVisible();
}
