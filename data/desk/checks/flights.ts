import { inRange, uniq } from 'es-toolkit';

import { boardOf } from '../../flights/boards';
import { consequencesOf, missedWords } from '../../flights/consequences';
import { endOf, isBroken, lateBy, outlookOf } from '../../flights/facts';
import { legsInOrder, listMembersWithoutFlight } from '../../flights/journeys';
import { type Leg, type Side, ways } from '../../flights/records';
import { withNoTransfer } from '../../flights/transfers';
import { legName, routeWords } from '../../flights/words';
import type { Order } from '../../frame/commands';
import { dueAt } from '../../itinerary/schedule';
import { dotted, listedBriefly } from '../../text/join';
import { countOf, countOfPeople } from '../../text/plural';
import { DAY, HOUR, type Instant } from '../../time/instant';
import { formatDay, formatDuration } from '../../time/words';
import { startOfDay } from '../../time/zoned';
import { tripOf } from '../../trips/trip';
import { type Check, type Concern, HORIZON, idsIn, namesBriefly, peopleHave } from '../concern';

const timeAt = (leg: Leg, side: Side): Instant =>
  endOf(leg, side).at ?? Date.parse(leg.date) + (side === 'arrival' ? DAY : 0);

/** Other flights fill up, so rebooking cannot wait for the day. */
export const brokenFlights: Check = (records, now) =>
  legsInOrder(records)
    .filter((leg) => isBroken(leg) && leg.travellerIds.length > 0)
    .filter((leg) => inRange(timeAt(leg, 'arrival') - now, -DAY, HORIZON))
    .map((leg) => ({
      topic: 'flight',
      aboutId: leg.id,
      title: dotted(
        `${legName(leg)} ${outlookOf(leg).state}`,
        `${leg.travellerIds.length} to rebook`,
      ),
      detail: dotted(
        formatDay(leg.date),
        routeWords(leg),
        missedWords(consequencesOf(leg, records, now)),
      ),
      bitesAt: now,
      causeIds: [...leg.travellerIds, leg.id],
      remedies: [
        { label: `Rebook ${leg.travellerIds.length}`, to: { screen: 'Rebook', legId: leg.id } },
        { label: 'See the flight', to: { screen: 'Leg', legId: leg.id } },
      ],
    }));

const TIME_TO_LEAVE_AIRPORT = 2 * HOUR;

/** A delay that breaks nothing needs nobody, since its people have been told. */
export const lateFlights: Check = (records, now) =>
  legsInOrder(records)
    .filter((leg) => !isBroken(leg) && now < timeAt(leg, 'arrival') + TIME_TO_LEAVE_AIRPORT)
    .flatMap((leg): Concern | [] => {
      const missed = consequencesOf(leg, records, now);
      if (missed.length === 0) return [];
      const trouble =
        lateBy(leg) > 0 ? `is ${formatDuration(lateBy(leg))} late` : 'does not fit the plan';
      return {
        topic: 'flight',
        aboutId: leg.id,
        title: `${legName(leg)} ${trouble}`,
        detail: dotted(
          countOfPeople(uniq(missed.flatMap(({ memberIds }) => memberIds)).length),
          missedWords(missed),
        ),
        bitesAt: Math.min(
          ...missed.map((each) =>
            each.what === 'connection' ? timeAt(leg, 'departure') : dueAt(each.item),
          ),
        ),
        causeIds: missed.map((each) => (each.what === 'connection' ? each.onward : each.item).id),
        remedies: [{ label: 'Fix what they miss', to: { screen: 'Leg', legId: leg.id } }],
      };
    });

export const arrivalsWithNoTransfer: Check = (records, now) => {
  const runsPickUps = legsInOrder(records).some(({ transfers }) =>
    transfers.some(({ side, itemId }) => side === 'arrival' && records.item[itemId]),
  );
  const stranded = (runsPickUps ? boardOf(records, 'arrival') : [])
    .filter(({ end, legs }) => end.at && end.at > now && !legs.some(isBroken))
    .flatMap((movement) => withNoTransfer(movement, 'arrival', records));
  if (stranded.length === 0) return [];

  const memberIds = uniq(stranded.map(({ memberId }) => memberId));
  return [
    {
      topic: 'transfer',
      title: `${countOf(memberIds.length, 'arrival has', 'arrivals have')} no transfer`,
      detail: `On ${listedBriefly(uniq(stranded.map(({ leg }) => legName(leg))))}`,
      bitesAt: Math.min(...stranded.map(({ leg }) => timeAt(leg, 'arrival'))),
      causeIds: memberIds,
      remedies: [
        { label: 'Plan transfers', to: { screen: 'PlanTransfers', side: 'arrival', memberIds } },
      ],
    },
  ];
};

export const peopleWithNoFlight: Check = (records, now) =>
  ways.flatMap((way): Concern | [] => {
    const { startDate, endDate, timeZone } = tripOf(records);
    const bitesAt = startOfDay(way === 'in' ? startDate : endDate, timeZone);
    if (now > bitesAt + DAY || !legsInOrder(records).some(({ direction }) => direction === way))
      return [];
    const people = listMembersWithoutFlight(records, way);
    if (people.length === 0) return [];

    const memberIds = idsIn(people);
    const ownWay = (isOwnWay: boolean): Order<'ownWay.set'> => ({
      name: 'ownWay.set',
      input: { memberIds, way, isOwnWay },
    });
    return {
      topic: 'noFlight',
      aboutId: way,
      title: `${peopleHave(people.length)} no flight ${way}`,
      detail: namesBriefly(people),
      bitesAt,
      causeIds: memberIds,
      remedies: [
        { label: `Add a flight ${way}`, to: { screen: 'LegEditor', memberIds, direction: way } },
        {
          label: 'They make their own way',
          message: `Own way ${way} for ${countOfPeople(people.length)}`,
          order: ownWay(true),
          undoing: ownWay(false),
        },
        {
          label: 'Go through them one by one',
          to: { screen: 'TripHome', section: 'flights', flights: 'none' },
        },
      ],
    };
  });
