import { pureTrip } from '@/test/support/pureTrip';

import { deliveriesFor } from '../../frame/delivery';
import { groupKey } from '../../frame/keys';
import { nextDueAt } from '../../frame/timedWork';
import { getVisibleRecords } from '../../people/viewAs';
import { HOUR } from '../../time/instant';
import { announcementsToRelease } from '../announcementCommands';
import { announcementFormSchema } from '../announcementForm';
import { describeChase } from '../chasing';
import { describeReadership, getReadership } from '../readership';
import { isUnread, seenIn } from '../seen';
import { timelineOf } from '../timeline';

let trip, tom, ola, jonah;

beforeEach(() => {
  trip = pureTrip();
  [tom, ola] = [trip.join('Tom'), trip.join('Ola')];
  jonah = trip.add('Jonah', { email: 'jonah@example.com' });
});

const post = (fields) =>
  trip.run(trip.owner, 'announcement.post', { body: 'Coach at 9', urgent: false, ...fields });
const run = (name, announcementId, input, facts) =>
  trip.run(trip.owner, `announcement.${name}`, { announcementId, ...input }, { facts });
const timelineFor = ({ id }) =>
  timelineOf(getVisibleRecords(trip.records.member[id], trip.records));

test('an announcement to some people reaches and alerts only them', () => {
  const { alerts } = post({ audience: [tom.key], urgent: true });
  expect(alerts).toMatchObject([{ memberIds: [tom.id] }]);
  expect([tom, ola].map((person) => timelineFor(person).length)).toEqual([1, 0]);
  expect(post({ audience: [] })).toEqual({ refusal: 'Choose who it is for', field: 'audience' });
});

test('a reminder goes to those who have not read it, by e-mail if they have no app', () => {
  const {
    id,
    documents: [announcement],
  } = post();
  const markers = [
    { memberId: tom.id, upTo: announcement.position, ids: [] },
    { memberId: ola.id, upTo: announcement.position - 1, ids: [] },
  ];
  expect(describeReadership(getReadership(announcement, trip.records, markers))).toBe(
    'Read by 1 of 3',
  );

  const { alerts } = run('remind', id, {}, [markers, [tom.uid, ola.uid]]);
  expect(alerts.flatMap((alert) => deliveriesFor(alert, trip.records))).toMatchObject([
    { channel: 'push', recipients: [ola.uid] },
    { channel: 'mail', recipients: ['jonah@example.com'] },
  ]);
  expect(describeChase(trip.records.chase[id])).toBe(
    'Sent by push to 1 person and by e-mail to 1 person',
  );
});

describe('a child with no account', () => {
  function addChild(lead) {
    const input = { leadId: lead.id, memberId: null, name: 'Leo', isChild: true };
    const { id } = trip.run(trip.owner, 'party.place', input);
    return trip.records.member[id];
  }
  const createReadMarker = (member) => ({ ...seenIn(timelineFor(member)), memberId: member.id });

  test('is listed as unread while the lead has not read the announcement', () => {
    const child = addChild(tom);
    const [announcement] = post().documents;
    expect(getReadership(announcement, trip.records, []).unread).toContainEqual(child);
  });

  test('is listed as read once the lead has read the announcement', () => {
    const child = addChild(tom);
    const [announcement] = post().documents;
    const markers = [createReadMarker(tom)];
    expect(getReadership(announcement, trip.records, markers).read).toContainEqual(child);
  });

  test('is listed as read if the lead is the author', () => {
    const child = addChild(trip.owner);
    const [announcement] = post().documents;
    expect(getReadership(announcement, trip.records, []).read).toContainEqual(child);
  });

  test('causes no reminder to a lead who has read the announcement', () => {
    addChild(tom);
    const { id } = post();
    const { alerts } = run('remind', id, {}, [[createReadMarker(tom)], [tom.uid, ola.uid]]);
    expect(alerts.flatMap(({ memberIds }) => memberIds)).toEqual([ola.id, jonah.id]);
  });
});

