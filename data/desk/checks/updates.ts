import { orderBy } from 'es-toolkit';

import { memberKey } from '../../frame/keys';
import type { TripRecords } from '../../frame/records';
import { describeAudience } from '../../people/audience';
import { byName } from '../../people/members';
import { dotted } from '../../text/join';
import { opening } from '../../text/opening';
import { countOf, countOfPeople } from '../../text/plural';
import { HOUR, type Instant } from '../../time/instant';
import type { Headcount } from '../../updates/records';
import { stillMissing } from '../../updates/roll';
import { isOpenCount } from '../../updates/timeline';
import { type Check, type Concern, idsIn, namesBriefly, peopleHave } from '../concern';
import { newsToWatch, URGENT_FOR } from '../unread';

export const describeMissingCount = (missingCount: number): string =>
  `${countOf(missingCount, 'person is', 'people are')} missing from a count`;

/** Answers are not in `records`, so who is missing is known only for a roll call. */
export const checkOpenCounts: Check = (records, now) =>
  Object.values(records.headcount)
    .filter(isOpenCount)
    .flatMap((count): Concern | [] => {
      const missing = count.isRollCall ? stillMissing(count, records, []) : undefined;
      if (missing?.length === 0) return [];
      return {
        topic: 'count',
        aboutId: count.id,
        title: missing ? describeMissingCount(missing.length) : 'A count is still open',
        detail: dotted(count.label, describeAudience(count.audience, records)),
        bitesAt: now,
        causeIds: [count.id],
        remedies: [{ label: 'Open the count', to: { screen: 'Headcount', headcountId: count.id } }],
      };
    });

const STILL_LOOKING = 12 * HOUR;

/** A roll call has no answers to wait for, so one that was closed with no signal is known too. */
const missingAtClose = (count: Headcount, records: TripRecords): string[] =>
  records.headcountResult[count.id]?.missingIds ??
  (count.isRollCall ? idsIn(stillMissing(count, records, [])) : []);

/** Someone who has been counted since is found, and one who missed two counts is named by the later. */
export function missingFromCounts(records: TripRecords, now: Instant): Concern[] {
  const recent = Object.values(records.headcount).filter(
    ({ closedAt }) => closedAt && now - closedAt < STILL_LOOKING,
  );
  const lastHere = new Map(
    records.lastCounted.lastCounted?.lines.map(({ memberId, at }) => [memberId, at]),
  );
  const named = new Set<string>();

  return orderBy(recent, ['startedAt'], ['desc']).flatMap((count): Concern | [] => {
    const unseen = missingAtClose(count, records).filter(
      (id) => !named.has(id) && (lastHere.get(id) ?? 0) <= count.startedAt,
    );
    if (unseen.length === 0) return [];
    unseen.forEach((id) => named.add(id));
    const people = stillMissing({ ...count, audience: unseen.map(memberKey) }, records, []);
    if (people.length === 0) return [];
    return {
      topic: 'count',
      aboutId: count.id,
      title: `A count closed with ${countOfPeople(people.length)} missing`,
      detail: dotted(count.label, namesBriefly(byName(people))),
      bitesAt: count.startedAt,
      causeIds: idsIn(people),
      remedies: [{ label: 'Find them', to: { screen: 'Headcount', headcountId: count.id } }],
    };
  });
}

export const unreadUrgentNews: Check = (records, now) =>
  newsToWatch(records).flatMap(({ id, body, createdAt }): Concern | [] => {
    const { memberIds = [] } = records.unread[id] ?? {};
    if (memberIds.length === 0 || now - createdAt > URGENT_FOR) return [];
    return {
      topic: 'unread',
      aboutId: id,
      title: `${peopleHave(memberIds.length)} not read urgent news`,
      detail: opening(body),
      bitesAt: createdAt,
      causeIds: memberIds,
      remedies: [{ label: 'Remind them', to: { screen: 'Announcement', announcementId: id } }],
    };
  });
