import type { Context } from '../frame/command';
import type { Loss } from '../frame/edit';
import type { TripRecords } from '../frame/records';
import type { ItemFields } from '../itinerary/records';
import type { Notice } from './records';

export const OVERRULED = 'Updated by someone else';

/** Tells whoever lost a conflict, and keeps what they typed. Losses that land together share one. */
export function overruledNotice(
  records: TripRecords,
  itemId: string,
  { memberId, toMemberId, values }: Loss<ItemFields>,
  { now, seq }: Context,
): Notice {
  const id = `${seq}-${memberId}-${itemId}`;
  const earlier = records.notice[id];
  return {
    kind: 'notice',
    id,
    memberId,
    createdBy: toMemberId,
    createdAt: now,
    position: seq,
    topic: 'overruled',
    itemId,
    lost: { ...(earlier?.topic === 'overruled' && earlier.lost), ...values },
  };
}
