import { pick } from 'es-toolkit';

import { guestCommands } from '../../clients/guestCommands';
import { affiliationOf } from '../../clients/hosts';
import { withTravellers } from '../../flights/legs';
import { MAX_LEGS, TOO_MANY_LEGS } from '../../flights/schema';
import { leaveLeg } from '../../flights/seating';
import { type Context, type Decision, mergeDecisions } from '../../frame/command';
import { decideInSteps } from '../../frame/decideInSteps';
import type { TripRecords } from '../../frame/records';
import { isRefusal, type Refusal, refuse } from '../../frame/refusal';
import { placePeople } from '../../groups/placing';
import { planSeenIn } from '../../itinerary/planMoves';
import { packageCommands } from '../../packages/commands';
import { toPackage } from '../../packages/giving';
import { declineMembers } from '../../people/declining';
import { noDetails } from '../../people/details';
import { membersAmong } from '../../people/members';
import { detailsOf } from '../../people/person';
import { rosterCommands } from '../../people/rosterCommands';
import { moveBeds, movesInto } from '../../rooms/moves';
import { setRoomNeeds } from '../../rooms/needsCommand';
import { needsOf } from '../../rooms/nights';
import { tripOf } from '../../trips/trip';
import { groupInOrder } from '../groupInOrder';
import {
  flightKey,
  groupCalled,
  legCalled,
  legsReplaced,
  packageCalled,
  roomCalled,
} from './named';
import type { GuestUpdate } from './schema';

/** A row's changes, with the member whom they are for. */
export type MemberUpdate = GuestUpdate & { id: string };

type Apply = (
  records: TripRecords,
  updates: MemberUpdate[],
  context: Context,
) => Decision | Refusal;

export const importedDetails = [
  'name',
  'email',
  'phoneE164',
  'dietary',
  'emergencyName',
  'emergencyPhoneE164',
] as const;

/** For decisions that touch different records, so that none needs to see another. */
const allOrNone = (decisions: (Decision | Refusal)[]): Decision | Refusal =>
  decisions.find(isRefusal) ?? mergeDecisions(...(decisions as Decision[]));

/** Edits of those fields, from what each person has now, for whoever is given any. */
const editsOf = <Field extends keyof GuestUpdate, Held extends Record<Field, unknown>>(
  updates: MemberUpdate[],
  fields: readonly Field[],
  heldBy: (id: string) => Held,
): { id: string; from: Pick<Held, Field>; to: Pick<MemberUpdate, Field> }[] =>
  updates
    .filter((update) => fields.some((field) => field in update))
    .map((update) => ({
      id: update.id,
      from: pick(heldBy(update.id), fields),
      to: pick(update, fields),
    }));

export const applyDetails: Apply = (records, updates, context) =>
  allOrNone(
    editsOf(updates, importedDetails, (id) =>
      records.member[id] ? detailsOf(records, records.member[id]) : noDetails,
    ).map(({ id, ...edit }) =>
      rosterCommands['member.edit'].decide(records, { memberId: id, ...edit }, context),
    ),
  );

export const applyWork: Apply = (records, updates, context) =>
  allOrNone(
    editsOf(updates, ['company', 'jobTitle'], (id) => affiliationOf(records, id)).map((edit) =>
      guestCommands['affiliation.edit'].decide(records, edit, context),
    ),
  );

export const applyReplies: Apply = (records, updates) => {
  const ids = updates.filter(({ rsvp }) => rsvp).map(({ id }) => id);
  const members = membersAmong(records, ids);
  const joined = members.find(({ rsvp }) => rsvp === 'joined');
  return joined ? refuse(`${joined.name} has already joined`) : declineMembers(records, members);
};

export const applyGroups: Apply = (records, updates) =>
  placePeople(
    records,
    updates.flatMap(({ id, groups }) =>
      groups
        ? {
            memberId: id,
            join: groups.flatMap((name) => groupCalled(records, name)?.id ?? []),
            leave: [],
          }
        : [],
    ),
  );

export const applyPackages: Apply = (records, updates, context) => {
  const moves = updates.flatMap(({ id, package: name }) => {
    const given = packageCalled(records, name);
    return given ? toPackage(given.id, [id]) : [];
  });
  return packageCommands['package.give'].decide(records, { moves }, context);
};

export const applyRooms: Apply = (records, updates, context) => {
  const moves = updates.flatMap((update) => {
    const room = roomCalled(records, update);
    return room ? movesInto(records, room, [update.id]) : [];
  });
  return moveBeds(records, moves, context);
};

export const applyNights: Apply = (records, updates, context) =>
  allOrNone(
    updates.flatMap(({ id, checkIn, checkOut }) => {
      if (!checkIn && !checkOut) return [];
      const from = pick(needsOf(records, id), ['arrival', 'departure']);
      const to = { arrival: checkIn ?? from.arrival, departure: checkOut ?? from.departure };
      return setRoomNeeds.decide(
        records,
        { id, from, to, seen: planSeenIn(tripOf(records)) },
        context,
      );
    }),
  );

export const applyFlights: Apply = (records, updates, { madeAt }) => {
  const idsOf = (seats: { id: string }[]): string[] => seats.map(({ id }) => id);
  const left = updates.flatMap(({ id, flights = [] }) =>
    legsReplaced(records, id, flights).map((leg) => ({ id, legId: leg.id })),
  );
  const taken = updates.flatMap(({ id, flights = [] }) =>
    flights.map((flight) => ({ id, flight })),
  );

  return decideInSteps(records, [
    ...groupInOrder(left, ({ legId }) => legId).map(
      (seats) => (latest: TripRecords) => leaveLeg(latest, seats[0].legId, idsOf(seats)),
    ),
    (latest) =>
      allOrNone(
        groupInOrder(taken, ({ flight }) => flightKey(flight)).map((seats) => {
          const leg = legCalled(latest, seats[0].flight, madeAt);
          return isRefusal(leg) ? leg : { put: [withTravellers(leg, idsOf(seats), latest)] };
        }),
      ),
    ({ leg }) => (Object.keys(leg).length > MAX_LEGS ? refuse(TOO_MANY_LEGS) : {}),
  ]);
};
