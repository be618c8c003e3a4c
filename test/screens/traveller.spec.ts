import { chiara } from '@/dev/samples/people';

import { button, expect, openSection, signIn, takePicture, tap, test } from '../e2e/support';

test('a traveller', async ({ openPhone }) => {
  const { page } = await openPhone();
  await signIn(page, chiara.email);
  await tap(page, /Rome Rugby Weekend/);
  await expect(button(page, "I'm here")).toBeVisible();
  await takePicture(page, 'traveller-itinerary');
  await openSection(page, 'Updates');
  await takePicture(page, 'traveller-updates');

  await tap(page, 'Back');
  await tap(page, /Monaco/);
  await takePicture(page, 'itinerary-to-come');
});
