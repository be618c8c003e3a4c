import { z } from 'zod';

import { operationIdSchema } from '../frame/ids';
import { withoutSpaces } from '../text/spaces';
import { DAY, type Instant } from '../time/instant';
import type { Invite, Trip } from './records';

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
export type Joined = { tripId: string; visibleAt: number };

export const newInvite = (code: string, now: Instant): Invite => ({
  kind: 'invite',
  id: 'invite',
  code,
  expiresAt: now + INVITE_LIFE,
  barredUids: [],
});

export const hasExpired = (invite: Invite, now: Instant): boolean => now >= invite.expiresAt;

export const inviteAdmits = (
  invite: Invite | undefined,
  { code, uid, now }: { code: string; uid: string; now: Instant },
): boolean => invite?.code === code && !hasExpired(invite, now) && !invite.barredUids.includes(uid);

export const invitationText = (trip: Trip, { code }: Invite): string =>
  `Join ${trip.name} on Awayside. Open the app, choose “Join with code” and enter ${code}`;
