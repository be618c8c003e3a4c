import { describeAffiliationFields, describeBookingFields } from '../clients/words';
import { describeExperienceFields } from '../experiences/words';
import { describeLegFields, legName } from '../flights/words';
import type { Description } from '../frame/command';
import type { TripRecords } from '../frame/records';
import { describeGroupFields, groupName } from '../groups/words';
import { titleOf } from '../itinerary/saving';
import { describeItemFields } from '../itinerary/words';
import { describePackageFields, packageName } from '../packages/words';
import { allotmentName, describeAllotmentFields } from '../passes/words';
import { describeDetails } from '../people/details';
import { nameOf } from '../people/members';
import { describeAnswerFields, describeQuestionFields, questionName } from '../questions/words';
import {
  describeHotelFields,
  describeRoomFields,
  describeRoomNeeds,
  hotelName,
  needsName,
  roomNameOf,
} from '../rooms/words';
import { describeTripFields } from '../trips/words';

export type SubjectWording = {
  name(records: TripRecords, id: string): string;
  typed(lost: object, records: TripRecords, id: string): Description['typed'];
};

/** One line for each kind of record that two admins can edit at once. */
export const subjects = {
  item: { name: titleOf, typed: describeItemFields },
  trip: { name: () => 'the trip', typed: describeTripFields },
  leg: {
    name: ({ leg }: TripRecords, id: string) => legName(leg[id]),
    typed: (lost: object, { leg }: TripRecords, id: string) => describeLegFields(lost, leg[id]),
  },
  member: { name: nameOf, typed: describeDetails },
  group: { name: groupName, typed: describeGroupFields },
  hotel: { name: hotelName, typed: describeHotelFields },
  room: { name: roomNameOf, typed: describeRoomFields },
  roomNeeds: { name: needsName, typed: describeRoomNeeds },
  booking: { name: () => 'the booking', typed: describeBookingFields },
  affiliation: { name: nameOf, typed: describeAffiliationFields },
  question: { name: questionName, typed: describeQuestionFields },
  questionAnswer: { name: () => 'an answer', typed: describeAnswerFields },
  package: { name: packageName, typed: describePackageFields },
  allotment: { name: allotmentName, typed: describeAllotmentFields },
  experience: { name: titleOf, typed: describeExperienceFields },
};

export type Subject = { kind: keyof typeof subjects; id: string };
