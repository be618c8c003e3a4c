import { amara, arjun, chiara } from '@/dev/samples/people';

import { expect, takePicture, test } from '../e2e/support';
import { button, openSection, signIn, tap } from '../e2e/support/gestures';
import { choose } from '../e2e/support/itinerary';

test('corporate organiser', async ({ openTrip }) => {
  const { page } = await openTrip(amara);
  await openSection(page, 'People');
  await takePicture(page, 'clients-people');
  await tap(page, 'Guests');
  await takePicture(page, 'clients-hosts');
  await page.getByRole('tab', { name: 'Companies' }).click();
  await takePicture(page, 'clients-companies');
  await tap(page, /Harbour Commissioner/);
  await takePicture(page, 'clients-guest');
  await tap(page, 'Back');
  await page.getByRole('tab', { name: 'Register' }).click();
  await takePicture(page, 'clients-register');
  await tap(page, /public official/);
  await takePicture(page, 'clients-approval');
  await tap(page, 'Change value');
  await takePicture(page, 'clients-affiliation');
  await tap(page, 'Back');
  await tap(page, 'Back');
  await tap(page, /Approved/i);
  await takePicture(page, 'clients-approved');
  await tap(page, 'Back');
  await choose(page, 'Actions', 'Values and limit');
  await takePicture(page, 'clients-values');
  await tap(page, 'Back');
  await tap(page, 'Trip report');
  await takePicture(page, 'clients-report');

  await tap(page, 'Share as PDF');
  const paper = await page.context().newPage();
  await paper.setViewportSize({ width: 720, height: 1500 });
  await paper.setContent((await page.locator('iframe[srcdoc]').getAttribute('srcdoc'))!);
  await takePicture(paper, 'clients-report-paper');
  await paper.close();
});

test('booking and questions', async ({ openTrip }) => {
  const { page } = await openTrip(amara);
  await choose(page, 'Trip menu', 'Booking and help');
  await takePicture(page, 'clients-booking');
  await tap(page, 'Edit booking');
  await takePicture(page, 'clients-booking-editor');
  await tap(page, 'Back');
  await tap(page, 'Back');
  await choose(page, 'Trip menu', 'Questions');
  await takePicture(page, 'questions');
  await tap(page, /^Which main course/);
  await takePicture(page, 'question');
  await tap(page, 'Back');
  await tap(page, 'Ask a question');
  await tap(page, 'Menu');
  await takePicture(page, 'question-editor');
});

test('host', async ({ openTrip }) => {
  const { page } = await openTrip(arjun);
  await takePicture(page, 'host-home');
  await tap(page, /^My guests/);
  await takePicture(page, 'host-guests');
  await tap(page, 'Back');
  await openSection(page, 'People');
  await takePicture(page, 'discreet-people');
});

test('family', async ({ openPhone }) => {
  const [{ page }, { page: admin }] = [await openPhone(), await openPhone()];
  await signIn(page, amara.email);
  await tap(page, /Monaco from the Harbour/);
  await expect(button(page, /answers to give/)).toBeVisible();
  await takePicture(page, 'family-home');
  await tap(page, /answers to give/);
  await takePicture(page, 'family-answers');
  await tap(page, 'Kemi Bello, Write an answer');
  await takePicture(page, 'family-written-answer');
  await tap(page, 'Back');
  await tap(page, 'Back');
  await tap(page, /^Practice day/);
  await takePicture(page, 'family-passes');
  await tap(page, 'Back');
  await openSection(page, 'People');
  await takePicture(page, 'family-people');
  await button(page, /^Kemi Bello/)
    .first()
    .click();
  await takePicture(page, 'family-child');
  await tap(page, 'Edit details');
  await takePicture(page, 'family-child-editor');

  await signIn(admin, chiara.email);
  await tap(admin, /Monaco from the Harbour/);
  await openSection(admin, 'People');
  await tap(admin, /^Amara Bello/);
  await tap(admin, 'Add a partner or child');
  await admin.getByRole('radio', { name: 'Child' }).click();
  await takePicture(admin, 'family-adding');
});
