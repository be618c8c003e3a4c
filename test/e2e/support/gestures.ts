import { expect, type Locator, type Page } from '@playwright/test';
import { format, parse } from 'date-fns';

import { type Day, dayToLocalDate } from '@/data/time/day';

import { codeSentTo } from './desk';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const tap = (within: Page | Locator, name: string | RegExp) => button(within, name).click();

/** Screens beneath the top one stay in the page, hidden. */
export const shown = (within: Page | Locator, text: string | RegExp) =>
  within.getByText(text, { exact: true }).filter({ visible: true });

export const textBox = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export const sheet = (page: Page) => page.getByRole('dialog');

export const openSection = (
  page: Page,
  name: 'Itinerary' | 'People' | 'Flights' | 'Updates' | 'Map',
) => page.getByRole('tab', { name }).click();

/** Taps a sheet's button, and waits for the sheet to go. */
export async function finishSheet(page: Page, name: string | RegExp) {
  await tap(sheet(page), name);
  await expect(sheet(page)).toBeHidden();
}

export async function signIn(page: Page, email: string) {
  await textBox(page, 'E-mail').fill(email);
  const code = await codeSentTo(email, () => tap(page, 'Send me a code'));
  await textBox(page, 'Sign-in code').fill(code);
}

async function openPicker(page: Page, label: string) {
  await tap(page, new RegExp(`^${label}(,|$)`));
  await expect(page.getByRole('dialog', { name: label, exact: true })).toBeVisible();
}

/** A picker may lie over another sheet, which stays. */
async function finishPicker(page: Page, label: string, name: string) {
  await tap(sheet(page), name);
  await expect(page.getByRole('dialog', { name: label, exact: true })).toBeHidden();
}

export async function pickDay(page: Page, label: string, day: Day) {
  await openPicker(page, label);
  const wanted = dayToLocalDate(day);
  const heading = button(sheet(page), /^[A-Z][a-z]+ \d{4}$/);
  for (;;) {
    const month = (await heading.getAttribute('aria-label'))!;
    if (month === format(wanted, 'MMMM yyyy')) break;
    await tap(sheet(page), parse(month, 'MMMM yyyy', 0) < wanted ? 'Next month' : 'Previous month');
    await expect(button(sheet(page), month)).toBeHidden();
  }
  await finishPicker(page, label, String(wanted.getDate()));
}

export async function pickTime(page: Page, label: string, time: string) {
  await openPicker(page, label);
  await tap(sheet(page), 'Type the time');
  await textBox(page, 'Hour').fill(time.slice(0, 2));
  await textBox(page, 'Minute').fill(time.slice(3));
  await finishPicker(page, label, `Set ${time}`);
}

export async function pickOption(page: Page, label: string, option: string) {
  await openPicker(page, label);
  await sheet(page).getByRole('searchbox').fill(option);
  await sheet(page).getByRole('radio', { name: option }).first().click();
  await expect(sheet(page)).toBeHidden();
}

export async function fillTripForm(page: Page, dates: { start: Day; end: Day }) {
  await textBox(page, 'Trip name').fill('Rome Rugby Weekend');
  await page.getByRole('radio', { name: 'Rugby' }).click();
  await textBox(page, 'Event').fill('Six Nations');
  await textBox(page, 'City').fill('Rome');
  await pickOption(page, 'Country', 'Italy');
  await pickDay(page, 'Start date', dates.start);
  await pickDay(page, 'End date', dates.end);
}

/** From Trip home: shares the invitation, and reads the code out of what was shared. */
export async function shareCode(page: Page) {
  await tap(page, 'Trip menu');
  await finishSheet(page, 'Invite people');
  await tap(page, 'Share code');
  await expect(shown(page, 'Invitation copied, ready to paste')).toBeVisible();
  const invitation = await page.evaluate(() => navigator.clipboard.readText());
  return /enter ([A-Z\d]{6})/.exec(invitation)![1]!;
}

export async function joinWith(page: Page, code: string) {
  await tap(page, 'Join with code');
  await textBox(page, 'Invite code').fill(code);
  await tap(page, 'Join trip');
}

export const tally = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

/** All that the app has stored on this phone. */
export const savedOn = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));
