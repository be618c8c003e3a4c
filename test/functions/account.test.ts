import { omit, range, uniq } from 'es-toolkit';

import { catchUp, emptyCopy } from '@/data/frame/copy';
import { memberKey } from '@/data/frame/keys';
import { paths } from '@/data/frame/paths';
import { imprintOf } from '@/data/lists/sent/imprint';
import { tripLists } from '@/data/lists/tables/lists';
import { findNamed } from '@/data/text/sameName';
import { MINUTE } from '@/data/time/instant';
import { pingAs } from '@/dev/samples/pings';
import { announcing } from '@/dev/samples/plan';
import { addPeople, answerAs, bringIn, inviteCodeOf, signUp } from '@/dev/samples/stage';
import { deleteAccount } from '@/functions/src/account/deleteAccount';
import { deletionMark } from '@/functions/src/account/deletionMark';
import { exportAccount } from '@/functions/src/account/exportAccount';
import { firestoreLedger } from '@/functions/src/runner/firestoreLedger';
import { storeCode } from '@/functions/src/sign-in/codes';
import { verifyCode } from '@/functions/src/sign-in/verifyCode';
import { tick } from '@/functions/src/tick';
import { sendInvitations } from '@/functions/src/trips/invitations';
import { newId, RACE } from '@/test/support/samples';

import { callAs, refused } from './support/call';
import { documentsHolding } from './support/search';
import { setUpServer } from './support/server';
import { documentsIn, newInstance, storedTrip } from './support/trip';

jest.mock('firebase-functions/logger');

const server = setUpServer();

const ZOFIA = {
  email: 'zofia.q@example.com',
  displayName: 'Zofia Quennell',
  phoneE164: '+442079460777',
  dietary: 'No lupin',
  emergencyName: 'Bartek Quennell',
  emergencyPhoneE164: '+442079460778',
};
const PLACE = { lat: 43.731234, lng: 7.421234 };
const WORK = { company: 'Vistula Freight', jobTitle: 'Harbour master' };
const TRACES = [...Object.values({ ...ZOFIA, ...WORK }), 'Zofia', '7946 0777', String(PLACE.lat)];

let services, trip, zofia, tom, forgotten;
const tracesLeft = () => documentsHolding(services.db, ...TRACES);

async function done(onTrip, ...order) {
  const outcome = await onTrip.send(...order);
  expect(outcome).toMatchObject({ status: 'done' });
  return outcome.id;
}

/** Zofia helps to run Niamh's trip, and has a part in everything on it. */
beforeEach(async () => {
  ({ services } = server);
  forgotten = [];
  const push = await services.push();
  services.push = async () => ({ ...push, forget: async (uid) => void forgotten.push(uid) });

  trip = await storedTrip(server);
  [tom] = await trip.bringIn('Tom');
  [zofia] = await bringIn(services, trip.tripId, [await signUp(services, ZOFIA)]);
  const { memberId } = zofia;
  const memberIds = [memberId, tom.memberId];

  await services.auth.createUser({ uid: zofia.uid });
  await services.db.doc(paths.notifications(zofia.uid)).set({ muted: ['headcounts'] });
  await done(trip, 'member.setRole', { memberId, role: 'coadmin' });
  await done(trip, 'member.edit', { memberId, from: { notes: '' }, to: { notes: 'Key client' } });
  const itemId = await done(
    trip,
    'item.add',
    { ...RACE, audience: [memberKey(memberId)] },
    { as: zofia },
  );
  const packageId = await done(trip, 'package.add', { name: 'Gold', includes: '', bought: 60 });
  await done(trip, 'package.give', { moves: [{ memberId, packageId }] });
  const seats = { area: '', gate: '', block: '7B', row: '22', first: 1, last: 30, packageId };
  const allotmentId = await done(trip, 'allotment.add', {
    itemId,
    admission: 'seats',
    allotments: [seats],
  });
  await done(trip, 'pass.assign', {
    itemId,
    moves: [{ memberId, seat: { allotmentId, number: 9 } }],
  });
  await done(trip, 'group.add', { name: 'Coach A', capacity: 49, standsAlone: false, memberIds });
  await done(trip, 'leg.add', {
    number: 'BA1',
    date: '2027-06-03',
    direction: 'in',
    memberIds,
    typed: {},
  });
  const hotelId = await done(trip, 'hotel.add', { name: 'Rocher', checkIn: null, checkOut: null });
  const roomId = await done(trip, 'room.add', {
    hotelId,
    rooms: [{ number: '214', type: 'twin', capacity: 2 }],
  });
  await done(trip, 'room.assign', { moves: [{ memberId, from: null, to: roomId }] });
  await done(trip, 'announcement.post', announcing('Coach at 9', true).input, { as: zofia });
  await done(trip, 'announcement.post', announcing('Coach at 10', true).input);
  const headcountId = await done(trip, 'headcount.open', { label: 'Coach', audience: ['all'] });
  await answerAs(services, { tripId: trip.tripId, headcountId }, [zofia], 'here');
  await done(trip, 'headcount.mark', { headcountId, memberId, presence: 'here' });
  await done(
    trip,
    'headcount.mark',
    { headcountId, memberId: tom.memberId, presence: 'here' },
    { as: zofia },
  );
  await done(trip, 'headcount.close', { headcountId });
  await pingAs(services, trip.tripId, zofia, PLACE);
  await takeHospitality();
  const { refusal } = await trip.send('member.setRsvp', { memberId, rsvp: 'declined' });
  expect(refusal).toContain(ZOFIA.displayName);
});

