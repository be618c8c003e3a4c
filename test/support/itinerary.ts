import { plannedDays } from '@/data/itinerary/days';
import { tripOf } from '@/data/trips/trip';

/** The titles that the list shows under each day that has any. */
export const titlesByDay = (records) =>
  Object.fromEntries(
    plannedDays(records.item, tripOf(records))
      .filter(({ entries }) => entries.length > 0)
      .map(({ day, entries }) => [day, entries.map(({ item }) => item.title)]),
  );
