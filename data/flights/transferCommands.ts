import { compact, difference, intersection, without } from 'es-toolkit';
import { z } from 'zod';

import { offlineCommand } from '../frame/command';
import { decideInSteps } from '../frame/decideInSteps';
import { recordIdSchema } from '../frame/ids';
import type { TripRecords } from '../frame/records';
import { refuse } from '../frame/refusal';
import { MAX_MEMBERS } from '../people/members';
import { countOf } from '../text/plural';
import { instantSchema } from '../time/instant';
import { formatDay, formatMoment } from '../time/words';
import { tripOf } from '../trips/trip';
import { legGone, withTravellers } from './legs';
import { tellAboutFlight } from './news';
import { sides } from './records';
import { MAX_LEGS, travellerIdsSchema } from './schema';
import { addTransfer, leaveLeg, leaveRides, ridesGivenUp, takeOffer } from './seating';
import { type TransferOffer, transferOfferSchema, transferRulesSchema } from './transferOffer';
import { ridesOf, transferNames } from './transfers';
import { legName, peopleLine, routeWords } from './words';

const transferNews = ({ side, startAt }: TransferOffer, records: TripRecords): string =>
  `Your ${transferNames[side]} is on ${formatMoment(startAt, tripOf(records).timeZone)}.`;

export const CHOOSE_NEW_FLIGHT = 'Choose their new flight';

const nobodyLeft = refuse('They are no longer on that flight');

const plan = offlineCommand({
  input: z.object({
    side: z.enum(sides),
    rules: transferRulesSchema,
    runs: z
      .array(
        z.object({
          startAt: instantSchema,
          memberIds: travellerIdsSchema,
          legIds: z.array(recordIdSchema).max(MAX_MEMBERS),
        }),
      )
      .max(MAX_MEMBERS),
  }),
  who: 'admin',
  decide: (records, { side, rules, runs }, context) =>
    decideInSteps(
      records,
      runs.map((run) => (latest) => {
        // Another admin may have planned for the same people in the meantime.
        const legs = compact(run.legIds.map((id) => latest.leg[id]));
        const rides = legs.flatMap((leg) => ridesOf(leg, records, run.memberIds));
        const memberIds = difference(
          intersection(
            run.memberIds,
            legs.flatMap(({ travellerIds }) => travellerIds),
          ),
          rides.flatMap((ride) => (ride.side === side ? ride.memberIds : [])),
        );
        if (memberIds.length === 0) return {};
        return addTransfer(latest, { side, rules, startAt: run.startAt, memberIds, legs }, context);
      }),
    ),
  describe: (_records, { side, runs }) => ({
    title: `Add ${countOf(runs.length, transferNames[side])}`,
    typed: [],
  }),
});

const change = offlineCommand({
  input: z.object({
    legId: recordIdSchema,
    memberIds: travellerIdsSchema,
    offer: transferOfferSchema,
  }),
  who: 'admin',
  decide(records, { legId, offer, ...asked }, context) {
    const leg = records.leg[legId];
    if (!leg) return legGone;
    const memberIds = intersection(leg.travellerIds, asked.memberIds);
    if (memberIds.length === 0) return nobodyLeft;
    const former = ridesGivenUp(leg, records, memberIds, [offer]).filter(
      ({ side }) => side === offer.side,
    );
    const words = {
      title: `Your ${transferNames[offer.side]} has changed`,
      detail: transferNews(offer, records),
    };
    return decideInSteps(records, [
      (latest) => leaveRides(latest, former),
      (latest) => takeOffer(latest, { legId, memberIds }, offer, context),
      () => tellAboutFlight(memberIds, words, context),
    ]);
  },
  describe: (records, { legId, memberIds, offer }) => ({
    title: `Change the ${transferNames[offer.side]} for ${legName(records.leg[legId])}`,
    typed: peopleLine(memberIds, records),
  }),
});

const rebook = offlineCommand({
  input: z.object({
    fromLegId: recordIdSchema,
    /** Their connecting flights that the new one also replaces. */
    alsoLegIds: z.array(recordIdSchema).max(MAX_LEGS),
    toLegId: z.string().min(1, CHOOSE_NEW_FLIGHT).pipe(recordIdSchema),
    memberIds: travellerIdsSchema.min(1, 'Choose who to rebook'),
    offers: z.array(transferOfferSchema).max(sides.length),
    tell: z.boolean(),
  }),
  who: 'admin',
  decide(records, { fromLegId, alsoLegIds, toLegId, offers, tell, ...asked }, context) {
    const [from, to] = [records.leg[fromLegId], records.leg[toLegId]];
    if (!from || !to) return legGone;
    if (from === to) return refuse('Choose another flight');
    const memberIds = intersection(from.travellerIds, asked.memberIds);
    if (memberIds.length === 0) return nobodyLeft;

    const flight = compact([formatDay(to.date), routeWords(to)]).join(', ');
    const words = {
      title: `You are now on ${legName(to)}`,
      detail: [
        `${flight}. It replaces ${legName(from)}.`,
        ...offers.map((offer) => transferNews(offer, records)),
      ].join(' '),
    };
    return decideInSteps(records, [
      ...without([fromLegId, ...alsoLegIds], toLegId).map(
        (legId) => (latest: TripRecords) => leaveLeg(latest, legId, memberIds, offers),
      ),
      () => ({ put: [withTravellers(to, memberIds, records)] }),
      ...offers.map(
        (offer) => (latest: TripRecords) =>
          takeOffer(latest, { legId: toLegId, memberIds }, offer, context),
      ),
      () => (tell ? tellAboutFlight(memberIds, words, context) : {}),
    ]);
  },
  describe: (records, { fromLegId, toLegId, memberIds }) => ({
    title: `Rebook from ${legName(records.leg[fromLegId])} to ${legName(records.leg[toLegId])}`,
    typed: peopleLine(memberIds, records),
  }),
});

export const transferCommands = {
  'transfer.plan': plan,
  'transfer.change': change,
  'leg.rebook': rebook,
};
