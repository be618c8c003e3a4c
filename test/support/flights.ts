import { pick, range, sortBy } from 'es-toolkit';

import { airportWithCode } from '@/data/flights/airports';
import { noFacts } from '@/data/flights/facts';
import { legFieldsOf } from '@/data/flights/legs';
import { acceptedRun, planTransfers } from '@/data/flights/transferPlan';
import { usualRules } from '@/data/flights/transfers';
import { clockAt } from '@/data/time/zoned';

import { pureTrip } from './pureTrip';
import { june } from './samples';

/** A time on Monaco's clocks in June: "3 10:05". */
export const when = (text) => june(...text.split(' '));

/** Facts from a route such as "LHR NCE", with both times on Monaco's clocks. */
export function flown(route, leaves, lands, more = {}) {
  const [origin, destination] = route.split(' ').map(airportWithCode);
  return {
    ...noFacts,
    origin,
    destination,
    schedDep: when(leaves),
    schedArr: when(lands),
    status: 'scheduled',
    ...more,
  };
}

export const idsOf = (people) => people.map(({ id }) => id);

/** A `pureTrip` with short ways to put flights on it. */
export function flyingTrip(fields) {
  const trip = pureTrip(fields);
  const send = (name, input, options) => trip.run(trip.owner, name, input, options);
  const leg = (number) =>
    Object.values(trip.records.leg).findLast((each) => each.number === number);
  let guestsAdded = 0;

  return Object.assign(trip, {
    send,
    leg,
    guests: (count) => range(count).map(() => trip.add(`Guest ${++guestsAdded}`)),
    addLeg: (number, people, typed = {}, more = {}) =>
      send('leg.add', {
        number,
        date: '2027-06-03',
        direction: 'in',
        memberIds: idsOf(people),
        typed,
        ...more,
      }),
    type: (number, to) =>
      send('leg.edit', {
        legId: leg(number).id,
        from: pick(legFieldsOf(leg(number)), Object.keys(to)),
        to,
      }),
    /** The source's answer. With no sectors, it has failed. */
    report: (number, ...sectors) =>
      trip.issue(undefined, 'leg.report', {
        answers: Object.values(trip.records.leg)
          .filter((each) => each.number === number)
          .map(({ id, date }) => ({
            legId: id,
            number,
            date,
            sectors: sectors.map((each) => ({ ...noFacts, operatedBy: null, ...each })),
          })),
      }),
    planTransfers(side, changes = {}) {
      const rules = { ...usualRules[side], ...changes };
      return send('transfer.plan', {
        side,
        rules,
        runs: planTransfers(trip.records, side, rules).runs.map(acceptedRun),
      });
    },
    /** Each transfer that is going ahead, as its time and how many are on it. */
    transfers: () =>
      sortBy(Object.values(trip.records.item), ['startAt', ({ audience }) => audience.length])
        .filter(({ type, state }) => type === 'transfer' && state === 'published')
        .map(({ startAt, audience }) => `${clockAt(startAt, 'Europe/Monaco')} ×${audience.length}`),
  });
}
