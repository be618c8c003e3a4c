import { amara } from '@/dev/samples/people';

import {
  button,
  expect,
  finishSheet,
  openSection,
  sheet,
  signIn,
  takePicture,
  tap,
  test,
  textBox,
} from '../e2e/support';

test('counting and telling', async ({ openPhone }) => {
  const { page, cutOff } = await openPhone();
  await signIn(page, amara.email);
  await tap(page, /Rome Rugby Weekend/);

  await tap(page, 'Count');
  await takePicture(page, 'headcount-start');
  await finishSheet(page, 'Close');

  await tap(page, 'Announce');
  await page.getByRole('radio', { name: 'Coach A' }).click();
  await takePicture(page, 'announce');
  await textBox(page, 'Announcement').fill('We leave from the side door.');
  await page.getByRole('checkbox', { name: 'Send later' }).click();
  await takePicture(page, 'announce-later');
  await tap(page, 'Back');
  await finishSheet(page, 'Discard');

  await openSection(page, 'Updates');
  await expect(button(page, /\d+ here/).first()).toBeVisible();
  await takePicture(page, 'updates');
  await button(page, /^Read by/)
    .first()
    .click();
  await expect(button(page, /^Remind/)).toBeVisible();
  await takePicture(page, 'announcement-readers');
  await tap(page, 'Back');

  await button(page, /\d+ here, 1 away/).click();
  await expect(page.getByRole('tab', { name: 'Missing' })).toBeVisible();
  await takePicture(page, 'headcount');
  await tap(page, 'Close count');
  await takePicture(page, 'headcount-closing');
  await finishSheet(page, 'Keep counting');
  await tap(page, /Not with group/);
  await takePicture(page, 'headcount-person');
  await tap(sheet(page), /^Excuse/);
  await expect(textBox(page, 'Reason')).toBeVisible();
  await takePicture(page, 'headcount-excuse');
  await finishSheet(page, 'Close');

  // From here nothing reaches the server, so the sample stays as it was.
  cutOff();
  await tap(page, /^Chase/);
  await expect(sheet(page)).toContainText('Not sent');
  await takePicture(page, 'headcount-chase');
  await finishSheet(page, 'Close');
  await tap(page, 'Back');
  await tap(page, 'Count');
  await tap(page, 'Roll call of Coach B');
  for (const ticked of [1, 2]) {
    await button(page, /^Tick off/)
      .nth(ticked)
      .click();
    await expect(button(page, /^Undo/)).toHaveCount(ticked);
  }
  await takePicture(page, 'roll-call');
  await page.setViewportSize({ width: 320, height: 568 });
  await takePicture(page, 'roll-call-small');
});
