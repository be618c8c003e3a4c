import { mapValues } from 'es-toolkit';

import { checkIsCleared } from '../../clients/register';
import { byTables } from '../../frame/byTables';
import type { TripRecords } from '../../frame/records';
import { dueAt } from '../../itinerary/schedule';
import { allotmentsOf, freeSeatsIn, withoutPass } from '../../passes/passes';
import { freeBeds, roomLists } from '../../rooms/beds';
import { hotelNights, hotelsOf, lodgingTables, shareANight } from '../../rooms/nights';
import { hotelsAwaiting, waitingFor } from '../../rooms/unhoused';
import { fixturesOf } from '../../sport/fixtures/fixtures';
import { dotted } from '../../text/join';
import { dayAt, startOfDay } from '../../time/zoned';
import { tripOf } from '../../trips/trip';
import { type Check, type Concern, idsIn, namesBriefly, peopleHave, type Remedy } from '../concern';

export const peopleWithNoRoom: Check = (records, now) =>
  hotelsOf(records).flatMap(({ id: hotelId, name }): Concern | [] => {
    const { timeZone } = tripOf(records);
    const { from, to } = hotelNights(records, hotelId);
    // Hotels that run side by side wait for the same people, who are listed under the likeliest.
    const people = waitingFor(records, hotelId).filter(({ id }) => {
      const rivals = hotelsAwaiting(records, id).filter((hotel) =>
        shareANight(hotelNights(records, hotel.id), { from, to }),
      );
      return (rivals.find((hotel) => hasFreeBed(records, hotel.id)) ?? rivals[0])?.id === hotelId;
    });
    if (people.length === 0 || dayAt(now, timeZone) >= to) return [];

    const fill: Remedy = {
      label: 'Give them rooms',
      to: { screen: 'FillRooms', hotelId, people: idsIn(people).join() },
    };
    const add: Remedy = { label: 'Add rooms', to: { screen: 'AddRooms', hotelId } };
    return {
      topic: 'room',
      aboutId: hotelId,
      title: `${peopleHave(people.length)} no room`,
      detail: dotted(name, namesBriefly(people)),
      bitesAt: startOfDay(from, timeZone),
      causeIds: idsIn(people),
      remedies: hasFreeBed(records, hotelId) ? [fill, add] : [add],
    };
  });

const hotelsWithFreeBeds = byTables(lodgingTables, (records) =>
  mapValues(records.hotel, ({ id }) => roomLists(records, id).some((list) => freeBeds(list) > 0)),
);

const hasFreeBed = (records: TripRecords, hotelId: string): boolean =>
  hotelsWithFreeBeds(records)[hotelId] ?? false;

/** Those who wait for an approval can have no pass yet, and have a row of their own. */
export const peopleWithNoPass: Check = (records, now) =>
  fixturesOf(records)
    .filter(({ state, startAt }) => state !== 'cancelled' && startAt > now)
    .flatMap((fixture): Concern | [] => {
      const fixtureId = fixture.id;
      const people = withoutPass(records, fixture).filter(({ id }) => !checkIsCleared(records, id));
      if (people.length === 0) return [];

      const seat: Remedy = {
        label: 'Seat them',
        to: { screen: 'SeatEveryone', fixtureId, people: idsIn(people).join() },
      };
      const add: Remedy = { label: 'Add seats', to: { screen: 'SeatsEditor', fixtureId } };
      const hasFreeSeat = allotmentsOf(records, fixtureId).some(
        (held) => freeSeatsIn(records, held).length > 0,
      );
      return {
        topic: 'pass',
        aboutId: fixtureId,
        title: `${peopleHave(people.length)} no pass`,
        detail: dotted(fixture.title, namesBriefly(people)),
        bitesAt: dueAt(fixture),
        causeIds: idsIn(people),
        remedies: hasFreeSeat ? [seat, add] : [add],
      };
    });
