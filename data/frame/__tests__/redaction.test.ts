import { clientsTrip } from '@/test/support/clientsTrip';
import { personNamed } from '@/test/support/pureTrip';
import { june } from '@/test/support/samples';

import { getVisibleRecords } from '../../people/viewAs';
import { countChoices } from '../../updates/countChoices';
import { catchUp, emptyCopy } from '../copy';

let trip, mira, tom, ola;
beforeEach(() => {
  trip = clientsTrip();
  [mira, tom, ola] = ['Mira', 'Tom', 'Ola'].map((name) => trip.join(name));
});

const postAnnouncement = (...audience) =>
  trip.send('announcement.post', { body: 'Lobby at six', urgent: false, audience });
const getSynced = (member, kind) => Object.values(trip.getSyncedRecords(member)[kind]);
const getRecipientIds = (documents) => documents.flatMap(({ recipientId }) => recipientId ?? []);

describe('a headcount for an experience', () => {
  beforeEach(() => {
    trip.claim(trip.addExperience({ places: 2 }), mira, tom, ola);
    const choice = countChoices(trip.records, trip.now).find(({ name }) => name === 'Garage tour');
    trip.send('headcount.open', choice);
  });

  test('reaches a member who has a place with only their own key', () => {
    expect(getSynced(mira, 'headcount')).toMatchObject([
      { audience: [mira.key], readers: [mira.key] },
    ]);
  });

  test('does not reach the waiting list', () => {
    expect(getSynced(ola, 'headcount')).toEqual([]);
  });

  test('reaches admins unredacted', () => {
    expect(getSynced(trip.owner, 'headcount')).toMatchObject([{ audience: [mira.key, tom.key] }]);
  });
});

test('the announcement of a moved fixture does not expose who has a place on its experience', () => {
  trip.editItem(trip.raceId, { audience: [`package:${trip.addPackage('Gold', 9, [ola])}`] });
  trip.claim(trip.addExperience({ places: 2 }, { fixtureId: trip.raceId }), mira, tom);
  const { documents } = trip.send('item.edit', {
    itemId: trip.raceId,
    from: { startAt: trip.records.item[trip.raceId].startAt },
    to: { startAt: june(6, '14:00') },
    tell: true,
  });

  for (const reader of [ola, tom]) {
    expect(getSynced(reader, 'announcement')).toHaveLength(1);
    expect(JSON.stringify(trip.readableBy(reader, documents))).not.toContain(mira.id);
  }
});

test('a lead’s copy keeps the keys of their party', () => {
  const leo = trip.addToParty(mira, 'Leo', true);
  postAnnouncement(mira.key, leo.key, tom.key);
  expect(getSynced(mira, 'announcement')).toMatchObject([{ audience: [mira.key, leo.key] }]);
});

test('View as shows the copy that the member syncs', () => {
  postAnnouncement(mira.key, tom.key);
  const { announcement } = getVisibleRecords(trip.records.member[mira.id], trip.records);
  expect(Object.values(announcement)).toEqual(getSynced(mira, 'announcement'));
});

test('joining writes only the new member’s copy', () => {
  const zoe = trip.add('Zoe', { email: personNamed('Zoe').email });
  postAnnouncement(mira.key, zoe.key);
  expect(getRecipientIds(trip.tryCode(personNamed('Zoe')).documents)).toEqual([zoe.id]);
});

test('removing a member rewrites no other member’s copy', () => {
  postAnnouncement(mira.key, tom.key, ola.key);
  expect(getRecipientIds(trip.remove(tom).documents)).toEqual([]);
});

test('a member who is removed from the audience loses their synced copy', () => {
  const { id } = trip.ask({ audience: [mira.key, tom.key, ola.key] });
  const before = catchUp(emptyCopy, trip.readableBy(tom, trip.documents));
  const edit = { id, from: { audience: [tom.key] }, to: { audience: [] } };
  const after = catchUp(before, trip.readableBy(tom, trip.send('question.edit', edit).documents));

  expect(Object.keys(before.records.question)).toEqual([id]);
  expect(after.records.question).toEqual({});
});

test('deleting a record deletes its copies from the database', () => {
  const { id } = trip.ask({ audience: [mira.key, tom.key] });
  expect(getRecipientIds(trip.documents)).toEqual([mira.id, tom.id]);
  trip.send('question.delete', { id });
  expect(getRecipientIds(trip.documents)).toEqual([]);
});

test('a package’s old drop does not remove the copy of a lead who later gets that package', () => {
  const leo = trip.addToParty(mira, 'Leo', true);
  const [juniorId, goldId] = [
    trip.addPackage('Junior', 9, [leo]),
    trip.addPackage('Gold', 9, [ola]),
  ];
  const audience = [`package:${juniorId}`, `package:${goldId}`];
  const id = trip.addExperience({ places: 2 }, { audience });
  trip.editItem(id, { audience: [`package:${juniorId}`] });
  trip.givePackage(goldId, mira);

  expect(getSynced(mira, 'experience')).toMatchObject([{ id }]);
});

test('the server, which reads every document in any order, gets the unredacted record', () => {
  const audience = [`package:${trip.addPackage('Gold', 9, [ola])}`, mira.key, tom.key];
  const { id } = postAnnouncement(...audience);
  trip.givePackage(null, ola);

  for (const documents of [trip.documents, trip.documents.reverse()]) {
    expect(catchUp(emptyCopy, documents).records.announcement[id].audience).toEqual(audience);
  }
});
