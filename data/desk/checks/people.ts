import { inRange, partition, sortBy } from 'es-toolkit';

import { memberKey } from '../../frame/keys';
import { doorOf } from '../../joining/door';
import { likelyDuplicates } from '../../people/duplicates';
import { getParticipants } from '../../people/participants';
import { listedBriefly } from '../../text/join';
import { countOf, countOfPeople } from '../../text/plural';
import { DAY } from '../../time/instant';
import { formatMoment } from '../../time/words';
import { inviteOf, tripOf } from '../../trips/trip';
import { hasTheApp } from '../../updates/recipients';
import {
  type Case,
  type Check,
  idsIn,
  namesBriefly,
  peopleHave,
  type Remedy,
  tripStartsAt,
} from '../concern';

export const peopleWithNoKin: Check = (records) => {
  const [covered, people] = partition(getParticipants(records), ({ id }) =>
    Boolean(records.emergency[id]?.phoneE164),
  );
  if (covered.length === 0 || people.length === 0) return [];

  const cases = people.map(({ id, name }): Case => ({
    id,
    label: name,
    to: { screen: 'PersonEditor', memberId: id },
  }));
  const audience = idsIn(people.filter(hasTheApp)).map(memberKey);
  const text = 'Please add an emergency contact to your profile, under Settings.';
  const ask: Remedy[] =
    audience.length > 0
      ? [{ label: 'Ask them for one', to: { screen: 'Announce', audience, text } }]
      : [];
  return [
    {
      topic: 'kin',
      title: `${peopleHave(people.length)} no emergency contact`,
      detail: namesBriefly(people),
      bitesAt: tripStartsAt(records),
      causeIds: idsIn(people),
      remedies: [{ label: 'Add a contact', cases }, ...ask],
    },
  ];
};

export const duplicatePeople: Check = (records) => {
  const cases = likelyDuplicates(records).map(({ waiting, joined, shared }): Case => ({
    id: waiting.id,
    label: waiting.name,
    detail: `Same ${shared} as ${joined.name}`,
    to: { screen: 'Traveller', memberId: waiting.id },
  }));
  if (cases.length === 0) return [];
  return [
    {
      topic: 'duplicate',
      title: `${countOfPeople(cases.length)} may be on the roster twice`,
      detail: listedBriefly(cases.map(({ label }) => label)),
      bitesAt: tripStartsAt(records),
      causeIds: idsIn(cases),
      remedies: [{ label: 'Compare', cases }],
    },
  ];
};

const FAIR_WAIT = DAY;

export const requestsToJoin: Check = (records) => {
  const requests = sortBy(Object.values(records.joinRequest), ['askedAt']);
  if (!requests[0]) return [];
  return [
    {
      topic: 'request',
      title: `${countOf(requests.length, 'request')} to join`,
      detail: namesBriefly(requests),
      bitesAt: Math.min(requests[0].askedAt + FAIR_WAIT, tripStartsAt(records)),
      causeIds: idsIn(requests),
      remedies: [{ label: 'Answer', to: { screen: 'JoinRequests' } }],
    },
  ];
};

const LAST_DAYS = 2 * DAY;

/** It matters only while somebody may still come in by it. */
export const expiringInvite: Check = (records, now) => {
  const invite = inviteOf(records);
  if (
    !invite ||
    !inRange(invite.expiresAt - now, 1, LAST_DAYS) ||
    doorOf(records).admits === 'roster'
  )
    return [];
  const isAnyoneAwaited = getParticipants(records).some(({ rsvp }) => rsvp === 'invited');
  if (invite.expiresAt > tripStartsAt(records) && !isAnyoneAwaited) return [];
  return [
    {
      topic: 'invite',
      title: 'The invite code is about to expire',
      detail: `It stops working on ${formatMoment(invite.expiresAt, tripOf(records).timeZone)}`,
      bitesAt: invite.expiresAt,
      causeIds: [String(invite.expiresAt)],
      remedies: [{ label: 'Renew it', to: { screen: 'Invite' } }],
    },
  ];
};
