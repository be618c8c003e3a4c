import { settleHosts } from '../clients/briefing';
import { settleExperiences } from '../experiences/settling';
import { keepLeavers } from '../lists/sent/leavers';
import { settleParties } from '../parties/settling';
import type { Member } from '../people/records';
import { settleRoomNeeds } from '../rooms/settling';
import { syncHeadcountAudiences } from '../updates/occasions';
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
  syncHeadcountAudiences,
  settleHosts,
  keepLeavers,
];

/** Extends `decision` with the changes of each follow-up, so that no command can omit them. */
export function addFollowUps(
  before: TripRecords,
  decision: Decision,
  context: AnyonesContext,
): Decision {
  let merged = decision;
  let records = applyChanges(before, decision);
  for (const decideFollowUp of followUps) {
    const followUp = decideFollowUp(records, before, context);
    merged = mergeDecisions(merged, followUp);
    // `applyChanges` copies each table that it changes, so it gets only the kinds of `followUp`.
    // An earlier removal overrides a later put, as it does when `merged` is applied.
    const { put = [], remove = [] } = followUp;
    const changedKinds = new Set([...put, ...remove].map(({ kind }) => kind));
    const removals = merged.remove?.filter(({ kind }) => changedKinds.has(kind));
    records = applyChanges(records, { put, remove: removals });
  }
  return merged;
}