async function takeHospitality() {
  const { memberId } = zofia;
  const asZofia = (name, input) => done(trip, name, input, { as: zofia });
  const edit = (name, id, to) => asZofia(name, { id, from: {}, to });

  const notes = `Ask ${ZOFIA.displayName}, on 020 7946 0777`;
  const itemId = await asZofia('item.add', {
    ...RACE,
    title: 'Pit walk',
    type: 'experience',
    notes,
  });
  await edit('experience.edit', itemId, { places: 2 });
  await asZofia('place.claim', { itemId });
  await asZofia('announcement.post', announcing(`Write to ${ZOFIA.email}`, false).input);

  const booking = { clientType: 'corporate', organisation: 'Northgate', helpline: ZOFIA.phoneE164 };
  await asZofia('booking.edit', { from: {}, to: booking });
  await edit('affiliation.edit', memberId, {
    company: WORK.company,
    jobTitle: WORK.jobTitle,
    costCentre: 'CC-41',
  });
  await edit('affiliation.edit', tom.memberId, { company: 'The Treasury', isOfficial: true });
  await asZofia('host.assign', { moves: [{ memberId: tom.memberId, hostId: memberId }] });
  await asZofia('register.approve', {
    memberId: tom.memberId,
    value: 0,
    approver: ZOFIA.displayName,
    reason: 'Renewal',
  });

  const companionId = await asZofia('party.place', {
    leadId: memberId,
    memberId: null,
    name: 'Granny Ewa',
    isChild: false,
  });
  await asZofia('party.editDetails', {
    memberId: companionId,
    from: {},
    to: {
      phoneE164: ZOFIA.phoneE164,
      emergencyName: ZOFIA.displayName,
      emergencyPhoneE164: ZOFIA.phoneE164,
    },
  });
  const id = await done(trip, 'question.ask', {
    text: 'Name for the badge?',
    form: 'text',
    choices: '',
    audience: ['all'],
    dueOn: '2027-05-20',
  });
  await asZofia('question.answer', { id, memberId, was: '', value: 'Dr Zofia Q' });
}

async function importAndSendLists(onTrip) {
  const recordsNow = async () =>
    catchUp(emptyCopy, await firestoreLedger(services).documentsAfter(onTrip.tripId, 0)).records;
  const { id: memberId } = findNamed(await onTrip.all('member'), ZOFIA.displayName);
  const people = [{ row: 2, memberId, listedAs: ZOFIA.displayName, to: {} }];
  await done(onTrip, 'list.import', { people, hotels: [], sizes: [], newHosts: [], seenIds: [] });
  const records = await recordsNow();
  for (const { id, table } of tripLists(records)) {
    await done(onTrip, 'list.markSent', { id, ...imprintOf(table(), records) });
  }
}

async function invite(onTrip, people, as = onTrip.owner) {
  const memberIds = await addPeople(services, onTrip, people);
  await sendInvitations(services, { operationId: newId(), tripId: onTrip.tripId, memberIds }, as);
  return memberIds;
}

test('a push is held back only from whoever turned its topic off', async () => {
  await tick(services);
  const pushedTo = (title) =>
    server.pushes.filter((push) => push.title.startsWith(title)).flatMap(({ userIds }) => userIds);
  expect(pushedTo('Headcount')).toEqual([tom.uid]);
  expect(pushedTo('Urgent')).toContain(zofia.uid);
});

