import { memoize, pick, pickBy, uniqBy } from 'es-toolkit';

import { listRecords, noRecords } from '@/data/frame/records';

/** Who did something, and what they saw or typed then, is history. It stays when people go. */
const HISTORY = /^(by|createdBy|recordedBy|toMemberId|lost|subject|causeIds)$/;
export const ID_AT_END = /[0-9a-f]{20}(-\d+)?$/;

/** Every id that a value holds, with the path to it. */
function idsIn(value, path) {
  if (typeof value === 'string')
    return ID_AT_END.test(value) ? [{ id: ID_AT_END.exec(value)[0], path }] : [];
  return Object.entries(value ?? {}).flatMap(([name, part]) =>
    HISTORY.test(name) ? [] : [...idsIn(name, path), ...idsIn(part, `${path}.${name}`)],
  );
}
const idsInRecord = memoize((record) => idsIn(record, record.kind), { cache: new WeakMap() });

/** Items and legs are not among them, since what hangs on one waits for Undo. */
const NEVER_DANGLING = ['member', 'group', 'package', 'hotel', 'room', 'allotment', 'question'];
export const livingIds = (records) => NEVER_DANGLING.flatMap((kind) => Object.keys(records[kind]));

const NAMED_AFTER_A_SUBJECT = ['notice.id', 'taking.id'];

export const referencesTo = (ids, records) =>
  listRecords(records)
    .filter(({ kind }) => kind !== 'leaver')
    .flatMap((record) => idsInRecord(record))
    .filter(({ id, path }) => ids.includes(id) && !NAMED_AFTER_A_SUBJECT.includes(path))
    .map(({ path }) => path);

/** Each thing that has a capacity, with how many places it has left. */
export function placesLeftIn(records) {
  const all = (kind) => Object.values(records[kind]);
  const left = (kind, size, takers, isIn) =>
    all(kind).map((place) => ({
      kind,
      left: size(place) - all(takers).filter((taker) => isIn(taker, place.id)).length,
    }));
  return [
    ...left(
      'room',
      (room) => room.capacity,
      'bed',
      (bed, id) => bed.roomId === id,
    ),
    ...left(
      'group',
      (group) => group.capacity ?? Infinity,
      'placing',
      ({ groupIds }, id) => groupIds.includes(id),
    ),
    ...left(
      'package',
      ({ bought }) => bought,
      'holding',
      (held, id) => held.packageId === id,
    ),
    ...left(
      'allotment',
      ({ first, last }) => last - first + 1,
      'pass',
      (pass, id) => pass.allotmentId === id,
    ),
    ...left(
      'experience',
      ({ places }) => places,
      'claim',
      (claim, id) => claim.itemId === id && claim.position === 0,
    ),
  ];
}

/** What is wrong with a trip's records, worked out without the product's own views. */
export function faultsIn(records, goneIds) {
  const all = (kind) => Object.values(records[kind]);
  const repeats = (some, ...fields) =>
    uniqBy(some, (each) => fields.map((name) => each[name]).join()).length < some.length;
  const declined = all('member')
    .filter(({ rsvp }) => rsvp === 'declined')
    .map(({ id }) => id);
  const places = {
    ...noRecords,
    ...pick(records, ['bed', 'placing', 'holding', 'pass', 'claim', 'leg']),
  };
  const liveClaims = all('claim').filter(({ itemId }) => records.item[itemId]);
  const broken = {
    'there is not one owner': all('member').filter(({ role }) => role === 'owner').length !== 1,
    'an account has two rows': repeats(
      all('member').filter(({ uid }) => uid),
      'uid',
    ),
    'a seat has two holders': repeats(
      all('pass').filter(({ admission }) => admission === 'seats'),
      'itemId',
      'block',
      'row',
      'number',
    ),
    'someone has two passes': repeats(all('pass'), 'itemId', 'memberId'),
    'someone has two beds': repeats(all('bed'), 'hotelId', 'memberId'),
    'someone has two claims': repeats(liveClaims, 'itemId', 'memberId'),
    'two wait in one position': repeats(
      liveClaims.filter(({ position }) => position),
      'itemId',
      'position',
    ),
    'someone has two answers': repeats(all('questionAnswer'), 'questionId', 'memberId'),
    'a lead is in a party': all('companion').some(({ leadId }) => records.companion[leadId]),
    'a child has an account': all('companion').some(
      ({ id, isChild }) => isChild && records.member[id]?.uid,
    ),
    'someone is their own host': all('hosting').some(({ id, hostId }) => id === hostId),
  };
  return [
    ...Object.keys(pickBy(broken, Boolean)),
    ...placesLeftIn(records)
      .filter(({ left }) => left < 0)
      .map(({ kind }) => `some ${kind} is over capacity`),
    ...referencesTo(goneIds, records).map((path) => `${path} refers to what is gone`),
    ...referencesTo(declined, places)
      .filter((path) => !path.includes('readers'))
      .map((path) => `${path} has declined`),
  ];
}
