import { capitalize } from 'es-toolkit';

import type { Description } from '../frame/command';
import { typedLines } from '../frame/typedLines';
import { displayPhone } from '../people/phone';
import { moneyAsTyped } from './money';
import type { AffiliationFields, Booking, BookingFields } from './records';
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

const yesOrNo = (isSo: boolean): string => (isSo ? 'Yes' : 'No');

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
    isStaff: ['Staff', yesOrNo],
    company: ['Company'],
    jobTitle: ['Job title'],
    costCentre: ['Cost centre'],
    isVip: ['VIP', yesOrNo],
    isOfficial: ['Public official', yesOrNo],
    ownValue: ['Value', moneyAsTyped],
  });

export function registerStanding({ owed, grants }: RegisterLine): string {
  if (owed) return 'Needs approval';
  return grants.length > 0 ? 'Approved' : 'In limit';
}
