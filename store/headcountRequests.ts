import { invariant } from 'es-toolkit';

import type { CountRef } from '@/api/backend';
import type { Reply } from '@/data/updates/records';

import { request } from './request';
import type { Thunk } from './store';

export const answerHeadcount =
  (count: CountRef, answer: Reply, forId?: string): Thunk<Promise<void>> =>
  (dispatch, getState) => {
    const { session, trips } = getState();
    const [uid, ownId] = [session.account?.uid, trips[count.tripId]?.access.memberId];
    invariant(uid && ownId, 'Only a member can answer');
    const memberId = forId ?? ownId;
    const answerId = memberId === ownId ? uid : `${uid}.${memberId}`;
    return dispatch(
      request((backend) => backend.saveAnswer(count, answerId, { memberId, answer })),
    );
  };

/** A lead's answers for their party, by member id. */
export const answerHeadcountFor =
  (count: CountRef, replies: Record<string, Reply>): Thunk<Promise<unknown>> =>
  (dispatch) =>
    Promise.all(
      Object.entries(replies).map(([memberId, reply]) =>
        dispatch(answerHeadcount(count, reply, memberId)),
      ),
    );
