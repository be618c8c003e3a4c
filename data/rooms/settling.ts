import type { FollowUp } from '../frame/followUps';
import { bedsOf } from './nights';

/** Whoever is given a bed, by a move, a merge or as a substitute, no longer stays elsewhere. */
export const settleRoomNeeds: FollowUp = (records) => ({
  put: Object.values(records.roomNeeds)
    .filter(({ id, staysElsewhere }) => staysElsewhere && bedsOf(records, id).length > 0)
    .map((needs) => ({ ...needs, staysElsewhere: false })),
});
