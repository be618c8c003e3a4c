import { keyBy } from 'es-toolkit';

import { getDocumentName } from '@/data/frame/paths';
import { accessByUser } from '@/data/people/access';

import { writeDocuments, verdict } from './rules';
import { TRIP } from './world';

export const getRecordPath = (stored) => `${TRIP}/records/${getDocumentName(stored)}`;

/** Stores the records and keys that real commands have made. */
export const storeTrip = ({ records, documents }, moreAccess) =>
  writeDocuments({
    ...keyBy(documents, getRecordPath),
    ...Object.fromEntries(
      [...accessByUser(records)].map(([uid, held]) => [
        `users/${uid}/${TRIP}`,
        { ...held, ...moreAccess },
      ]),
    ),
  });

export async function allowedAmong(people, request) {
  const verdicts = await Promise.all(people.map((person) => verdict(request(person))));
  return people.filter((_person, index) => verdicts[index] === 'allowed');
}
