import { without } from 'es-toolkit';

import { claimsOn } from '@/data/experiences/claims';
import { wholeExperience } from '@/data/experiences/schema';
import { editBetween } from '@/data/frame/edit';
import { listRecords } from '@/data/frame/records';
import { toPackage } from '@/data/packages/giving';
import { allotmentFormOf, allotmentFormSchema } from '@/data/passes/form';
import { passesTo, passOf } from '@/data/passes/passes';
import { planSeating } from '@/data/passes/seatingPlan';
import { getParticipants } from '@/data/people/participants';

import { lodgedTrip } from './lodgedTrip';
import { june } from './samples';

/** A `lodgedTrip` with a race, and the gestures of the packages, passes and places screens. */
export function hospitalityTrip() {
  const trip = lodgedTrip();
  const { send } = trip;
  const idsOf = (people) => people.map(({ id }) => id);
  const raceId = trip.addItem();
  const nameOn = ({ memberId }) => trip.records.member[memberId].name;
  const givePackage = (packageId, ...people) =>
    send('package.give', { moves: toPackage(packageId, idsOf(people)) });
  const setPlaces = (id, changes) =>
    send('experience.edit', {
      id,
      ...editBetween(wholeExperience(trip.records, trip.records.item[id]), changes),
    });
  const plan = (startsAgain = false) =>
    planSeating(
      trip.records,
      trip.records.item[raceId],
      without(idsOf(getParticipants(trip.records)), trip.owner.id),
      startsAgain,
    );
  const assign = (moves) => send('pass.assign', { itemId: raceId, moves });

  return Object.assign(trip, {
    raceId,
    givePackage,
    setPlaces,
    plan,
    assign,
    addPackage(name, bought, people = []) {
      const { id } = send('package.add', { name, bought, includes: `${name} lounge` });
      givePackage(id, ...people);
      return id;
    },
    hold: (typed) =>
      send('allotment.add', {
        itemId: raceId,
        ...allotmentFormSchema.parse({ ...allotmentFormOf(), ...typed }),
      }),
    /** Everyone but the owner. */
    seatEveryone: (startsAgain) => assign(plan(startsAgain).moves),
    passOf: ({ id }) => passOf(trip.records, raceId, id),
    seating: () =>
      passesTo(trip.records, raceId).map(
        (pass) => `${pass.row || pass.area}${pass.number} ${nameOn(pass)}`,
      ),

    addExperience(terms, item) {
      const id = trip.addItem({
        title: 'Garage tour',
        type: 'experience',
        startAt: june(5, '10:00'),
        ...item,
      });
      setPlaces(id, terms);
      return id;
    },
    claim: (itemId, ...people) =>
      people.map((person) => trip.run(person, 'place.claim', { itemId })).at(-1),
    /** Names, with a position after those who are waiting. */
    queueFor: (itemId) =>
      claimsOn(trip.records, itemId).map((claim) => `${nameOn(claim)}${claim.position || ''}`),
    /** All that the rules would let reach someone's phone, as text. */
    reaching: (person) => JSON.stringify(listRecords(trip.getSyncedRecords(person))),
  });
}
