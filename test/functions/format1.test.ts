import { paths } from '@/data/frame/paths';
import { tripLists } from '@/data/lists/tables/lists';
import { accessByUser } from '@/data/people/access';
import { tripOf } from '@/data/trips/trip';
import { runAs } from '@/dev/samples/stage';
import { runnerFor } from '@/functions/src/runner/runnerFor';
import { importIntoFirestore } from '@/test/fixtures/documents';
import { documents, tripId } from '@/test/fixtures/format-1/storedTrip.json';
import { june, PLANNING_TIME, userNamed } from '@/test/support/samples';

import { setUpServer } from './support/server';

// Every release must open this fixture. If a test fails, migrate the data: never regenerate it.

const server = setUpServer();

const readRecords = () => runnerFor(server.services).read(tripId);

describe('a format 1 stored trip', () => {
  beforeEach(async () => {
    server.time = PLANNING_TIME;
    await importIntoFirestore(server.services.db, documents);
  });

  it('loads from Firestore', async () => {
    expect(tripOf(await readRecords())).toMatchObject({
      name: 'Monaco weekend',
      startDate: '2027-06-03',
      timeZone: 'Europe/Monaco',
    });
  });

  it('produces its lists', async () => {
    const lists = tripLists(await readRecords());
    const rowCounts = Object.fromEntries(
      lists.map(({ type, table }) => [type, table().lines.length]),
    );

    expect(rowCounts).toMatchObject({
      answers: 8,
      arrivals: 5,
      coaches: 6,
      emergency: 8,
      register: 5,
      rooming: 3,
      roster: 8,
      transfers: 1,
    });
  });

  it.each(['niamh', 'mira', 'omar'])(
    'derives the access keys that are stored for %s',
    async (uid) => {
      const { keys } = accessByUser(await readRecords()).get(uid);

      expect(keys).toEqual(documents[paths.access(uid, tripId)].keys);
    },
  );

  it('accepts a command that changes records in every area', async () => {
    const { memberId } = documents[paths.access('omar', tripId)];

    await runAs(server.services, tripId, userNamed('Niamh'), [
      { name: 'member.remove', input: { memberIds: [memberId] } },
    ]);

    expect((await readRecords()).member).not.toHaveProperty([memberId]);
  });

  it('posts its scheduled announcement when it is due', async () => {
    server.time = june(6, '09:00');

    await runnerFor(server.services).runTimedWork(tripId);

    expect(Object.values((await readRecords()).announcement)).toContainEqual(
      expect.objectContaining({ body: 'The coach leaves at noon' }),
    );
  });
});
