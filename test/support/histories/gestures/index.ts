import { chooser, NOTHING_TO_PICK } from '../dice';
import { peopleGestures } from './people';
import { placeGestures } from './places';
import { planGestures } from './plan';
import { updateGestures } from './updates';

/** For each command, what someone might send, given what their phone shows. */
export const gestures = { ...peopleGestures, ...placeGestures, ...planGestures, ...updateGestures };

/** Gives nothing if the trip has nothing to do it to. */
export function inputFor(name, dice, records, memberId) {
  try {
    return gestures[name](chooser(dice, records, memberId));
  } catch (error) {
    if (error === NOTHING_TO_PICK) return undefined;
    throw error;
  }
}
