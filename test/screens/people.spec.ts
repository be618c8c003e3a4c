import { amara, guests } from '@/dev/samples/people';
import { addPeople } from '@/dev/samples/stage';

import { choice, chooseContactsFile, chooseFromMore, tick, vCard } from '../e2e/people/support';
import { expect, takePicture, test } from '../e2e/support';
import { button, finishSheet, openSection, signIn, tap } from '../e2e/support/gestures';
import { setScene, someone } from '../e2e/support/scene';

test('the roster of a large trip', async ({ openPhone }) => {
  const { page } = await openPhone();
  await signIn(page, amara.email);
  await tap(page, /Rome Rugby Weekend/);
  await openSection(page, 'People');
  await takePicture(page, 'people');
  await tap(page, /asks to join/);
  await takePicture(page, 'people-requests');
  await tap(page, 'Back');

  await tap(page, 'Select');
  await choice(page, /^Invited/).click();
  await tick(page, /^Select all/);
  await takePicture(page, 'people-select');
  await tap(page, 'Back');

  await tap(page, 'Invite');
  await takePicture(page, 'invite');
  await tap(page, 'QR code');
  await takePicture(page, 'invite-qr');
  await finishSheet(page, 'Close');
  await tap(page, 'Back');

  await page.getByRole('searchbox').fill(guests(1, 302)[0]!.displayName);
  await tap(page, /No room.*Invited$/);
  await takePicture(page, 'traveller-invited');
  await tap(page, 'Back');
  await page.getByRole('searchbox').fill('chiara');
  await tap(page, /Chiara Russo/);
  await takePicture(page, 'traveller-detail');
  await tap(page, 'More');
  await takePicture(page, 'traveller-more');
  await finishSheet(page, 'Close');
  await chooseFromMore(page, 'Remove');
  await takePicture(page, 'traveller-removing');
  await finishSheet(page, 'Close');
  await tap(page, 'Back');

  await tap(page, 'Add');
  await takePicture(page, 'person-editor');
  await tap(page, /^Add from contacts/);
  await chooseContactsFile(
    page,
    vCard('Sam Okoro', '12'),
    vCard('Tom Reyne', '020 7946 0971', 'tom@kestrel.example'),
    vCard('Tommy (home)', '020 7946 0971'),
  );
  await tick(page, /^Select all/);
  await finishSheet(page, /^Review/);
  await tap(page, /^Save/);
  await takePicture(page, 'people-contacts');
});

test('an invitation, a merge and a removal, on a small phone', async ({
  openPhone,
  openTrip,
  services,
}) => {
  const viewport = { width: 320, height: 640 };
  const [scene, { email }] = [
    await setScene(services, { travellers: ['Tom Reyne'] }),
    await someone(services, 'Mira Holt'),
  ];
  await addPeople(services, scene, [
    { name: 'Mira Holt', email },
    { name: 'Ben Holt', email },
    { name: 'Reyne, Tom' },
  ]);
  const mira = (await openPhone({ viewport })).page;
  await signIn(mira, email);
  await choice(mira, 'Mira Holt').click();
  await takePicture(mira, 'trips-invitation');

  const { page } = await openTrip(scene.owner, { viewport });
  await openSection(page, 'People');
  await takePicture(page, 'people-small');
  await tap(page, 'Merge');
  await takePicture(page, 'people-merge');
  await finishSheet(page, 'Merge');
  await tap(page, /^Tom Reyne/);
  await chooseFromMore(page, 'Remove');
  await finishSheet(page, 'Remove');
  await expect(button(page, 'Keep this code')).toBeVisible();
  await takePicture(page, 'invite-new-code');
});
