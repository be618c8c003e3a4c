import { omitBy } from 'es-toolkit';

import type { Context } from '../frame/command';
import type { Loss } from '../frame/edit';
import { applyChanges, type Changes, type TripRecords } from '../frame/records';
import { type Refusal, refuse } from '../frame/refusal';
import { type Subject, subjects, type SubjectWording } from './subjects';
import type { NoticeSetting, NoticeWords } from './wording';

export const OVERRULED = 'Updated by someone else';

export function describeOverruled(
  { subject, lost }: { subject: Subject; lost: object },
  { records, author }: NoticeSetting,
): NoticeWords {
  const { name, typed }: SubjectWording = subjects[subject.kind];
  return {
    title: OVERRULED,
    detail: `${author} edited ${name(records, subject.id)} after you did, so their version stands.`,
    typed: typed(lost, records, subject.id),
  };
}

/** What was sound when typed may make no sense beside someone else's edit of the same fields. */
export const blameFor = (fault: Refusal, { losses }: { losses: unknown[] }): Refusal =>
  losses.length > 0 ? refuse(OVERRULED) : fault;

/** Tells whoever lost a conflict, and keeps what they typed. Losses that land together share one. */
export function overruledNotices<Fields>(
  records: TripRecords,
  subject: Subject,
  { values, losses }: { values: Partial<Fields>; losses: Loss<Fields>[] },
  { actor, now, seq }: Context,
): Required<Changes> {
  const changes: Required<Changes> = { put: [], remove: [] };
  const idFor = (memberId: string): string => `${seq}-${memberId}-${subject.id}`;

  for (const { memberId, toMemberId, values: lost } of losses) {
    if (!records.member[memberId]) continue;
    const earlier = records.notice[idFor(memberId)];
    changes.put.push({
      kind: 'notice',
      id: idFor(memberId),
      memberId,
      createdBy: toMemberId,
      createdAt: now,
      position: seq,
      topic: 'overruled',
      subject,
      lost: { ...(earlier?.topic === 'overruled' && earlier.lost), ...lost },
    });
  }

  // A field that the editor lost and then won back in the same commit was never lost.
  const own = applyChanges(records, changes).notice[idFor(actor.id)];
  if (own?.topic === 'overruled') {
    const lost = omitBy(own.lost, (_value, name) => name in values);
    if (Object.keys(lost).length > 0) changes.put.push({ ...own, lost });
    else changes.remove.push(own);
  }
  return changes;
}
