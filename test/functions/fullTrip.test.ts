import { chunk, keyBy, range } from 'es-toolkit';

import { paths } from '@/data/frame/paths';
import { MAX_MEMBERS } from '@/data/people/members';
import { MINUTE } from '@/data/time/instant';
import { inviteCodeOf } from '@/dev/samples/stage';

import { newId, profileNamed, userNamed } from '../support/samples';
import { callAs, refused } from './support/call';
import { setUpServer } from './support/server';
import { newInstance, storedTrip } from './support/trip';

const server = setUpServer();
const AT_ONCE = 50;

test(
  '499 people join 50 at a time through three instances, none is lost, and the next is told it is full',
  async () => {
    const { db } = server.services;
    const trip = await storedTrip(server);
    const code = await inviteCodeOf(server.services, trip.tripId);
    const everyone = range(MAX_MEMBERS).map((number) => userNamed(`guest${number}`));
    const [latecomer, ...guests] = everyone;
    const profiles = db.batch();
    for (const { uid } of everyone) profiles.set(db.doc(paths.profile(uid)), profileNamed(uid));
    await profiles.commit();

    const instances = range(3).map(() => newInstance(server));
    const join = (user, index = 0) =>
      callAs(user, instances[index % instances.length].joinTrip, { operationId: newId(), code });
    for (const crowd of chunk(guests, AT_ONCE)) await Promise.all(crowd.map(join));

    const members = keyBy(await trip.all('member'), ({ id }) => id);
    const accesses = await db.getAll(
      ...guests.map(({ uid }) => db.doc(paths.access(uid, trip.tripId))),
    );
    expect(Object.keys(members)).toHaveLength(500);
    expect(accesses.map((access) => members[access.get('memberId')])).toMatchObject(
      guests.map(({ uid }) => ({ uid, name: uid, rsvp: 'joined' })),
    );
    await expect(join(latecomer)).rejects.toMatchObject(
      refused('failed-precondition', 'This trip is full'),
    );
  },
  5 * MINUTE,
);