test('someone who joins a group has not read its older announcements until they look', () => {
  const { id: groupId } = trip.run(trip.owner, 'group.add', {
    name: 'Coach A',
    capacity: null,
    standsAlone: false,
    memberIds: [ola.id],
  });
  const { id } = post({ audience: [groupKey(groupId)] });
  post({ body: 'Later, to everyone' });
  const before = seenIn(timelineFor(tom));
  trip.run(trip.owner, 'group.place', {
    moves: [{ memberId: tom.id, join: [groupId], leave: [] }],
  });
  const standing = (seen) => [
    describeReadership(
      getReadership(trip.records.announcement[id], trip.records, [{ ...seen, memberId: tom.id }]),
    ),
    timelineFor(tom).filter((update) => isUnread(update, tom.id, seen)).length,
  ];

  expect(standing(before)).toEqual(['Read by 0 of 2', 1]);
  expect(standing(seenIn(timelineFor(tom)))).toEqual(['Read by 1 of 2', 0]);
});

test('a correction is unread again, alerts again if urgent, and overwrites no other', () => {
  const {
    id,
    documents: [{ position }],
  } = post({ urgent: true });
  const { alerts } = run('correct', id, { body: 'Coach at 10', was: 'Coach at 9' });
  expect(alerts).toMatchObject([
    { title: 'Correction: Monaco weekend', memberIds: [tom.id, ola.id, jonah.id] },
  ]);
  expect(isUnread(trip.records.announcement[id], tom.id, { upTo: position, ids: [] })).toBe(true);
  expect(run('correct', id, { body: 'Coach at 8', was: 'Coach at 9' }).refusal).toBe(
    'Updated by someone else',
  );
});

test('a withdrawn announcement is gone, and can no longer be pinned', () => {
  const { id } = post();
  run('withdraw', id);
  expect(timelineFor(tom)).toEqual([]);
  expect(run('pin', id, { isPinned: true }).refusal).toBe('That announcement has been withdrawn');
});

describe('sending later', () => {
  const release = () =>
    announcementsToRelease(trip.records).flatMap(
      ({ name, input }) => trip.issue(undefined, name, input).alerts,
    );

  test('reaches nobody before its time, and is then news to those who have read on', () => {
    const sendAt = trip.now + HOUR;
    expect(post({ sendAt, urgent: true }).alerts).toEqual([]);
    expect(timelineFor(tom)).toEqual([]);
    expect(nextDueAt(trip.records)).toBe(sendAt);
    const [{ position }] = post({ body: 'Meanwhile' }).documents;

    trip.now = sendAt;
    expect([...release(), ...release()]).toHaveLength(1);
    expect(
      timelineFor(tom).filter((update) => isUnread(update, tom.id, { upTo: position, ids: [] })),
    ).toMatchObject([{ body: 'Coach at 9', createdAt: sendAt, createdBy: trip.owner.id }]);
  });

  test('sendNow publishes the announcement immediately', () => {
    const { id } = post({ sendAt: trip.now + HOUR });
    run('sendNow', id);
    expect(timelineFor(tom)).toMatchObject([{ id, createdAt: trip.now }]);
  });

  test('sendNow cancels the scheduled release', () => {
    const { id } = post({ sendAt: trip.now + HOUR });
    run('sendNow', id);
    expect(announcementsToRelease(trip.records)).toEqual([]);
  });

  test('a repeated sendNow sends no second alert', () => {
    const { id } = post({ sendAt: trip.now + HOUR, urgent: true });
    expect(run('sendNow', id).alerts).toHaveLength(1);
    expect(run('sendNow', id).alerts).toEqual([]);
  });

  test('refuses a time that has passed', () => {
    expect(post({ sendAt: trip.now })).toEqual({
      refusal: 'That time has passed',
      field: 'sendAt',
    });
  });

  test('sends nothing on a trip that has been archived', () => {
    post({ sendAt: trip.now + HOUR, urgent: true });
    trip.run(trip.owner, 'trip.archive', {});
    expect([...release(), ...timelineFor(tom), ...announcementsToRelease(trip.records)]).toEqual(
      [],
    );
  });

  test('reads the time in the trip’s zone, and refuses one that the clocks skip', () => {
    const read = (time) =>
      announcementFormSchema('Europe/Paris').safeParse({
        body: 'Good morning',
        urgent: false,
        audience: ['all'],
        isLater: true,
        sendAt: { day: '2027-03-28', time, pass: null },
      });
    expect(read('07:00').data.sendAt).toBe(Date.parse('2027-03-28T05:00Z'));
    expect(read('02:30').error.issues).toMatchObject([{ path: ['sendAt'] }]);
  });
});
