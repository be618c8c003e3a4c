import { amara, chiara } from '@/dev/samples/people';

import {
  expect,
  finishSheet,
  openSection,
  sheet,
  shown,
  takePicture,
  tap,
  test,
  textBox,
} from '../e2e/support';

test('flights, for an organiser', async ({ openTrip }) => {
  const { page } = await openTrip(amara);
  const show = (name: string) => page.getByRole('radio', { name }).click();
  await openSection(page, 'Flights');
  await expect(shown(page, 'Cancelled')).toBeVisible();
  await takePicture(page, 'flights');

  await tap(page, /^KL 1603/);
  await takePicture(page, 'flight-late');
  await tap(page, 'Fix: Airport pick-up');
  await takePicture(page, 'flight-fix');
  await finishSheet(page, 'Close');
  await tap(page, 'Edit');
  await takePicture(page, 'flight-edit');
  await tap(page, 'Back');
  await tap(page, 'Back');

  await tap(page, 'Rebook 6');
  await tap(page, /^New flight/);
  await sheet(page).getByRole('radio', { name: 'BA 559' }).click();
  await takePicture(page, 'flight-rebook');
  await tap(page, 'Back');

  await show('Arrivals');
  await tap(page, /KL 1603 from/);
  await takePicture(page, 'flights-arrivals');
  await show('Departures');
  await takePicture(page, 'flights-departures');
  await tap(page, /^Plan transfers/);
  await textBox(page, 'Seats per vehicle').fill('49');
  await takePicture(page, 'flights-transfers');
  await tap(page, 'Back');
  await show('No flight');
  await takePicture(page, 'flights-none');

  await tap(page, 'Add');
  await takePicture(page, 'flight-new');
  await tap(page, /^Airports, times/);
  await tap(page, /^From,/);
  await sheet(page).getByRole('searchbox').fill('rome');
  await takePicture(page, 'flight-airports');
});

test('flights, for a traveller on a small phone', async ({ openTrip }) => {
  const { page } = await openTrip(chiara, { viewport: { width: 320, height: 844 } });
  await openSection(page, 'Flights');
  await takePicture(page, 'traveller-flights');
  await tap(page, /^BA 559/);
  await takePicture(page, 'traveller-flight');
});
