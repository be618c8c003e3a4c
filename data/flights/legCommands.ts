import { difference, intersection, partition, union } from 'es-toolkit';
import { z } from 'zod';

import { type Context, type Decision, mergeDecisions, offlineCommand } from '../frame/command';
import { decideInSteps } from '../frame/decideInSteps';
import { type Edit, mergeEdit } from '../frame/edit';
import { recordIdSchema } from '../frame/ids';
import { mergeChanges, type TripRecords } from '../frame/records';
import { isRefusal, type Refusal, refuse } from '../frame/refusal';
import { blameFor, overruledNotices } from '../notices/overruled';
import { filterParticipantIds } from '../people/participants';
import { formatDay } from '../time/words';
import { knownFacts, noFacts } from './facts';
import {
  isSameFlight,
  legFieldsOf,
  legFor,
  legGone,
  mayBeSameSector,
  withTravellers,
  withTyping,
} from './legs';
import { saveAndAlert } from './news';
import { flightNumberWords } from './number';
import { type Leg, type LegFields, type Met, type OwnWay, sides, ways } from './records';
import { reportFlights } from './reportCommand';
import { checkFlightTimes, legFieldsSchema, newLegSchema, travellerIdsSchema } from './schema';
import { leaveLeg } from './seating';
import { describeLegFields, legName, peopleLine } from './words';

function checkHasNoTwin(edited: Leg, records: TripRecords): Refusal | undefined {
  const isTwin = (leg: Leg): boolean => leg.id !== edited.id && mayBeSameSector(leg, edited);
  return Object.values(records.leg).some(isTwin)
    ? refuse(`${legName(edited)} is already on the trip that day. Rebook these people onto it.`)
    : undefined;
}

function saveTyping(
  records: TripRecords,
  leg: Leg,
  typing: Edit<LegFields>,
  context: Context,
): Decision | Refusal {
  const fields = { ...legFieldsOf(leg), edits: leg.edits };
  const merged = mergeEdit<LegFields>(
    fields,
    typing,
    { at: context.madeAt, by: context.actor.id },
    ['date', 'schedDep', 'schedArr'],
  );
  const edited = withTyping(leg, merged);
  const fault =
    checkFlightTimes(edited.typed) ??
    (!isSameFlight(leg, edited) && checkHasNoTwin(edited, records));
  if (fault) return blameFor(fault, merged);
  return mergeDecisions(
    saveAndAlert(edited, records, context),
    overruledNotices(records, { kind: 'leg', id: leg.id }, merged, context),
  );
}

const add = offlineCommand({
  input: newLegSchema,
  who: 'admin',
  decide(records, asked, context) {
    const leg = legFor(records.leg, asked, context.madeAt);
    if (isRefusal(leg)) return leg;
    const typing = { from: noFacts, to: knownFacts(asked.typed) };
    return saveTyping(records, withTravellers(leg, asked.memberIds, records), typing, context);
  },
  describe: (records, { number, date, memberIds, typed }) => ({
    title: `Add ${flightNumberWords(number)} on ${formatDay(date)}`,
    typed: [...describeLegFields(knownFacts(typed)), ...peopleLine(memberIds, records)],
  }),
});

const edit = offlineCommand({
  input: z.object({
    legId: recordIdSchema,
    from: legFieldsSchema.partial(),
    to: legFieldsSchema.partial(),
  }),
  who: 'admin',
  decide(records, { legId, ...typing }, context) {
    const leg = records.leg[legId];
    return leg ? saveTyping(records, leg, typing, context) : legGone;
  },
  describe: ({ leg }, { legId, to }) => ({
    title: `Edit ${legName(leg[legId])}`,
    typed: describeLegFields(to, leg[legId]),
  }),
});

const setPeople = offlineCommand({
  input: z.object({ legId: recordIdSchema, add: travellerIdsSchema, remove: travellerIdsSchema }),
  who: 'admin',
  decide: (records, { legId, add: joining, remove: leaving }) =>
    decideInSteps(records, [
      (latest) => leaveLeg(latest, legId, leaving),
      ({ leg: { [legId]: leg } }) =>
        leg ? { put: [withTravellers(leg, joining, records)] } : legGone,
    ]),
  describe: (records, { legId, add: joining }) => ({
    title: `Change who is on ${legName(records.leg[legId])}`,
    typed: peopleLine(joining, records),
  }),
});

const remove = offlineCommand({
  input: z.object({ legId: recordIdSchema }),
  who: 'admin',
  decide: (records, { legId: id }) =>
    mergeChanges(leaveLeg(records, id, records.leg[id]?.travellerIds ?? []), {
      remove: [
        { kind: 'leg', id },
        { kind: 'met', id },
      ],
    }),
  describe: ({ leg }, { legId }) => ({ title: `Delete ${legName(leg[legId])}`, typed: [] }),
});

const markMet = offlineCommand({
  input: z.object({
    legId: recordIdSchema,
    side: z.enum(sides),
    memberIds: travellerIdsSchema,
    isMet: z.boolean(),
  }),
  who: 'admin',
  decide(records, { legId: id, side, memberIds, isMet }) {
    const leg = records.leg[id];
    if (!leg) return legGone;
    const met: Met = records.met[id] ?? { kind: 'met', id, arrival: [], departure: [] };
    const ticked = (isMet ? union : difference)(
      met[side],
      intersection(memberIds, leg.travellerIds),
    );
    return { put: [{ ...met, [side]: ticked }] };
  },
  describe: (records, { legId, memberIds, isMet }) => ({
    title: `Mark as ${isMet ? 'met' : 'not met'} for ${legName(records.leg[legId])}`,
    typed: peopleLine(memberIds, records),
  }),
});

const setOwnWay = offlineCommand({
  input: z.object({ memberIds: travellerIdsSchema, way: z.enum(ways), isOwnWay: z.boolean() }),
  who: 'admin',
  decide(records, { memberIds, way, isOwnWay }) {
    const marks = filterParticipantIds(records, memberIds).map((id): OwnWay => ({
      kind: 'ownWay',
      id,
      ways: (isOwnWay ? union : difference)(records.ownWay[id]?.ways ?? [], [way]),
    }));
    const [put, unmarked] = partition(marks, (mark) => mark.ways.length > 0);
    return { put, remove: unmarked };
  },
  describe: (records, { memberIds, way, isOwnWay }) => ({
    title: isOwnWay ? `Mark as making their own way ${way}` : `Mark as needing a flight ${way}`,
    typed: peopleLine(memberIds, records),
  }),
});

export const legCommands = {
  'leg.add': add,
  'leg.edit': edit,
  'leg.setPeople': setPeople,
  'leg.delete': remove,
  'leg.markMet': markMet,
  'leg.report': reportFlights,
  'ownWay.set': setOwnWay,
};
