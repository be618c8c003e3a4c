import type { Page } from '@playwright/test';

import { paths } from '@/data/frame/paths';
import { DAY, HOUR, MINUTE } from '@/data/time/instant';
import { formatDay } from '@/data/time/words';
import { pingAs } from '@/dev/samples/pings';
import type { Planned } from '@/dev/samples/plan';
import { earlier, runAs } from '@/dev/samples/stage';
import { sampleAdvice } from '@/dev/stand-ins/sampleAdvice';
import { refreshAdvice } from '@/functions/src/advice/refresh';
import type { Services } from '@/functions/src/services';

import {
  button,
  choose,
  dayFromNow,
  expect,
  finishSheet,
  openSection,
  setAdvice,
  savedOn,
  setScene,
  sheet,
  shown,
  tap,
  test,
} from './support';

const STADIUM = { lat: 41.9341, lng: 12.4547 };
const HOTEL = { lat: 41.9152, lng: 12.4742 };
const plan: Planned[] = [
  [1, '19:30', null, 'meal', 'Welcome dinner', { venueName: 'Hotel Flaminia', place: HOTEL }],
  [2, '12:30', null, 'meal', 'Lunch', { venueName: 'Stadio Olimpico', place: STADIUM }],
  [2, '15:10', null, 'event', 'Italy v Scotland', { venueName: 'Stadio Olimpico', place: STADIUM }],
];
const LOCATED = {
  permissions: ['geolocation'],
  geolocation: { latitude: HOTEL.lat, longitude: HOTEL.lng },
};

const pin = (page: Page, name: string) =>
  button(page.getByRole('group', { name: 'Map', exact: true }), name);

const pingOf = async ({ db }: Services, tripId: string, uid: string) =>
  (await db.collection(paths.pings(tripId)).doc(uid).get()).data();

test('a traveller finds their venues, and sees the group only while sharing', async ({
  openTrip,
  services,
}) => {
  const names = ['Mira Holt', 'Tom Reyne', 'Ola Berg', 'Dev Rao', 'Zoe Lamb'];
  const { tripId, travellers } = await setScene(services, { travellers: names, plan });
  const [mira, tom, ola, dev, zoe] = travellers;
  await pingAs(services, tripId, tom!, { lat: 41.918, lng: 12.456 }, 3 * HOUR + 10 * MINUTE);
  for (const member of [ola!, dev!])
    await pingAs(services, tripId, member, { lat: 41.926, lng: 12.47 });
  await pingAs(services, tripId, zoe!, STADIUM, 25 * HOUR);

  const { page } = await openTrip(mira!, LOCATED);
  await openSection(page, 'Map');
  await expect(button(page, /Hotel Flaminia Welcome dinner Next/)).toBeVisible();
  await pin(page, 'Stadio Olimpico').click();
  await sheet(page).getByRole('radio', { name: 'Italy v Scotland' }).click();
  await expect(page.getByRole('heading', { name: 'Italy v Scotland' })).toBeVisible();
  await tap(page, 'Back');
  await expect(pin(page, 'Tom Reyne')).toBeHidden();
  expect(await pingOf(services, tripId, mira!.uid)).toBeUndefined();

  await tap(page, 'Share');
  await expect(sheet(page)).toContainText('Only people on the trip who share theirs');
  await finishSheet(page, 'Share my location');
  await expect(pin(page, 'You')).toBeVisible();
  await expect(button(page, /Tom Reyne 3 h \d+ min ago · 2 km from you/)).toBeVisible();
  await expect(shown(page, '4 people')).toBeVisible();
  await expect(shown(page, 'Zoe Lamb')).toBeHidden();

  await pin(page, '2 people').click();
  await sheet(page).getByRole('radio', { name: 'Ola Berg' }).click();
  await expect(page.getByRole('heading', { name: 'Ola Berg' })).toBeVisible();
  await tap(page, 'Back');

  await page.getByRole('radio', { name: formatDay(dayFromNow(10), 'weekdayAndDate') }).click();
  await expect(pin(page, 'Stadio Olimpico')).toBeHidden();
  await tap(page, 'Stop');
  await expect(shown(page, 'Tom Reyne')).toBeHidden();
  await expect.poll(() => pingOf(services, tripId, mira!.uid)).toBeUndefined();
  await pin(page, 'Hotel Flaminia').click();
  await expect(page.getByRole('heading', { name: 'Welcome dinner' })).toBeVisible();
});

