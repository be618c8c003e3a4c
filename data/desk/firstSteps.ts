import type { Kind, TripRecords } from '../frame/records';
import type { Instant } from '../time/instant';
import { tripStartsAt } from './concern';
import type { Destination } from './destination';
import { type ConcernRef, snoozeId } from './stances';

export type FirstStep = { title: string; isDone: boolean; to: Destination };

/** Hiding the steps is a snooze, like that of any row. */
export const FIRST_STEPS: ConcernRef = { id: 'steps-', causeIds: [] };

/** A trip is new until it has both a plan and a group, or has begun. */
export function firstStepsFor(records: TripRecords, adminId: string, now: Instant): FirstStep[] {
  const has = (kind: Kind, least = 1): boolean => Object.keys(records[kind]).length >= least;
  const isHidden = records.snooze[snoozeId(FIRST_STEPS.id, adminId)];
  if (isHidden || now >= tripStartsAt(records) || (has('item') && has('member', 2))) return [];
  return [
    { title: 'Start the plan', isDone: has('item'), to: { screen: 'ItemEditor' } },
    { title: 'Say where you are staying', isDone: has('hotel'), to: { screen: 'Rooms' } },
    { title: 'Invite your group', isDone: has('member', 2), to: { screen: 'Invite' } },
  ];
}
