import { compact, partition } from 'es-toolkit';
import { z } from 'zod';

import { serverCommand } from '../frame/command';
import { removing } from '../frame/handOver';
import { applyChanges, type Changes, mergeChanges, type TripRecords } from '../frame/records';
import { requestsBy } from '../joining/entering';
import { eraseNameHashes } from '../lists/importing/removedNames';
import { forgottenByLists } from '../lists/sent/leavers';
import { companionsOf } from '../parties/parties';
import { isAdmin } from '../people/members';
import { normalizeText } from '../text/search';
import type { Instant } from '../time/instant';
import { tripOf } from '../trips/trip';
import { redactAuthoredText } from './authoredText';

const identitySchema = z.object({
  uid: z.string(),
  email: z.string(),
  name: z.string(),
  phoneE164: z.string(),
});

/** Whom an account belonged to. A part that is not known is blank. */
export type Identity = z.infer<typeof identitySchema>;

/** Someone can be handed a trip in the moment that they delete their account. */
function succession(records: TripRecords, now: Instant): Changes {
  const joined = Object.values(records.member).filter(({ rsvp }) => rsvp === 'joined');
  const heir = joined.find(({ role }) => isAdmin(role)) ?? joined[0];
  return heir
    ? { put: [{ ...heir, role: 'owner' }] }
    : { put: [{ ...tripOf(records), status: 'archived', deletedAt: now }] };
}

const eraseIdentity = serverCommand({
  // `wasAdmin` covers a user who has since left the trip or lost the admin role.
  input: identitySchema.extend({ wasAdmin: z.boolean().default(false) }),
  who: 'server',
  worksWhenArchived: true,
  decide(records, { wasAdmin, ...identity }, { actor, now }) {
    const { uid, email, name, phoneE164 } = identity;
    const atAddress = Object.values(records.contact).filter(
      (contact) => email !== '' && contact.email === email,
    );
    // A family can share an address. The others then keep their places, and lose only the address.
    const [theirs, family] = partition(
      atAddress,
      ({ id }) =>
        id === actor?.id ||
        atAddress.length === 1 ||
        (!actor && normalizeText(records.member[id]?.name ?? '') === normalizeText(name)),
    );
    const leaverIds = compact([actor, ...theirs]).map(({ id }) => id);
    const companionIds = leaverIds.flatMap((id) => companionsOf(records, id)).map(({ id }) => id);
    const removal = mergeChanges(removing(records, leaverIds), {
      put: family.map((contact) => ({
        ...contact,
        email: '',
        phoneE164: contact.phoneE164 === phoneE164 ? '' : contact.phoneE164,
      })),
      remove: requestsBy(records, [uid]),
    });
    const afterRemoval = applyChanges(records, removal);
    const listCleanup = forgottenByLists(afterRemoval, { email, name });
    const afterListCleanup = applyChanges(afterRemoval, listCleanup);
    const isCurrentAdmin = actor !== undefined && isAdmin(actor.role);
    const author = { wasAdmin: wasAdmin || isCurrentAdmin, companionIds };

    return mergeChanges(
      removal,
      listCleanup,
      eraseNameHashes(records, afterRemoval, name),
      redactAuthoredText(afterListCleanup, identity, author),
      actor?.role === 'owner' ? succession(afterListCleanup, now) : {},
    );
  },
});

export const accountCommands = { 'account.erase': eraseIdentity };
