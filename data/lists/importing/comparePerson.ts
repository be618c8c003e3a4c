import { compact, pick } from 'es-toolkit';

import { affiliationOf } from '../../clients/hosts';
import { groupsOf } from '../../groups/groups';
import { packageOf } from '../../packages/packages';
import { detailsOf, ownFields } from '../../people/person';
import { getPersonNameKey } from '../../people/personNameKey';
import { displayPhone } from '../../people/phone';
import { roomsOf } from '../../rooms/beds';
import { normalizeText } from '../../text/search';
import { withoutSpaces } from '../../text/spaces';
import {
  compareFlights,
  compareGroups,
  compareNights,
  comparePackage,
  compareRoom,
} from './comparePlaces';
import { combined, type Compare, type Comparison, type Difference, fromTo } from './difference';
import { listedNamesOf } from './matching';

const labels = {
  name: 'Name',
  email: 'E-mail',
  phoneE164: 'Phone',
  dietary: 'Dietary',
  emergencyName: 'Emergency contact',
  emergencyPhoneE164: 'Emergency number',
  company: 'Company',
  jobTitle: 'Job title',
};

type Field = keyof typeof labels;

/** A spreadsheet changes case, spacing and line breaks by itself. */
const gist = (field: Field, text: string): string =>
  field === 'name'
    ? getPersonNameKey(text)
    : withoutSpaces(normalizeText(text)).replaceAll(';', '');

const inWords = (field: Field, text: string): string =>
  field.endsWith('E164') ? displayPhone(text) : text;

const compareDetails: Compare = ({ records, id, guest }) => {
  const member = records.member[id];
  const fields = (Object.keys(labels) as Field[]).filter((field) => guest[field]);
  if (!member) return [{ to: pick(guest, fields), lines: compact([guest.company || guest.email]) }];

  const held = { ...detailsOf(records, member), ...affiliationOf(records, id) };
  const own: string[] = ownFields(records, member);
  const isNameAsBefore =
    getPersonNameKey(listedNamesOf(records)[id] ?? '') === getPersonNameKey(guest.name);

  return fields
    .filter(
      (field) =>
        gist(field, guest[field]) !== gist(field, held[field]) &&
        !(field === 'name' && isNameAsBefore),
    )
    .map((field) => {
      const [was, now] = [inWords(field, held[field]), inWords(field, guest[field])];
      if (own.includes(field)) {
        return field === 'name'
          ? { lines: [`On the trip as ${was}`] }
          : {
              kept: [
                `${labels[field]}: they gave ${was || 'none'} themselves. The file says ${now}.`,
              ],
            };
      }
      if (
        field === 'emergencyName' &&
        was &&
        held.emergencyPhoneE164 &&
        !guest.emergencyPhoneE164
      ) {
        const reason = `The contact is now ${now}, but this number was given for ${was}.`;
        return {
          faults: [
            { field: 'emergencyPhone', written: displayPhone(held.emergencyPhoneE164), reason },
          ],
        };
      }
      return { to: { [field]: guest[field] }, lines: [fromTo(labels[field], was, now)] };
    });
};

/** Someone who is not coming gets no places, and gives up those that they have. */
export function comparePerson(comparison: Comparison, compareHost: Compare): Difference {
  const { staged, id, guest } = comparison;
  const rsvp = staged.member[id]?.rsvp;
  const details = compareDetails(comparison);

  if (guest.rsvp === 'declined' && rsvp !== 'joined') {
    const leaves = compact([
      ...roomsOf(staged, id),
      ...groupsOf(staged, id),
      packageOf(staged, id),
    ]);
    return combined([
      ...details,
      rsvp === 'declined' ? {} : { to: { rsvp: 'declined' }, lines: ['Not coming'], leaves },
    ]);
  }
  const places = [
    compareGroups,
    comparePackage,
    compareRoom,
    compareNights,
    compareFlights,
    compareHost,
  ].flatMap((compare) => compare(comparison));
  if (rsvp === 'declined') {
    return combined([
      ...details,
      places.length > 0 ? { kept: ['Declined here, so given no room, group or flight.'] } : {},
    ]);
  }
  return combined([
    ...details,
    ...places,
    guest.rsvp === 'declined' ? { kept: ['Joined, though the file says not coming.'] } : {},
  ]);
}
