import { enGB } from 'date-fns/locale/en-GB';
import { uniq } from 'es-toolkit';

import type { Description } from '../frame/command';
import type { TripRecords } from '../frame/records';
import { typedLines } from '../frame/typedLines';
import { describeSize } from '../groups/words';
import type { Item } from '../itinerary/records';
import { titleOf } from '../itinerary/saving';
import { describeMeeting } from '../itinerary/words';
import { describeAudience } from '../people/audience';
import { formatNameOrCount } from '../people/memberNames';
import { isAdmin } from '../people/members';
import type { Member } from '../people/records';
import { dotted, listedBriefly } from '../text/join';
import { countOf } from '../text/plural';
import type { Instant } from '../time/instant';
import { formatDuration, formatMoment } from '../time/words';
import { tripOf } from '../trips/trip';
import {
  checkIsOpen,
  claimOf,
  claimsOn,
  closesAt,
  hasPlace,
  lapsedClaims,
  placesLeft,
  revealsAt,
} from './claims';
import type { Claim, Experience, ExperienceFields } from './records';

/** "2nd". */
const ordinal = (position: number): string => enGB.localize.ordinalNumber(position);

export const describeClaim = (claim: Claim): string =>
  hasPlace(claim) ? 'Has a place' : `${ordinal(claim.position)} on the waiting list`;

export const describeOwnClaim = (claim: Claim): string =>
  hasPlace(claim) ? 'You have a place' : `You are ${describeClaim(claim)}`;

export const describePlacesLeft = (experience: Experience): string =>
  placesLeft(experience) > 0
    ? `${countOf(placesLeft(experience), 'place')} left`
    : 'No places left';

/** "12 of 12 places · 3 waiting", which only an admin's phone can count. */
export function describeTakeUp(records: TripRecords, { id, places, taken }: Experience): string {
  const waiting = claimsOn(records, id).length - taken;
  return dotted(describeSize(taken, places), waiting > 0 && `${waiting} waiting`);
}

export function describeSurprise(
  item: Item,
  experience: Experience,
  zone: string,
): string | undefined {
  const at = revealsAt(item, experience);
  return at === undefined ? undefined : `A surprise until ${formatMoment(at, zone)}`;
}

export function describeClosing(
  item: Item,
  experience: Experience,
  zone: string,
  now: Instant,
): string {
  if (!experience.isClaimable) return 'Given by the organisers';
  const at = closesAt(item, experience);
  return now < at ? `Claims close ${formatMoment(at, zone)}` : 'Claims have closed';
}

/** The line under an item that has limited places, as this member should read it. */
export function describePlacesFor(
  me: Member,
  item: Item,
  records: TripRecords,
  now: Instant,
): string | undefined {
  const experience = records.experience[item.id];
  if (!experience || item.state === 'cancelled') return undefined;
  const { timeZone } = tripOf(records);
  if (isAdmin(me.role))
    return dotted(
      describeTakeUp(records, experience),
      describeSurprise(item, experience, timeZone),
    );

  const claim = claimOf(records, item.id, me.id);
  if (claim)
    return dotted(
      describeOwnClaim(claim),
      hasPlace(claim) && (describeMeeting(item, timeZone) || item.venueName),
    );
  return checkIsOpen(item, experience, now)
    ? describeClosing(item, experience, timeZone, now)
    : describePlacesLeft(experience);
}

/** For the trip as a change would leave it: "Mira Holt would lose their place at Garage tour". */
export function describeLapses(records: TripRecords, now: Instant): string | undefined {
  const lapsed = Object.values(records.item).flatMap((item) => lapsedClaims(records, item, now));
  if (lapsed.length === 0) return undefined;
  const who = formatNameOrCount(records, uniq(lapsed.map(({ memberId }) => memberId)));
  const titles = listedBriefly(uniq(lapsed.map(({ itemId }) => titleOf(records, itemId))));
  return `${who} would lose their ${lapsed.some(hasPlace) ? 'place at' : 'turn for'} ${titles}`;
}

const describeLead = (lead: number): string => `${formatDuration(lead)} before it starts`;

export const describeExperienceFields = (
  fields: Partial<ExperienceFields>,
  records: TripRecords,
): Description['typed'] =>
  typedLines<ExperienceFields>(fields, {
    places: ['Places'],
    audience: ['Open to', (audience) => describeAudience(audience, records)],
    isClaimable: ['Places are', (isClaimable) => (isClaimable ? 'Claimed' : 'Given')],
    closesBefore: ['Claims close', describeLead],
    isDraft: ['Travellers see it', (isDraft) => (isDraft ? 'Not yet' : 'Now')],
    revealsBefore: ['Revealed', describeLead],
  });
