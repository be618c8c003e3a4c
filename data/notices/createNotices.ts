import type { Context } from '../frame/command';
import type { Notice, NoticeContent } from './records';

/** Creates one notice for each of `memberIds`. `createdBy` is '' for a notice with no author. */
export const createNotices = (
  memberIds: string[],
  fields: NoticeContent & { createdBy: string },
  { now, seq, newId }: Context<unknown>,
): Notice[] =>
  memberIds.map((memberId) => ({
    ...fields,
    kind: 'notice',
    id: newId(),
    memberId,
    createdAt: now,
    position: seq,
  }));
