import { range } from 'es-toolkit';

import { statusWords } from '@/data/flights/words';
import { paths } from '@/data/frame/paths';
import { HOUR, MINUTE } from '@/data/time/instant';
import { timetabled } from '@/dev/samples/flights';
import { retryDeliveries } from '@/functions/src/deliveries/retryDeliveries';
import { refreshOnOpening } from '@/functions/src/flights/refresh';
import { tick } from '@/functions/src/tick';

import { at, RACE } from '../support/samples';
import { refused } from './support/call';
import { setUpServer } from './support/server';
import { newcomer, storedTrip } from './support/trip';

jest.mock('firebase-functions/logger');

const server = setUpServer();

const DATE = '2027-06-03';
/** Leaves at 12:00 UTC, and lands at 14:00. */
const BA283 = timetabled('BA283', DATE, 'LHR 13:00 5', 'NCE 16:00 1');

/** Mira, a co-admin, and Tom are on the leg. Niamh, the owner, and Ola are not. */
async function scene({ number = 'BA283', typed = {} } = {}) {
  const lookUp = jest.fn(async () => [BA283]);
  server.services.flights = async () => ({ lookUp });
  const trip = await storedTrip(server);
  const [mira, tom, ola] = await trip.bringIn('Mira', 'Tom', 'Ola');
  await trip.send('member.setRole', { memberId: mira.memberId, role: 'coadmin' });
  await trip.send('leg.add', {
    number,
    date: DATE,
    direction: 'in',
    memberIds: [mira.memberId, tom.memberId],
    typed,
  });
  const leg = async () => (await trip.all('leg'))[0];
  const call = { tripId: trip.tripId, legIds: [(await leg()).id] };
  const open = (user = tom, services = server.services) => refreshOnOpening(services, call, user);

  /** Ticks at each time on an instance with nothing in memory, and gives those at which the source was asked. */
  async function askedAmong(...times) {
    const asked = [];
    for (const time of times) {
      lookUp.mockClear();
      server.time = at(`2027-06-${time}Z`);
      await tick({ ...server.services });
      asked.push(...lookUp.mock.calls.map(() => time));
    }
    return asked;
  }
  return { trip, mira, tom, ola, lookUp, leg, open, askedAmong };
}

async function pushed() {
  await retryDeliveries(server.services);
  return server.pushes
    .filter(({ title }) => /^(BA|QF) /.test(title))
    .flatMap(({ userIds }) => userIds)
    .sort();
}

test('the tick asks every 30 minutes, from 6 hours before departure until landing', async () => {
  const { lookUp, open, askedAmong } = await scene();
  await open();
  expect(
    await askedAmong('03T05:59', '03T06:00', '03T06:01', '03T06:29', '03T06:30', '03T13:30'),
  ).toEqual(['03T06:00', '03T06:30', '03T13:30']);
  lookUp.mockResolvedValue([{ ...BA283, status: 'landed' }]);
  expect(await askedAmong('03T14:00', '03T14:30')).toEqual(['03T14:00']);
});

test('a leg that never reports landing stops being asked about', async () => {
  const { trip, open, askedAmong } = await scene();
  await open();
  expect(await askedAmong('03T19:30', '03T20:00', '04T09:00')).toEqual(['03T19:30']);
  expect(
    (await server.services.db.doc(paths.trip(trip.tripId)).get()).get('flightsDueAt'),
  ).toBeNull();
});

test('a leg with no known time is asked about on its day', async () => {
  const { lookUp, askedAmong } = await scene();
  lookUp.mockResolvedValue([]);
  expect(await askedAmong('02T21:59', '02T22:00', '03T21:30', '05T09:00')).toEqual([
    '02T22:00',
    '03T21:30',
  ]);
});

test('three refreshes that say cancelled push once to each traveller and admin', async () => {
  const { trip, mira, tom, lookUp, leg, askedAmong } = await scene();
  lookUp.mockResolvedValue([{ flightIata: 'BA283', date: DATE, status: 'cancelled' }]);
  expect(await askedAmong('03T06:00', '03T06:30', '03T07:00')).toHaveLength(3);
  expect(statusWords(await leg())).toBe('Cancelled');
  expect(await pushed()).toEqual([mira.uid, tom.uid, trip.owner.uid].sort());
});

test('200 openings make one call, the next comes 10 minutes on, and no news is no commit', async () => {
  const { trip, tom, lookUp, leg, open } = await scene();
  const instances = range(4).map(() => ({ ...server.services }));
  await Promise.all(range(200).map((count) => open(tom, instances[count % 4])));
  server.pass(10 * MINUTE - 1);
  await open();
  expect(lookUp).toHaveBeenCalledTimes(1);

  const log = await trip.log();
  server.pass(1);
  expect(await open()).toEqual({ [(await leg()).id]: server.time });
  expect(lookUp).toHaveBeenCalledTimes(2);
  expect(await trip.log()).toEqual(log);
});

test('only those who can read a leg can have it checked', async () => {
  const { ola, lookUp, open } = await scene();
  expect(await open(ola)).toEqual({});
  await expect(open(await newcomer(server, 'Zoe'))).rejects.toMatchObject(
    refused('permission-denied'),
  );
  expect(lookUp).not.toHaveBeenCalled();
});

const cancelled = (flightIata, more) => ({ flightIata, date: DATE, status: 'cancelled', ...more });

test.each([
  ['fails', () => Promise.reject(new Error('Down'))],
  ['has only QF10 and QF11', async () => [cancelled('QF10'), { ...BA283, flightIata: 'QF11' }]],
  ['answers for another day', async () => [cancelled('QF1', { date: '2027-06-04' })]],
  ['answers with a page', async () => '<html>'],
  ['has a status of its own', async () => [cancelled('QF1', { status: 'boarding soon' })]],
  ['gives a time with no zone', async () => [cancelled('QF1', { schedDep: '2027-06-03 10:00' })]],
  [
    'lands before it leaves',
    async () => [cancelled('QF1', { schedDep: BA283.schedArr, schedArr: BA283.schedDep })],
  ],
])('a source that %s leaves the typing, with no status and no push', async (_, answer) => {
  const { lookUp, leg, open } = await scene({ number: 'QF1', typed: { depTerminal: '3' } });
  lookUp.mockImplementation(answer);
  await open();
  expect(await leg()).toMatchObject({ number: 'QF1', typed: { depTerminal: '3' }, report: null });
  expect(statusWords(await leg())).toBe('Status unavailable');
  expect(await pushed()).toEqual([]);
});

test('an airport that the library lacks does not hide a cancellation', async () => {
  const { lookUp, leg, open } = await scene();
  lookUp.mockResolvedValue([cancelled('BA283', { depIata: 'ZZZ' })]);
  await open();
  expect(statusWords(await leg())).toBe('Cancelled');
});

test('with no source set, an old status stops being shown as current', async () => {
  const { leg, open, askedAmong } = await scene();
  await open();
  server.services.flights = async () => undefined;
  await askedAmong('03T06:00');
  expect(statusWords(await leg())).toBe('Status unavailable');
});

test('a source that never answers holds up no command, and is given up on', async () => {
  const { trip, lookUp, leg, open } = await scene();
  await open();
  server.pass(HOUR);
  const asked = new Promise((resolve) =>
    lookUp.mockImplementation((_number, _date, signal) => new Promise(() => resolve(signal))),
  );
  const opening = open();
  const signal = await asked;

  expect(await trip.send('item.add', RACE)).toMatchObject({ status: 'done' });
  expect(signal.aborted).toBe(false);
  await opening;
  expect(statusWords(await leg())).toBe('Status unavailable');
});
