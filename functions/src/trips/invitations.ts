import type { SignedInUser } from '@/data/account/signIn';
import type { InviteCall } from '@/data/joining/mails';
import { countOf } from '@/data/text/plural';

import type { Services } from '../services';
import { appUrl } from '../settings';
import { mailMembers, MAILS_PER_DAY } from './mailMembers';

export const sendInvitations = (
  services: Services,
  call: InviteCall,
  user: SignedInUser,
): Promise<{ visibleAt: number }> =>
  mailMembers(services, call, user, {
    order: {
      name: 'invitation.send',
      input: { memberIds: call.memberIds, appUrl: appUrl.value() },
    },
    whenSpent: `You can send ${countOf(MAILS_PER_DAY, 'invitation')} a day. Share the link, or try tomorrow.`,
  });
