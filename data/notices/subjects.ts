import type { Description } from '../frame/command';
import type { TripRecords } from '../frame/records';
import { titleOf } from '../itinerary/saving';
import { describeItemFields } from '../itinerary/words';
import { describeTripFields } from '../trips/words';

export type SubjectWording = {
  name(records: TripRecords, id: string): string;
  typed(lost: object, records: TripRecords): Description['typed'];
};

/** One line for each kind of record that two admins can edit at once. */
export const subjects = {
  item: { name: titleOf, typed: describeItemFields },
  trip: { name: () => 'the trip', typed: describeTripFields },
};

export type Subject = { kind: keyof typeof subjects; id: string };
