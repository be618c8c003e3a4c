import { compact, flatMapAsync, noop, pickBy, range, uniq } from 'es-toolkit';

import { commands } from '@/data/frame/commands';
import { applyChanges, noRecords } from '@/data/frame/records';
import { diceFrom } from '@/test/support/histories/dice';
import { gestures, inputFor } from '@/test/support/histories/gestures';
import { furnish } from '@/test/support/histories/opening';
import { ID_AT_END, referencesTo } from '@/test/support/histories/soundness';
import { memoryLedger } from '@/test/support/memoryLedger';
import { personNamed, pureTrip } from '@/test/support/pureTrip';
import { june, MONACO, newId } from '@/test/support/samples';
import { HUGE, oversized, partsOf, withPart, wronglyTyped } from '@/test/support/spoiling';

import { decideCall } from '../decideCall';

const trip = pureTrip();
const { owner } = trip;
const foreignId = pureTrip().owner.id;

/** These begin or end a trip or a place on it, so there is no trip to choose their input from. */
const WHOLE_TRIP_INPUTS = {
  'trip.create': MONACO,
  'trip.copy': { ...MONACO, fromTripId: foreignId, withPeople: true },
  'trip.delete': {},
  'member.leave': {},
  'invitation.answer': { memberId: owner.id, rsvp: 'joined' },
};

/** An id that the command gives to what it makes, or that of an item which Undo may bring back. */
const MAY_NAME_NOTHING =
  /^(item\.restore itemId|headcount\.callRoll id|concern\.\w+ id)$|(fixtureId|occasionId)$/;

beforeAll(async () => {
  for (const name of ['Mira', 'Tom', 'Ola']) trip.join(name);
  const send = (...order) => trip.run(owner, ...order) && trip.records;
  await furnish(send);
  send('party.place', { leadId: owner.id, memberId: null, name: 'Leo', isChild: false });
  send('affiliation.edit', { id: trip.add('Fay').id, from: {}, to: { isOfficial: true } });
  send('headcount.open', { label: 'Gate' });
  for (const sendAt of [null, june(4, '09:00')])
    send('announcement.post', { body: 'Coach at 9', urgent: true, sendAt });
  trip.editItem(Object.keys(trip.records.item)[1], { startAt: june(6, '11:00') });
  send('door.set', { admits: 'approved' });
  trip.tryCode(personNamed('Eli'));
});

/** What the server would answer and write. The trip stays as it is. */
async function decided(name, input) {
  const sent = JSON.stringify([{ id: newId(), name, input, madeAt: trip.now }]);
  const {
    outcomes: [outcome],
    change,
  } = await decideCall(JSON.parse(sent), {
    stored: { cursor: 1000, records: trip.records },
    sender: { uid: owner.uid, isServer: false },
    outside: { ...memoryLedger().outside('trip', owner), tripRunByCaller: noop },
    now: trip.now,
    earlier: new Map(),
  });
  return { ...outcome, written: applyChanges(noRecords, { put: change?.documents }) };
}

async function soundInputs(name) {
  if (name in WHOLE_TRIP_INPUTS) return [WHOLE_TRIP_INPUTS[name]];
  const inputs = [];
  for (const dice = diceFrom(2027), tries = range(100); tries.pop() && inputs.length < 3;) {
    const input = inputFor(name, dice, trip.records, owner.id);
    if (input && (await decided(name, input)).status === 'done') inputs.push(input);
  }
  return inputs;
}

async function faultsWith(name, input) {
  const faults = [];
  for (const { path, value } of partsOf(input)) {
    const where = `${name} ${path.join('.')}`;
    const answerTo = (part) => decided(name, withPart(input, path, part));
    const isTaken = async (part) =>
      part !== undefined && (await answerTo(part)).status !== 'refused';

    if ((await answerTo(undefined)).status === 'crashed')
      faults.push(`${where} crashes when missing`);
    if (await isTaken(wronglyTyped(value))) faults.push(`${where} takes the wrong type`);
    if (await isTaken(oversized(value))) faults.push(`${where} takes any size`);
    if (typeof value !== 'string' || !ID_AT_END.test(value)) continue;

    const { status, written } = await answerTo(value.replace(ID_AT_END, foreignId));
    const isStored = referencesTo([foreignId], written).length > 0 && !MAY_NAME_NOTHING.test(where);
    if (status === 'crashed' || isStored) faults.push(`${where} takes another trip’s id`);
  }
  return faults;
}

test.each(Object.keys(pickBy(commands, ({ who }) => who !== 'server')))(
  '%s takes nothing missing, oversized, wrongly typed or from another trip',
  async (name) => {
    expect(Object.keys({ ...gestures, ...WHOLE_TRIP_INPUTS })).toContain(name);
    const inputs = await soundInputs(name);
    expect(inputs).not.toEqual([]);

    expect(await decided(name, undefined)).toMatchObject({ status: 'refused' });
    expect(uniq(await flatMapAsync(inputs, (input) => faultsWith(name, input)))).toEqual([]);
  },
);

/** Goes by the schema, so it also meets the fields that no sample fills. */
function unlimitedIn(schema, where) {
  const {
    type,
    shape,
    element,
    innerType,
    valueType,
    left,
    right,
    options = [],
    checks = [],
  } = schema.def;
  const hasNoLimit =
    type === 'array'
      ? !checks.some((check) => check._zod.def.check === 'max_length')
      : ['a', '1'].some((character) => schema.safeParse(character.repeat(HUGE)).success);
  return [
    ...(hasNoLimit ? [where] : []),
    ...Object.entries(shape ?? {}).flatMap(([name, part]) => unlimitedIn(part, `${where} ${name}`)),
    ...compact([element, innerType, valueType, left, right, ...options]).flatMap((part) =>
      unlimitedIn(part, where),
    ),
  ];
}

test('every text and list that a phone can send has a limit', () => {
  const fromPhones = Object.entries(commands).filter(([, { who }]) => who !== 'server');
  expect(fromPhones.flatMap(([name, { input }]) => unlimitedIn(input, name))).toEqual([]);
});
