import { setUpWorld } from '@/test/support/world';

import { discarded } from '../outbox/outboxSlice';

const world = setUpWorld();

test('the author is told of a waiting change that was damaged, and the others land', async () => {
  const { mira, tom, trip, race } = await world.party();
  mira.line.set({ offline: true });
  const lost = await mira.editItem(trip, race, { notes: 'Gate B' });
  await mira.editItem(trip, race, { dressCode: 'Jackets' });
  mira.disk.rows.set(mira.disk.namesWith(lost)[0], '{"tripId":"');
  mira.restart({ offline: false });
  await world.pass();

  expect(tom.shown(trip).item[race]).toMatchObject({ notes: 'Gate A', dressCode: 'Jackets' });
  expect(mira.state.outbox).toMatchObject([
    { tripId: trip, status: 'refused', reason: expect.stringContaining('damaged') },
  ]);

  mira.dispatch(discarded(lost));
  await world.pass();
  expect(mira.disk.namesWith('/outbox/')).toEqual([]);
});
