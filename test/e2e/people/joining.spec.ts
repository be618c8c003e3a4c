import { stageHotel } from '@/dev/samples/rooms';
import { addPeople } from '@/dev/samples/stage';

import { expect, mailTo, test } from '../support';
import { button, finishSheet, openSection, shown, signIn, tap, textBox } from '../support/gestures';
import { choose } from '../support/itinerary';
import { newAddress, setScene, someone } from '../support/scene';
import { choice } from './support';

test('an invitation by e-mail is accepted as one of two rows, and keeps its room', async ({
  openTrip,
  openPhone,
  services,
}) => {
  const [scene, { email }] = [await setScene(services), await someone(services, 'Mira Holt')];
  const [miraId] = await addPeople(services, scene, [
    { name: 'Mrs Holt', email: email.toUpperCase() },
    { name: 'Ben Holt', email },
  ]);
  await stageHotel(services, scene, 'Villa Flaminia', [['214', 'single', miraId!]]);
  const subjects = async () => (await mailTo(email)).map(({ subject }) => subject);

  const { page } = await openTrip(scene.owner);
  await choose(page, 'Trip menu', 'Invite people');
  for (const subject of ['You are invited to', 'Reminder: you are invited to']) {
    await tap(page, 'Send e-mail');
    await finishSheet(page, 'Send');
    await expect.poll(subjects).toContain(`${subject} Rome Rugby Weekend`);
  }
  expect(await subjects()).toHaveLength(2);

  const link = /http\S+/.exec((await mailTo(email))[0]!.text)![0];
  const mira = (await openPhone({ path: link })).page;
  await signIn(mira, email);
  await expect(button(mira, 'Accept')).toBeDisabled();
  await choice(mira, 'Ben Holt').click();
  await tap(mira, 'Decline');
  await finishSheet(mira, 'Decline');
  await expect(choice(mira, 'Ben Holt · declined')).toBeVisible();
  await choice(mira, 'Mrs Holt').click();
  await tap(mira, 'Accept');
  await openSection(mira, 'People');
  await expect(button(mira, 'Mira Holt You · Room 214 Joined')).toBeVisible();
  await tap(mira, 'Ben Holt Declined');
  await expect(shown(mira, 'No details to show')).toBeVisible();
});

test('a link outlasts a reload, sign-in and first run, and its user waits for approval', async ({
  openTrip,
  openPhone,
  services,
}) => {
  const { page } = await openTrip((await setScene(services)).owner);
  await choose(page, 'Trip menu', 'Invite people');
  await choice(page, 'Only people on the roster').click();
  await expect(choice(page, 'Only people on the roster')).toBeChecked();
  await tap(page, 'Copy link');
  await expect(shown(page, 'Link copied')).toBeVisible();

  const tom = (await openPhone({ path: await page.evaluate(() => navigator.clipboard.readText()) }))
    .page;
  await expect(textBox(tom, 'E-mail')).toBeVisible();
  await tom.goto('/');
  await signIn(tom, newAddress('Tom'));
  await textBox(tom, 'Your name').fill('Tom Reyne');
  await tap(tom, /^Save/);
  await tap(tom, 'Join trip');
  await expect(shown(tom, /This trip is by invitation/)).toBeVisible();

  await choice(page, 'Anyone, once approved').click();
  await expect(choice(page, 'Anyone, once approved')).toBeChecked();
  await tap(tom, 'Join trip');
  await expect(shown(tom, 'Request sent')).toBeVisible();

  await tap(page, 'Back');
  await openSection(page, 'People');
  await tap(page, /^1 person asks to join/);
  await tap(page, 'Approve Tom Reyne');
  await expect(shown(page, 'Nobody is waiting')).toBeVisible();
  await expect(tom.getByRole('tab', { name: 'Itinerary' })).toBeVisible();
});
