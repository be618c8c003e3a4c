import type { TripRecords } from '../frame/records';
import type { Notice } from '../notices/records';
import type { Destination } from './destination';

function destinationOfSubject(records: TripRecords, id: string): Destination | undefined {
  if (records.item[id]) return { screen: 'ItemDetail', itemId: id };
  if (records.member[id]) return { screen: 'Traveller', memberId: id };
  if (records.leg[id]) return { screen: 'Leg', legId: id };
  if (records.room[id]) return { screen: 'Room', roomId: id };
  if (records.hotel[id]) return { screen: 'Rooms' };
  if (records.group[id]) return { screen: 'Group', groupId: id };
  if (records.package[id]) return { screen: 'Package', packageId: id };
  if (records.question[id]) return { screen: 'Question', questionId: id };
  if (records.questionAnswer[id]) return { screen: 'Answers' };
  if (records.booking[id]) return { screen: 'Booking' };
  const held = records.allotment[id];
  return held && destinationOfSubject(records, held.itemId);
}

/** Nothing where the notice says all that there is, or its subject has gone. */
export function destinationOfNotice(notice: Notice, records: TripRecords): Destination | undefined {
  switch (notice.topic) {
    case 'flight':
      return (
        destinationOfSubject(records, notice.legId ?? '') ?? {
          screen: 'TripHome',
          section: 'flights',
        }
      );
    case 'place':
      return destinationOfSubject(records, notice.itemId);
    case 'overruled':
      return destinationOfSubject(records, notice.subject.id);
    case 'advice':
      return { screen: 'TravelAdvice' };
    case 'chased':
      return { screen: 'TripHome', section: 'itinerary' };
    case 'role':
      return { screen: 'TripHome', section: 'people' };
  }
}
