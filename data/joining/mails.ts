import { compact, difference, partition, uniq } from 'es-toolkit';
import { z } from 'zod';

import { organisationOf } from '../clients/booking';
import type { Delivery } from '../frame/delivery';
import { operationIdSchema } from '../frame/ids';
import type { TripRecords } from '../frame/records';
import { memberIdsSchema, membersAmong } from '../people/members';
import { detailsOf, memoOf } from '../people/person';
import type { Member } from '../people/records';
import { dotted } from '../text/join';
import type { Instant } from '../time/instant';
import { formatDayRange } from '../time/words';
import { dayAt } from '../time/zoned';
import { liveCode } from '../trips/invite';
import type { Trip } from '../trips/records';
import { tripOf } from '../trips/trip';
import { doorOf } from './door';
import { rowsByAddress } from './invitations';

export const inviteCallSchema = z.object({
  operationId: operationIdSchema,
  tripId: operationIdSchema,
  memberIds: memberIdsSchema,
});

export type InviteCall = z.infer<typeof inviteCallSchema>;

export const NOBODY_TO_INVITE =
  'Invitations go only to people who have an e-mail address and have not answered';

/** Those of these people who have yet to answer, and whose address has an invitation. */
export function invitable(records: TripRecords, memberIds: string[]): Member[] {
  const claimable = new Set([...rowsByAddress(records).values()].flat());
  return membersAmong(records, memberIds).filter(
    (member) => member.rsvp === 'invited' && claimable.has(member),
  );
}

const mail = (recipients: string[], title: string, ...paragraphs: string[]): Delivery => ({
  channel: 'mail',
  recipients,
  title,
  body: paragraphs.join('\n\n'),
  urgent: false,
  topic: 'personal',
});

/** An invitation for those who have had none, and a reminder for the rest. An address gets one. */
export function invitationMails(
  records: TripRecords,
  members: Member[],
  { from, appUrl, now }: { from: string; appUrl: string; now: Instant },
): Delivery[] {
  const { name, eventName, city, startDate, endDate, timeZone } = tripOf(records);
  const code = doorOf(records).admits !== 'roster' && liveCode(records, now);
  const organisation = organisationOf(records);
  const paragraphs = compact([
    `${from}${organisation && ` of ${organisation}`} has a place for you on ${name}.`,
    dotted(eventName, city, formatDayRange(startDate, endDate, dayAt(now, timeZone))),
    `Sign in to Awayside with this e-mail address to accept or decline:\n${appUrl}`,
    code && `If you sign in with another address, choose “Join with code” and enter ${code}`,
  ]);
  const [first = [], again = []] = partition(
    members,
    ({ id }) => memoOf(records, id).invitedAt === null,
  ).map((some) => uniq(some.map((member) => detailsOf(records, member).email)));
  return [
    mail(first, `You are invited to ${name}`, ...paragraphs),
    mail(difference(again, first), `Reminder: you are invited to ${name}`, ...paragraphs),
  ];
}

export const approvalMail = ({ name }: Trip, to: string[]): Delivery =>
  mail(
    to,
    `Welcome to ${name}`,
    'An organiser has approved your request. Open Awayside to see the trip.',
  );

export const turnDownMail = ({ name }: Trip, to: string[]): Delivery =>
  mail(
    to,
    `Your request to join ${name}`,
    'The organisers have not approved it. If that is a mistake, ask them to put this address on the roster.',
  );
