import { compact } from 'es-toolkit';
import { z } from 'zod';

import { organisationOf } from '../clients/booking';
import { operationIdSchema } from '../frame/ids';
import type { TripRecords } from '../frame/records';
import type { StoredInvitation } from '../joining/invitations';
import { withoutSpaces } from '../text/spaces';
import { DAY, type Instant } from '../time/instant';
import type { Invite } from './records';
import { inviteOf, tripOf } from './trip';

export const INVITE_CODE_LENGTH = 6;
/** Without 0, O, 1, I and L, which people misread. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_LIFE = 14 * DAY;

export const CODE_REFUSED = 'Code invalid or expired';

export const inviteCodeSchema = z
  .string()
  .overwrite((typed) => withoutSpaces(typed).replaceAll('-', ''))
  .toUpperCase()
  .regex(new RegExp(`^[0-9A-Z]{${INVITE_CODE_LENGTH}}$`), CODE_REFUSED);

export const joinCallSchema = z.object({ operationId: operationIdSchema, code: inviteCodeSchema });

export type JoinCall = z.infer<typeof joinCallSchema>;
/** With an invitation, they are not in yet: they wait for approval, or must say who they are. */
export type Joined = { tripId: string; visibleAt: number; invitation?: StoredInvitation };

export const newInvite = (code: string, now: Instant): Invite => ({
  kind: 'invite',
  id: 'invite',
  code,
  expiresAt: now + INVITE_LIFE,
});

export const hasExpired = (invite: Invite, now: Instant): boolean => now >= invite.expiresAt;

export function liveCode(records: TripRecords, now: Instant): string | undefined {
  const invite = inviteOf(records);
  return invite && !hasExpired(invite, now) ? invite.code : undefined;
}

export function invitationText(records: TripRecords, code: string, link: string): string {
  const trip = compact([tripOf(records).name, organisationOf(records)]).join(' with ');
  return `Join ${trip} on Awayside: ${link}\nOr open the app, choose “Join with code” and enter ${code}`;
}
