import { type Decision, mergeDecisions } from './command';
import { applyChanges, type TripRecords } from './records';
import { isRefusal, type Refusal } from './refusal';

export type DecisionStep = (records: TripRecords) => Decision | Refusal;

/** Runs each of `steps` on the result of those before it. Returns the first refusal, if any. */
export function decideInSteps(records: TripRecords, steps: DecisionStep[]): Decision | Refusal {
  const decisions: Decision[] = [];
  let currentRecords = records;
  for (const step of steps) {
    const decision = step(currentRecords);
    if (isRefusal(decision)) return decision;
    decisions.push(decision);
    currentRecords = applyChanges(currentRecords, decision);
  }
  return mergeDecisions(...decisions);
}
