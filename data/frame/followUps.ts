import { settleHosts } from '../clients/briefing';
import { settleExperiences } from '../experiences/settling';
import { keepLeavers } from '../lists/sent/leavers';
import { settleParties } from '../parties/settling';
import type { Member } from '../people/records';
import { settleRoomNeeds } from '../rooms/settling';
import { type Context, type Decision, mergeDecisions } from './command';
import { applyChanges, type TripRecords } from './records';

export type AnyonesContext = Context<Member | undefined>;

/** Puts right what a command has left, given the trip after and before it. It cannot refuse. */
export type FollowUp = (
  records: TripRecords,
  before: TripRecords,
  context: AnyonesContext,
) => Decision;

const followUps: FollowUp[] = [
  settleParties,
  settleRoomNeeds,
  settleExperiences,
  settleHosts,
  keepLeavers,
];

/** Adds what must follow whichever command ran, so that no command can forget it. */
export const followedUp = (
  before: TripRecords,
  decision: Decision,
  context: AnyonesContext,
): Decision =>
  followUps.reduce(
    (soFar, step) => ({
      ...soFar,
      ...mergeDecisions(soFar, step(applyChanges(before, soFar), before, context)),
    }),
    decision,
  );
