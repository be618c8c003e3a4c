import { groupBy, isNotNil, sortBy } from 'es-toolkit';

import { byTables } from '../frame/byTables';
import { type Key, memberKey, opens } from '../frame/keys';
import type { Changes, TripRecords } from '../frame/records';
import { type Refusal, refuse } from '../frame/refusal';
import type { Item, SharedFields } from '../itinerary/records';
import { keysOf } from '../people/access';
import { listAudienceMembers } from '../people/audience';
import { checkIsParticipant } from '../people/participants';
import type { Member } from '../people/records';
import type { Instant } from '../time/instant';
import { type Claim, type Experience, type ExperienceTerms, HAS_PLACE } from './records';

const claimsByItem = byTables(['claim'], ({ claim }) =>
  groupBy(sortBy(Object.values(claim), ['position']), ({ itemId }) => itemId),
);

/** Those with a place, then the waiting list in order. A traveller's phone has only their own. */
export const claimsOn = (records: TripRecords, itemId: string): Claim[] =>
  claimsByItem(records)[itemId] ?? [];

export const claimOf = (
  records: TripRecords,
  itemId: string,
  memberId: string,
): Claim | undefined => claimsOn(records, itemId).find((claim) => claim.memberId === memberId);

export const hasPlace = ({ position }: Claim): boolean => position === HAS_PLACE;

export const placesLeft = ({ places, taken }: Experience): number => places - taken;

type Planned = { id?: string; audience: Key[] };

/** Who goes to an item: its audience, or where places are limited, just those who have one. */
export const keysGoingTo = ({ id = '', audience }: Planned, records: TripRecords): Key[] =>
  records.experience[id]
    ? claimsOn(records, id)
        .filter(hasPlace)
        .map(({ memberId }) => memberKey(memberId))
    : audience;

export const attendeesOf = (item: Planned, records: TripRecords): Member[] =>
  listAudienceMembers(keysGoingTo(item, records), records);

export function checkIsFor(
  records: TripRecords,
  item: SharedFields,
  memberId: string,
): Refusal | undefined {
  const member = records.member[memberId];
  return (
    checkIsParticipant(records, memberId) ??
    (member && !opens(keysOf(member, records), item.audience)
      ? refuse(`${item.title} is not open to ${member.name}`)
      : undefined)
  );
}

/** The claims of people whom an item is no longer open to. Once it has begun, they stand as a record. */
export const lapsedClaims = (
  records: TripRecords,
  item: SharedFields & { id: string },
  now: Instant,
): Claim[] =>
  claimsOn(records, item.id).filter(
    ({ memberId }) => now < item.startAt && checkIsFor(records, item, memberId),
  );

export const isSurprise = ({ experience }: TripRecords, itemId: string): boolean =>
  isNotNil(experience[itemId]?.revealsBefore);

export const closesAt = (item: Item, { closesBefore }: ExperienceTerms): Instant =>
  item.startAt - closesBefore;

export const revealsAt = (item: Item, { revealsBefore }: ExperienceTerms): Instant | undefined =>
  revealsBefore === null ? undefined : item.startAt - revealsBefore;

export function checkIsOpen(item: Item, experience: Experience, now: Instant): Refusal | undefined {
  if (item.state !== 'published') return refuse('This is not going ahead');
  if (!experience.isClaimable) return refuse('The organisers give out these places');
  return now >= closesAt(item, experience) ? refuse('Claims have closed') : undefined;
}

/** For an item that repeats another: the same terms, with every place free. */
export const sameLimitOn = (id: string, experience: Experience | undefined): Changes => ({
  put: experience ? [{ ...experience, id, taken: 0, edits: {} }] : [],
});
