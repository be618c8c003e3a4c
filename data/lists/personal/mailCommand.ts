import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { serverCommand } from '../../frame/command';
import type { Delivery } from '../../frame/delivery';
import type { TripRecords } from '../../frame/records';
import { ORGANISERS_ONLY, refuse } from '../../frame/refusal';
import { carerIdOf } from '../../parties/parties';
import { isAdmin, memberIdsSchema, membersAmong } from '../../people/members';
import { filterParticipantIds } from '../../people/participants';
import type { Member } from '../../people/records';
import { tripOf } from '../../trips/trip';
import { itineraryText } from './letters';

/** The mails share one commit, of which Firestore takes 10 MiB, and a character can be 3 bytes. */
const MOST_CHARACTERS = 3_000_000;

/** A companion with no address of their own is written to at their lead's. */
export const itineraryAddress = (records: TripRecords, { id }: Member): string =>
  records.contact[id]?.email || (records.contact[carerIdOf(records, id) ?? '']?.email ?? '');

// The server issues it, once it has counted the mails against the admin's allowance.
export const mailItineraries = serverCommand({
  input: z.object({ memberIds: memberIdsSchema }),
  who: 'server',
  decide(records, { memberIds }, { actor, now }) {
    if (!actor || !isAdmin(actor.role)) return refuse(ORGANISERS_ONLY);
    const members = membersAmong(records, filterParticipantIds(records, memberIds)).filter(
      (member) => itineraryAddress(records, member),
    );
    if (members.length === 0)
      return refuse('Choose someone who is coming and has an e-mail address');

    const deliveries = members.map((member): Delivery => ({
      channel: 'mail',
      topic: 'personal',
      recipients: [itineraryAddress(records, member)],
      title: `${tripOf(records).name}: itinerary for ${member.name}`,
      body: itineraryText(records, member, actor.name, now),
      urgent: false,
    }));
    return sumBy(deliveries, ({ body }) => body.length) > MOST_CHARACTERS
      ? refuse('These itineraries are too long to send at once. Choose fewer people.')
      : { put: members.map(({ id }) => ({ kind: 'itineraryMail', id, sentAt: now })), deliveries };
  },
});
