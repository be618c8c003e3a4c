import { outOfDateLists } from '../../lists/tables/lists';
import { membersAmong } from '../../people/members';
import { hotelNights } from '../../rooms/nights';
import { dotted } from '../../text/join';
import { countOf } from '../../text/plural';
import { dayAt, startOfDay } from '../../time/zoned';
import { tripOf } from '../../trips/trip';
import { type Check, type Concern, idsIn, tripStartsAt } from '../concern';

export const staleLists: Check = (records, now) =>
  outOfDateLists(records).flatMap(
    ({ list: { id, type, title, subject }, changes }): Concern | [] => {
      const { timeZone } = tripOf(records);
      const nights = type === 'rooming' && subject ? hotelNights(records, subject.id) : undefined;
      if (nights && dayAt(now, timeZone) >= nights.to) return [];
      return {
        topic: 'list',
        aboutId: id,
        title: `The ${title.toLowerCase()} that you sent is out of date`,
        detail: dotted(subject?.name, `${countOf(changes.length, 'change')} since`),
        bitesAt: nights ? startOfDay(nights.from, timeZone) : tripStartsAt(records),
        causeIds: [
          String(records.sentList[id]?.sentAt),
          ...idsIn(membersAmong(records, idsIn(changes))),
        ],
        remedies: [{ label: 'Send the changes', to: { screen: 'List', listId: id } }],
      };
    },
  );
