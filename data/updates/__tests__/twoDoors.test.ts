import { uniq } from 'es-toolkit';

import { newId } from '@/test/support/samples';
import { setUpWorld } from '@/test/support/world';

import { MINUTE } from '../../time/instant';
import { findCount, lastClosedIds } from '../counts';
import { stillMissing } from '../roll';

const world = setUpWorld();
let niamh, mira, tom, ola, trip;

beforeEach(async () => {
  [niamh, mira, tom, ola] = [
    await world.phoneOf('Niamh'),
    await world.phoneOf('Mira'),
    await world.phoneOf('Tom'),
    await world.phoneOf('Ola'),
  ];
  trip = await world.tripOf(niamh, { coadmins: [mira], travellers: [tom, ola] });
  for (const phone of [niamh, mira]) phone.line.set({ offline: true });
});

async function callRoll(admin, ticked, { label = 'Coach', closes = false } = {}) {
  const headcountId = newId();
  await admin.queue(trip, 'headcount.callRoll', {
    id: headcountId,
    label,
    afterIds: lastClosedIds(admin.shown(trip)),
  });
  await admin.queue(trip, 'headcount.mark', {
    headcountId,
    memberId: ticked.memberId(trip),
    presence: 'here',
  });
  if (closes) await admin.queue(trip, 'headcount.close', { headcountId });
  await world.pass(MINUTE);
  return headcountId;
}

async function reconnect(...phones) {
  for (const phone of phones) {
    phone.restart({ offline: false });
    await world.pass(MINUTE);
  }
  expect(phones.flatMap(({ state }) => state.outbox)).toEqual([]);
}

const countsOn = (phone) => Object.values(phone.shown(trip).headcount);

test.each([
  ['in order', 1],
  ['the other way round', -1],
])('two roll calls started offline become one, arriving %s', async (_, way) => {
  const ids = [await callRoll(niamh, tom), await callRoll(mira, ola)];
  await reconnect(...(way > 0 ? [niamh, mira] : [mira, niamh]));

  for (const phone of [niamh, mira]) {
    const records = phone.shown(trip);
    expect(uniq(ids.map((id) => findCount(records, id)))).toEqual(countsOn(phone));
    expect(countsOn(phone).map((count) => stillMissing(count, records, []))).toEqual([[]]);
  }
});

test('they become one even if each admin closed their own', async () => {
  await callRoll(niamh, tom, { closes: true });
  await callRoll(mira, ola, { closes: true });
  await reconnect(niamh, mira);
  expect(Object.values(niamh.shown(trip).headcountResult)).toMatchObject([
    { tally: { here: 2, noAnswer: 0 }, missingIds: [] },
  ]);
  expect(niamh.shown(trip).closedRoll).toEqual({});
});

test('a count that is run again offline starts empty', async () => {
  await callRoll(niamh, tom, { closes: true });
  const again = await callRoll(niamh, ola);
  await reconnect(niamh);
  const records = niamh.shown(trip);
  expect(stillMissing(records.headcount[again], records, []).map(({ uid }) => uid)).toEqual(
    expect.arrayContaining([tom.uid]),
  );
});

test.each([
  ['for another thing', 'Boat', 0],
  ['half an hour later', 'Coach', 30 * MINUTE],
])('a count of the same people %s stays apart', async (_, label, wait) => {
  await callRoll(niamh, tom);
  await world.pass(wait);
  await callRoll(mira, ola, { label });
  await reconnect(niamh, mira);
  expect(countsOn(niamh)).toHaveLength(2);
});
