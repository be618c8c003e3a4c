import { capitalize } from 'es-toolkit';

import type { Description } from '../frame/command';
import type { TripRecords } from '../frame/records';
import { typedLines } from '../frame/typedLines';
import { authorName } from '../people/members';
import { displayPhone } from '../people/phone';
import { dotted } from '../text/join';
import { formatYesNo } from '../text/yesNo';
import { formatMoment } from '../time/words';
import { tripOf } from '../trips/trip';
import { formatMoney, moneyAsTyped } from './money';
import type { AffiliationFields, Booking, BookingFields, Grant, RegisterTerms } from './records';
import type { RegisterLine } from './register';

/** What someone is told about their own details, on joining and afterwards. */
export function whoSeesDetails({
  privacy,
  organisation,
}: Pick<Booking, 'privacy' | 'organisation'>): string {
  return privacy === 'open'
    ? 'The group sees your name, number, e-mail, room and diet.'
    : `The group sees only your name. Your number, e-mail, room and diet go to the organisers${organisation && ' and your host'}.`;
}

export const describeBookingFields = (fields: Partial<BookingFields>): Description['typed'] =>
  typedLines<BookingFields>(fields, {
    clientType: ['Kind of trip', capitalize],
    organisation: ['Organisation'],
    travelCompany: ['Travel company'],
    reference: ['Booking reference'],
    helpline: ['24-hour number', displayPhone],
  });

export const describeAffiliationFields = (
  fields: Partial<AffiliationFields>,
): Description['typed'] =>
  typedLines<AffiliationFields>(fields, {
    isStaff: ['Staff', formatYesNo],
    company: ['Company'],
    jobTitle: ['Job title'],
    costCentre: ['Cost centre'],
    isVip: ['VIP', formatYesNo],
    isOfficial: ['Public official', formatYesNo],
    ownValue: ['Value', moneyAsTyped],
  });

export function registerStanding({ owed, grants }: RegisterLine): string {
  if (owed) return 'Needs approval';
  return grants.length > 0 ? 'Approved' : 'In limit';
}

export const describeLimit = ({ limit, currency }: RegisterTerms): string =>
  limit === null ? 'No limit set' : `Limit ${formatMoney(limit, currency)} a guest`;

export const describeGrant = (grant: Grant, records: TripRecords): string =>
  dotted(
    formatMoney(grant.value, grant.currency),
    formatMoment(grant.at, tripOf(records).timeZone),
    `recorded by ${authorName(records.member, grant.recordedBy)}`,
  );
