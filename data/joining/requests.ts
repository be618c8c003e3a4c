import { zipObject } from 'es-toolkit';
import { z } from 'zod';

import type { Person } from '../account/profile';
import type { SignedInUser } from '../account/signIn';
import { linkTo } from '../desk/links';
import { type Alert, type Decision, serverCommand } from '../frame/command';
import type { TripRecords } from '../frame/records';
import { type Refusal, refuse } from '../frame/refusal';
import { checkRosterTakes, getAdminIds, MAX_MEMBERS } from '../people/members';
import type { Instant } from '../time/instant';
import { tripOf } from '../trips/trip';
import { doorAfter } from './door';
import { entering, requestsBy } from './entering';
import { rowsByAddress } from './invitations';
import { approvalMail, turnDownMail } from './mails';

export function asking(
  records: TripRecords,
  id: string,
  person: Person,
  now: Instant,
): Decision | Refusal {
  const { uid, email, displayName: name, phoneE164 } = person;
  if (requestsBy(records, [uid]).length > 0) return {};
  const waiting = Object.keys(records.joinRequest).length;
  if (waiting >= MAX_MEMBERS)
    return refuse('Too many people are waiting to join. Tell your organiser');

  const alert: Alert = {
    memberIds: getAdminIds(records),
    title: tripOf(records).name,
    body: 'Someone has asked to join. Answer them in People.',
    urgent: false,
    topic: 'personal',
    link: linkTo.requests,
  };
  return {
    put: [{ kind: 'joinRequest', id, uid, email, name, phoneE164, askedAt: now }],
    // One push for a queue, however long it grows.
    alerts: waiting === 0 ? [alert] : [],
  };
}

const askersSchema = z.object({
  uids: z
    .array(z.string().regex(/^[\w-]{1,128}$/))
    .min(1)
    .max(MAX_MEMBERS),
});

const addressesOf = (people: SignedInUser[]): string[] => people.map(({ email }) => email);

const approve = serverCommand({
  input: askersSchema,
  who: 'admin',
  // A request holds no diet or emergency contact, which are for trips that someone is on.
  gather: async (outside, { uids }) =>
    zipObject(uids, await Promise.all(uids.map(outside.profile))),
  decide(records, { uids }, { facts: profiles }) {
    const requests = requestsBy(records, uids);
    if (requests.length === 0) return refuse('That request was withdrawn or already answered');
    const claimable = rowsByAddress(records);
    const entries = requests.flatMap(({ id, uid, email }) => {
      // Their address may have been put on the roster since they asked.
      const [row, ...sharers] = claimable.get(email) ?? [];
      const profile = profiles[uid];
      return profile && sharers.length === 0
        ? entering(records, row?.id ?? id, { ...profile, uid, email })
        : [];
    });
    const welcome = addressesOf(requests);
    return (
      checkRosterTakes(records, welcome.filter((email) => !claimable.has(email)).length) ?? {
        put: [...entries, ...doorAfter(records, { welcome })],
        remove: requests,
        deliveries: [{ ...approvalMail(tripOf(records), welcome), link: linkTo.home }],
      }
    );
  },
});

const turnDown = serverCommand({
  input: askersSchema,
  who: 'admin',
  decide(records, { uids }) {
    const requests = requestsBy(records, uids);
    return {
      put: doorAfter(records, { barred: addressesOf(requests) }),
      remove: requests,
      deliveries: [turnDownMail(tripOf(records), addressesOf(requests))],
    };
  },
});

const withdraw = serverCommand({
  input: z.object({}),
  who: 'anyone',
  worksWhenArchived: true,
  gather: (outside) => outside.caller(),
  decide: (records, _input, { facts: person }) => ({ remove: requestsBy(records, [person?.uid]) }),
});

export const requestCommands = {
  'joinRequest.approve': approve,
  'joinRequest.turnDown': turnDown,
  'joinRequest.withdraw': withdraw,
};
