import { invariant } from 'es-toolkit';

import type { Context } from '../../frame/command';
import type { TripRecord } from '../../frame/records';
import { storing, usualFields } from '../../itinerary/fields';
import type { ItemFields, ItemTimes } from '../../itinerary/records';
import { newItem } from '../../itinerary/saving';
import { addDays } from '../../time/day';
import { type Instant, MINUTE } from '../../time/instant';
import { readMoment } from '../../time/momentChoice';
import { firstInstantAt, wallTimeAt } from '../../time/zoned';
import type { TripFields } from '../../trips/records';
import { mainStartOf, type TemplateChoice } from './newTrip';
import { templates } from './plans';

const MEETING_LEAD = 15 * MINUTE;

const lasting = (startAt: Instant, minutes: number): Omit<ItemTimes, 'meetAt'> => ({
  startAt,
  endAt: startAt + minutes * MINUTE,
});

/** A sport's usual fixtures, each with its day tied to it. Any before the trip begins are left out. */
export function templateItems(
  trip: TripFields,
  choice: TemplateChoice,
  { now, newId }: Pick<Context, 'now' | 'newId'>,
): TripRecord[] {
  const main = readMoment(mainStartOf(choice, trip), trip.timeZone);
  invariant(typeof main === 'number', 'The schema takes only a start that can be read');
  const { day: mainDay, time } = wallTimeAt(main, trip.timeZone);

  return templates[trip.sport].flatMap(
    ({ title = trip.eventName, daysBefore = 0, length, gatesLead, around }) => {
      const day = addDays(mainDay, -daysBefore);
      if (day < trip.startDate) return [];
      const start = daysBefore === 0 ? main : firstInstantAt({ day, time }, trip.timeZone);
      const timing = daysBefore > 0 || choice.isToConfirm ? 'pencilled' : 'confirmed';
      const make = (id: string, fields: Partial<ItemFields> & { startAt: Instant }): TripRecord[] =>
        storing(newItem(id, { ...usualFields, timing, ...fields }, now), undefined).put;

      const fixtureId = newId();
      const competition = title === trip.eventName ? '' : trip.eventName;
      return [
        ...make(fixtureId, {
          type: 'event',
          title,
          competition,
          gatesLead,
          ...lasting(start, length),
        }),
        ...around.flatMap(([after, minutes, type, name]) => {
          const times = lasting(start + after * MINUTE, minutes);
          const meetAt = type === 'transfer' ? times.startAt - MEETING_LEAD : null;
          return make(newId(), { type, title: name, fixtureId, meetAt, ...times });
        }),
      ];
    },
  );
}
