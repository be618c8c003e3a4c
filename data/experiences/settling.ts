import { difference, differenceBy, isEqual, partition, uniqBy } from 'es-toolkit';

import { type Decision, mergeDecisions } from '../frame/command';
import type { FollowUp } from '../frame/followUps';
import { recordAt, type TripRecord, type TripRecords } from '../frame/records';
import type { Item } from '../itinerary/records';
import { listAudienceMembers } from '../people/audience';
import { filterParticipantIds } from '../people/participants';
import type { Instant } from '../time/instant';
import { claimsOn, hasPlace, isSurprise, lapsedClaims } from './claims';
import { tellAboutPlace } from './news';
import { type Claim, type Experience, HAS_PLACE } from './records';

const memberIdsOf = (claims: Claim[]): string[] => claims.map(({ memberId }) => memberId);

/** One claim each, with free places going to the front of the list until the item begins. */
function movedUp(records: TripRecords, item: Item, { places }: Experience, now: Instant): Claim[] {
  const standing = difference(claimsOn(records, item.id), lapsedClaims(records, item, now));
  const [placed, waiting] = partition(
    uniqBy(standing, ({ memberId }) => memberId),
    hasPlace,
  );
  const free = item.state !== 'cancelled' && now < item.startAt ? places - placed.length : 0;
  return [
    ...placed,
    ...waiting.map((claim, index) => ({
      ...claim,
      position: Math.max(HAS_PLACE, index + 1 - free),
    })),
  ];
}

function settle(
  item: Item,
  experience: Experience,
  ...[records, before, context]: Parameters<FollowUp>
): Decision {
  const isShown = item.state === 'published';
  const queue = movedUp(records, item, experience, context.now);
  const placed = queue.filter(hasPlace);
  const claims = queue.map((claim) =>
    isShown && hasPlace(claim) ? { ...claim, isTold: true } : claim,
  );
  const wasSurprise = isSurprise(before, item.id);
  const settled: TripRecord[] = [
    {
      ...experience,
      taken: placed.length,
      revealsBefore: item.state === 'draft' ? experience.revealsBefore : null,
    },
    // Travellers see what is cancelled, so a surprise that is called off stays a draft.
    wasSurprise && item.state === 'cancelled' ? { ...item, state: 'draft' } : item,
    ...claims,
  ];
  const changes = {
    put: settled.filter((record) => !isEqual(record, recordAt(records, record))),
    remove: differenceBy(claimsOn(records, item.id), claims, ({ id }) => id),
  };
  if (!isShown) return changes;

  const allBut = (ids: string[]): string[] => difference(ids, memberIdsOf(placed));
  const knew = memberIdsOf(claimsOn(before, item.id).filter(({ isTold }) => isTold));
  const surprised =
    wasSurprise && experience.isClaimable ? listAudienceMembers(item.audience, records) : [];
  return mergeDecisions(
    changes,
    tellAboutPlace(memberIdsOf(placed.filter(({ isTold }) => !isTold)), item, 'placed', context),
    tellAboutPlace(filterParticipantIds(records, allBut(knew)), item, 'lost', context),
    tellAboutPlace(allBut(surprised.map(({ id }) => id)), item, 'revealed', context),
  );
}

/** Moves each waiting list up, counts the places taken, and tells whoever has won or lost one. */
export const settleExperiences: FollowUp = (records, ...rest) =>
  mergeDecisions(
    ...Object.values(records.experience).flatMap((experience) => {
      const item = records.item[experience.id];
      return item ? settle(item, experience, records, ...rest) : [];
    }),
  );
