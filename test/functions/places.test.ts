import { range, sortBy } from 'es-toolkit';

import { HAS_PLACE } from '@/data/experiences/records';
import { allotmentFormOf, allotmentFormSchema } from '@/data/passes/form';
import { HOUR } from '@/data/time/instant';
import { tick } from '@/functions/src/tick';

import { RACE } from '../support/samples';
import { setUpServer } from './support/server';
import { newInstance, storedTrip } from './support/trip';

const server = setUpServer();

async function tourOn(trip, to, item) {
  const { id } = await trip.send('item.add', {
    ...RACE,
    title: 'Paddock tour',
    type: 'experience',
    ...item,
  });
  await trip.send('experience.edit', { id, from: {}, to });
  return id;
}

test('50 people claiming 12 places at once get exactly 12, and 38 wait in order', async () => {
  const trip = await storedTrip(server);
  const guests = await trip.bringIn(...range(50).map((number) => `Guest${number}`));
  const itemId = await tourOn(trip, { places: 12 });
  const instances = range(10).map(() => newInstance(server));

  const outcomes = await Promise.all(
    guests.map(async (as, number) => ({
      ...(await trip.send('place.claim', { itemId }, { as, to: instances[number % 10] })),
      memberId: as.memberId,
    })),
  );

  const claims = await trip.all('claim');
  const positionOf = ({ memberId }) => claims.find((claim) => claim.memberId === memberId).position;
  expect(claims).toHaveLength(50);
  expect(sortBy(outcomes, ['visibleAt']).map(positionOf)).toEqual([
    ...Array(12).fill(HAS_PLACE),
    ...range(1, 39),
  ]);
  expect(await trip.all('experience')).toMatchObject([{ places: 12, taken: 12 }]);
});

test('of two admins who give the last seat, or the last package, at once, one is refused', async () => {
  const trip = await storedTrip(server);
  const [mira] = await trip.bringIn('Mira');
  await trip.send('member.setRole', { memberId: mira.memberId, role: 'coadmin' });
  const { id: itemId } = await trip.send('item.add', RACE);
  const { id: packageId } = await trip.send('package.add', {
    name: 'Gold',
    includes: '',
    bought: 1,
  });
  const held = allotmentFormSchema.parse({ ...allotmentFormOf(), seats: 'Row A, seat 1' });
  const { id: allotmentId } = await trip.send('allotment.add', { itemId, ...held });

  for (const name of ['pass.assign', 'package.give']) {
    const outcomes = await Promise.all(
      [trip.owner, mira].map((as) => {
        const moves = [{ memberId: as.memberId, packageId, seat: { allotmentId, number: 1 } }];
        return trip.send(name, { itemId, moves }, { as, to: newInstance(server) });
      }),
    );
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['done', 'refused']);
  }
});

test('the tick reveals a surprise at its time, once', async () => {
  const trip = await storedTrip(server);
  await tourOn(trip, { places: 12, revealsBefore: HOUR }, { state: 'draft' });
  async function readersAt(time) {
    server.time = time;
    await Promise.all([tick(server.services), tick({ ...server.services })]);
    return [...(await trip.all('item')), ...(await trip.all('experience'))].flatMap(
      ({ readers }) => readers,
    );
  }

  expect(await readersAt(RACE.startAt - HOUR - 1)).toEqual(['admins', 'admins']);
  expect(await readersAt(RACE.startAt - HOUR)).toEqual(['all', 'all']);
  expect(await trip.all('notice')).toMatchObject([{ news: 'revealed' }]);
});
