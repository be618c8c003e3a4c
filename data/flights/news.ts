import { uniq } from 'es-toolkit';

import { legLink } from '../desk/links';
import { type Context, type Decision, mergeDecisions } from '../frame/command';
import { ADMINS } from '../frame/keys';
import type { TripRecords } from '../frame/records';
import { listAudienceMembers } from '../people/audience';
import type { Member } from '../people/records';
import { dotted } from '../text/join';
import { MINUTE } from '../time/instant';
import { formatDay, formatDuration } from '../time/words';
import { tripOf } from '../trips/trip';
import { hasLanded, LATE, outlookOf } from './facts';
import type { Leg, Outlook } from './records';
import { type FlightNews, legName, routeWords } from './words';

/** Estimates drift by a few minutes at every check, which is no news. */
const DELAY_WORTH_TELLING = 15 * MINUTE;

type AnyContext = Context<Member | undefined>;

/** An urgent alert, and a notice in Updates, for each of them but whoever caused it. */
export function tellAboutFlight(
  everyone: string[],
  { title, detail, legId }: FlightNews,
  { actor, now, seq, newId }: AnyContext,
): Decision {
  const memberIds = uniq(everyone).filter((id) => id !== actor?.id);
  const posted = { createdBy: actor?.id ?? '', createdAt: now, position: seq };
  return {
    put: memberIds.map((memberId) => ({
      kind: 'notice',
      id: newId(),
      ...posted,
      memberId,
      topic: 'flight',
      ...(legId && { legId }),
      title,
      detail,
    })),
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
export function saveAndAlert(leg: Leg, records: TripRecords, context: AnyContext): Decision {
  const outlook = outlookOf(leg);
  if (hasLanded(leg) || !isNews(leg.told, outlook)) return { put: [leg] };

  const adminIds = listAudienceMembers([ADMINS], records).map(({ id }) => id);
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