test('a download has what is held about them, and nothing of anyone else’s or kept by admins', async () => {
  await done(trip, 'member.setRole', { memberId: zofia.memberId, role: 'traveller' });
  await invite(await storedTrip(server, { name: 'Links week' }), [
    { name: 'Z Quennell', email: ZOFIA.email },
  ]);
  const file = await exportAccount(services, zofia);

  expect(JSON.parse(file)).toMatchObject({
    email: ZOFIA.email,
    profile: omit(ZOFIA, ['email']),
    notificationsTurnedOff: ['headcounts'],
    invitations: [{ trip: { name: 'Links week' }, rows: [{ name: 'Z Quennell' }] }],
    trips: [
      {
        name: 'Monaco weekend',
        ...WORK,
        party: [ZOFIA.displayName, 'Granny Ewa'],
        headcountAnswers: [{ headcount: 'Coach', answer: 'here' }],
        lastSharedLocation: { ...PLACE, at: '2027-03-05T09:00:00.000Z' },
      },
    ],
  });
  const theirs = [
    'BA1',
    '"214"',
    'Coach A',
    'Coach at 9',
    'Gold',
    '"7B"',
    'Pit walk',
    'Name for the badge?',
    'Dr Zofia Q',
  ];
  const others = [tom.email, 'Tom', 'The Treasury', 'Key client', 'CC-41'];
  expect([...theirs, ...others].filter((text) => file.includes(text))).toEqual(theirs);
});

describe('the data export', () => {
  const getExport = async (user) => JSON.parse(await exportAccount(services, user));

  test('lists the messages addressed to the user', async () => {
    const { messages } = await getExport(zofia);
    expect(messages.filter(({ channel }) => channel === 'mail')).toEqual([
      {
        channel: 'mail',
        title: 'Urgent: Monaco weekend',
        body: 'Coach at 10',
        createdAt: '2027-03-05T09:00:00.000Z',
      },
    ]);
  });

  test('lists only the history entries that the user made', async () => {
    await done(trip, 'location.share', { isOn: true }, { as: tom });
    const { trips } = await getExport(tom);
    expect(trips[0].changesMade).toEqual([
      { action: 'location.share', madeAt: '2027-03-05T09:00:00.000Z' },
    ]);
  });

  test('names the sent lists that include the user, except the hospitality register', async () => {
    await importAndSendLists(trip);
    const { trips } = await getExport(tom);
    expect(trips[0].sentLists.map(({ type }) => type)).toEqual([
      'arrivals',
      'coaches',
      'answers',
      'emergency',
      'roster',
    ]);
  });

  test('includes the leaver record on a trip that the user has left', async () => {
    await importAndSendLists(trip);
    await done(trip, 'member.leave', {}, { as: tom });
    expect((await getExport(tom)).recordsOnOtherTrips).toMatchObject([
      { kind: 'leaver', name: 'Tom', email: tom.email },
    ]);
  });

  test('includes a pending join request', async () => {
    const otherTrip = await storedTrip(server);
    await done(otherTrip, 'door.set', { admits: 'approved' });
    await bringIn(services, otherTrip.tripId, [zofia]);
    expect((await getExport(zofia)).recordsOnOtherTrips).toMatchObject([
      { kind: 'joinRequest', phoneE164: ZOFIA.phoneE164 },
    ]);
  });
});

test('leaving a trip deletes the read marker', async () => {
  const marker = services.db.doc(paths.seen(trip.tripId, tom.uid));
  await marker.set({ memberId: tom.memberId, upTo: 1, ids: [] });
  await done(trip, 'member.leave', {}, { as: tom });
  expect((await marker.get()).exists).toBe(false);
});

test('an owner must first let go of their trips', async () => {
  await expect(deleteAccount(services, trip.owner.uid)).rejects.toMatchObject(
    refused('failed-precondition', 'Transfer or delete'),
  );
  await done(trip, 'trip.handOver', { memberId: tom.memberId });
  await deleteAccount(services, trip.owner.uid);
  expect(await documentsHolding(services.db, 'Niamh')).toEqual([]);
});