test('on a discreet trip, a guest is told who sees them, and that stopping needs a signal', async ({
  openTrip,
  services,
}) => {
  const { tripId, owner, travellers } = await setScene(services, {
    travellers: ['Mira Holt', 'Tom Reyne'],
    plan,
  });
  const [mira, tom] = travellers;
  await runAs(services, tripId, owner, [
    { name: 'booking.setPrivacy', input: { privacy: 'discreet' } },
  ]);
  await pingAs(services, tripId, tom!, STADIUM);
  const { page, cutOff, reconnect } = await openTrip(mira!, LOCATED);
  await openSection(page, 'Map');
  await expect(shown(page, 'Let organisers find you')).toBeVisible();
  await tap(page, 'Share');
  await expect(sheet(page)).toContainText('Only organisers who share theirs see it');
  await finishSheet(page, 'Share my location');
  await expect(pin(page, 'You')).toBeVisible();
  await expect(shown(page, 'Tom Reyne')).toBeHidden();

  cutOff();
  await tap(page, 'Stop');
  await expect(shown(page, /your last location can still be seen/)).toBeVisible();
  reconnect();
  await expect(button(page, 'Share')).toBeVisible();
  expect(await pingOf(services, tripId, mira!.uid)).toBeUndefined();
});

test('"I\'m here" sends a ping, and does not wait for the fix', async ({ openTrip, services }) => {
  const { tripId, owner, travellers } = await setScene(services, { travellers: ['Mira Holt'] });
  const mira = travellers[0]!;
  await runAs(services, tripId, mira, [{ name: 'location.share', input: { isOn: true } }]);
  await runAs(services, tripId, owner, [
    { name: 'headcount.open', input: { label: 'Coach', audience: ['all'] } },
  ]);

  const { page } = await openTrip(mira, LOCATED);
  await page.evaluate(() => {
    const locate = navigator.geolocation.getCurrentPosition.bind(navigator.geolocation);
    navigator.geolocation.getCurrentPosition = (...request) =>
      window.addEventListener('fix', () => locate(...request));
  });
  await tap(page, "I'm here");
  await expect(shown(page, /You said/)).toBeVisible();
  expect(await pingOf(services, tripId, mira.uid)).toBeUndefined();

  await page.evaluate(() => window.dispatchEvent(new Event('fix')));
  await expect.poll(() => pingOf(services, tripId, mira.uid)).toMatchObject(HOTEL);
});

test('advice falls back to its saved copy, and a change reaches the admins', async ({
  openTrip,
  services,
}) => {
  const { tripId, owner } = await setScene(services, { countryCode: 'SM' });
  await setAdvice('SM', null);
  await refreshAdvice(earlier(services, 3 * DAY), tripId, owner);
  await setAdvice('SM', 'down');

  const { page, cutOff, reconnect } = await openTrip(owner);
  await choose(page, 'Trip menu', 'Travel advice');
  await expect(shown(page, /could not be checked/)).toBeVisible();
  await expect(shown(page, /^Saved copy from \d+ \w+ \d{4}$/)).toBeVisible();
  await expect(shown(page, 'Last updated 14 Dec 2026')).toBeVisible();
  await expect(shown(page, sampleAdvice.source)).toBeVisible();

  await setAdvice('SM', { ...sampleAdvice, summary: 'A rail strike is planned.' });
  await tap(page, 'Try again');
  await expect(shown(page, 'A rail strike is planned.')).toBeVisible();
  await expect(shown(page, /^Saved copy/)).toBeHidden();

  await expect.poll(() => savedOn(page)).toContain('A rail strike');
  cutOff();
  await page.reload();
  await expect(shown(page, 'A rail strike is planned.')).toBeVisible();
  reconnect();
  await tap(page, 'Back');
  await openSection(page, 'Updates');
  await expect(shown(page, 'Travel advice for San Marino has changed')).toBeVisible();
});
