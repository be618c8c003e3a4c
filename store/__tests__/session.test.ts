import { noop } from 'es-toolkit';

import { DAY, MINUTE } from '@/data/time/instant';
import { setUpWorld } from '@/test/support/world';

import { signIn, signOut } from '../accountRequests';
import { selectIsOnline } from '../sync/connection';

const world = setUpWorld();

let niamh, mira, tom, trip, race;
beforeEach(async () => ({ niamh, mira, tom, trip, race } = await world.party()));

test('a start in flight mode opens the saved trip, without waiting to hear of the sign-in', async () => {
  tom.kill();
  await world.pass(DAY);
  tom.backend.watchUser = () => noop;
  tom.restart({ offline: true });
  await world.pass(MINUTE);

  expect(selectIsOnline(tom.state)).toBe(false);
  expect(tom.state.session.account).toMatchObject({
    email: 'tom@example.com',
    profile: { displayName: 'Tom' },
    departures: [],
  });
  expect(tom.shown(trip).item[race].title).toBe('Race');
});

test('what needs a connection fails at once without one, and is not sent later', async () => {
  mira.line.set({ offline: true });
  const post = mira.ask(trip, 'announcement.post', { body: 'Coach at 9', urgent: false });
  await expect(post).rejects.toThrow('no network');
  mira.line.set({ offline: false });
  await world.pass(MINUTE);
  expect(tom.shown(trip).announcement).toEqual({});
});

test('signing out leaves nothing, even offline with changes unsent', async () => {
  mira.line.set({ offline: true });
  await mira.editItem(trip, race, { notes: 'Gate B' });
  await mira.dispatch(signOut());
  await world.pass(MINUTE);

  expect([...mira.disk.rows.keys()]).toEqual([]);
  const { session, trips, outbox } = mira.state;
  expect([session, trips, outbox]).toEqual([{ hasStarted: true }, {}, []]);
});

test('signing out leaves nothing of the saves before it and after it', async () => {
  mira.disk.writeTime = 100;
  await niamh.editItem(trip, race, { title: 'Grand Prix' });
  await world.pass(75);
  void mira.editItem(trip, race, { notes: 'Gate B' }).catch(noop);
  void mira.dispatch(signOut());
  await world.pass(10);
  void mira.editItem(trip, race, { notes: 'Gate D' }).catch(noop);
  await world.pass(MINUTE);

  expect([...mira.disk.rows.keys()]).toEqual([]);
  expect(mira.state.outbox).toEqual([]);
});

test('a lapsed sign-in keeps its outbox for that user, and from the next', async () => {
  mira.disk.writeTime = 100;
  void mira.editItem(trip, race, { notes: 'Gate B' });
  await mira.backend.signOut();
  await mira.dispatch(signIn({ email: 'ola@example.com' }));
  await world.pass();
  expect([mira.state.trips, mira.state.outbox]).toEqual([{}, []]);
  expect([...mira.disk.rows.keys()].filter((name) => name.includes('/mira/'))).toEqual([
    expect.stringContaining('/outbox/'),
  ]);

  void mira.dispatch(signOut());
  await world.pass();
  await mira.dispatch(signIn({ email: mira.email }));
  await world.pass();
  expect(tom.shown(trip).item[race].notes).toBe('Gate B');
});

test('a phone stopped while it opens its saved copy follows nothing', async () => {
  tom.restart();
  tom.kill();
  tom.backend.recordsRead = 0;
  await niamh.editItem(trip, race, { notes: 'Gate B' });
  await world.pass();
  expect(tom.backend.recordsRead).toBe(0);
});