test('after a deletion, no document in the whole database holds their details', async () => {
  const [left, archived, invited, uninvited, asked] = await Promise.all(
    range(5).map(() => storedTrip(server)),
  );
  for (const { tripId } of [left, archived]) await bringIn(services, tripId, [zofia]);
  await done(left, 'announcement.post', announcing('Moved', true).input);
  for (const each of [trip, left]) await importAndSendLists(each);
  await done(left, 'member.leave', {}, { as: zofia });
  await done(archived, 'trip.archive', {});
  const row = { name: ZOFIA.displayName, email: ZOFIA.email, phoneE164: ZOFIA.phoneE164 };
  await invite(invited, [row, { ...row, name: 'Little Jan' }]);
  const memberIds = await invite(uninvited, [row]);
  await importAndSendLists(uninvited);
  await done(uninvited, 'member.remove', { memberIds });
  expect(await uninvited.all('leaver')).toMatchObject([{ name: ZOFIA.displayName }]);
  await done(asked, 'door.set', { admits: 'approved' });
  await bringIn(services, asked.tripId, [zofia]);
  await tick(services);
  await invite(trip, [{ name: 'Ola', email: 'ola@example.com' }], zofia);
  await done(trip, 'announcement.post', announcing('Still to go', true).input);

  const places = uniq((await tracesLeft()).map((path) => path.split('/').at(-2)));
  expect(places.sort()).toEqual([
    'accounts',
    'deliveries',
    'invitations',
    'operations',
    'pings',
    'records',
    'users',
  ]);

  await deleteAccount(services, zofia.uid);
  expect(await tracesLeft()).toEqual([]);
  expect(forgotten).toEqual([zofia.uid]);
  await expect(services.auth.getUser(zofia.uid)).rejects.toThrow();
  expect((await invited.all('member')).map(({ name }) => name).sort()).toEqual([
    'Little Jan',
    'Niamh',
  ]);

  server.mails.length = 0;
  await tick(services);
  expect(server.mails.map(({ to }) => to).sort()).toEqual(
    expect.arrayContaining(['ola@example.com', tom.email]),
  );
  expect(JSON.stringify(server.mails)).not.toMatch(/zofia/i);

  const rejoining = callAs(zofia, newInstance(server).joinTrip, {
    operationId: newId(),
    code: await inviteCodeOf(services, trip.tripId),
  });
  await expect(rejoining).rejects.toMatchObject(refused('unauthenticated', 'deleted'));
});

test('deletion redacts the user from the free text that they wrote as an admin', async () => {
  const sendAsZofia = (name, input) => done(trip, name, input, { as: zofia });
  const text = `Ask ${ZOFIA.displayName}`;
  await sendAsZofia('item.add', { ...RACE, meetPoint: text, bring: text, bookingReference: text });
  await sendAsZofia('package.add', { name: text, includes: text, bought: 1 });
  await sendAsZofia('hotel.add', { name: text, checkIn: null, checkOut: null });
  await sendAsZofia('booking.edit', { from: {}, to: { reference: text } });
  const memberIds = [tom.memberId];
  await sendAsZofia('group.add', { name: text, capacity: null, standsAlone: true, memberIds });
  const question = { text, form: 'text', choices: '', audience: ['all'], dueOn: '2027-05-20' };
  await sendAsZofia('question.ask', question);
  const headcountId = await sendAsZofia('headcount.open', { label: text });
  await sendAsZofia('headcount.chase', { headcountId });
  const excuse = { headcountId, memberId: tom.memberId, presence: 'excused', reason: text };
  await sendAsZofia('headcount.mark', excuse);
  await sendAsZofia('headcount.close', { headcountId });
  await importAndSendLists(trip);

  await deleteAccount(services, zofia.uid);
  expect(await tracesLeft()).toEqual([]);
});

test('deletion redacts the item notes of an admin who has since left the trip', async () => {
  const notes = `Call ${ZOFIA.displayName} on ${ZOFIA.phoneE164}`;
  await done(trip, 'item.add', { ...RACE, notes }, { as: zofia });
  await done(trip, 'member.leave', {}, { as: zofia });

  await deleteAccount(services, zofia.uid);
  expect(await tracesLeft()).toEqual([]);
});

describe.each([
  ['before it leaves a trip', () => jest.spyOn(services.db, 'collectionGroup')],
  ['after it has', () => jest.spyOn(services.auth, 'deleteUsers')],
])('a deletion cut off %s', (_, step) => {
  beforeEach(async () => {
    step().mockImplementationOnce(() => {
      throw new Error('The instance was shut down');
    });
    await expect(deleteAccount(services, zofia.uid)).rejects.toThrow('shut down');
  });

  test.each([
    ['when run again', () => deleteAccount(services, zofia.uid)],
    ['by itself', () => server.pass(2 * MINUTE) && tick(services)],
  ])('finishes %s', async (_, resume) => {
    await resume();
    expect(await tracesLeft()).toEqual([]);
  });
});

test('a trip handed to someone as they are being deleted keeps an owner', async () => {
  await deletionMark(services.db, zofia.uid).set({});
  await done(trip, 'trip.handOver', { memberId: zofia.memberId });
  await deleteAccount(services, zofia.uid);
  expect((await trip.all('member')).filter(({ role }) => role === 'owner')).toMatchObject([
    { name: 'Niamh' },
  ]);
});

test('signing in during a deletion starts afresh, and the old token cannot delete the new account', async () => {
  await deletionMark(services.db, zofia.uid).set({});
  await storeCode(services, ZOFIA.email, '123456');
  await verifyCode(services, { email: ZOFIA.email, code: '123456' });
  const [again] = await bringIn(services, trip.tripId, [await signUp(services, ZOFIA)]);
  expect(again.uid).not.toBe(zofia.uid);

  await deleteAccount(services, zofia.uid);
  expect(await documentsIn(server, paths.accessList(again.uid))).toHaveLength(1);
});
