import { uniq } from 'es-toolkit';

import { legLink } from '../desk/links';
import { type Decision, mergeDecisions } from '../frame/command';
import type { AnyonesContext } from '../frame/followUps';
import type { TripRecords } from '../frame/records';
import { createNotices } from '../notices/createNotices';
import { getAdminIds } from '../people/members';
import { dotted } from '../text/join';
import { MINUTE } from '../time/instant';
import { formatDay, formatDuration } from '../time/words';
import { tripOf } from '../trips/trip';
import { hasLanded, LATE, outlookOf } from './facts';
import type { Leg, Outlook } from './records';
import { type FlightNews, legName, routeWords } from './words';

/** Estimates drift by a few minutes at every check, which is no news. */
const DELAY_WORTH_TELLING = 15 * MINUTE;

/** Creates an urgent alert and a notice for each of `recipientIds` except the actor. */
export function tellAboutFlight(
  recipientIds: string[],
  { title, detail, legId }: FlightNews,
  context: AnyonesContext,
): Decision {
  const createdBy = context.actor?.id ?? '';
  const memberIds = uniq(recipientIds).filter((id) => id !== createdBy);
  const content = { title, detail, ...(legId && { legId }) };
  return {
    put: createNotices(memberIds, { ...content, topic: 'flight', createdBy }, context),
    alerts: [
      {
        topic: 'flights',
        memberIds,
        title,
        body: detail,
        urgent: true,
        link: legId && legLink(legId),
      },
    ],
  };
}

const isNews = (told: Outlook, now: Outlook): boolean =>
  told.state !== now.state ||
  (now.lateBy >= LATE && told.lateBy < LATE) ||
  (told.lateBy >= LATE && Math.abs(now.lateBy - told.lateBy) >= DELAY_WORTH_TELLING);

function headline({ told, report }: Leg, now: Outlook): string {
  if (now.state === 'diverted' && report?.divertedTo)
    return `is diverted to ${report.divertedTo.city}`;
  if (now.state !== 'flying') return `is ${now.state}`;
  if (now.lateBy >= LATE) return `is ${formatDuration(now.lateBy)} late`;
  return told.state === 'flying' ? 'has made up time' : 'is going ahead';
}

/** Saves a leg, and tells its people and the admins if its outlook has changed since they last heard. */
export function saveAndAlert(leg: Leg, records: TripRecords, context: AnyonesContext): Decision {
  const outlook = outlookOf(leg);
  if (hasLanded(leg) || !isNews(leg.told, outlook)) return { put: [leg] };

  const adminIds = getAdminIds(records);
  const route = routeWords(leg);
  const words = {
    legId: leg.id,
    title: `${legName(leg)} ${headline(leg, outlook)}`,
    detail: dotted(
      tripOf(records).name,
      formatDay(leg.date),
      route && outlook.state === 'flying' ? `now ${route}` : route,
    ),
  };
  return mergeDecisions(
    { put: [{ ...leg, told: outlook }] },
    tellAboutFlight([...leg.travellerIds, ...adminIds], words, context),
  );
}
