import { isAdmin, findMemberByUid } from '../people/members';
import type { Member } from '../people/records';
import type { Instant } from '../time/instant';
import { findTrip } from '../trips/trip';
import type { Decision, Outside, ServerCommand, Who } from './command';
import { commands, isCommandName } from './commands';
import { addFollowUps } from './followUps';
import { idsFrom } from './ids';
import type { Operation } from './protocol';
import type { TripRecords } from './records';
import { isRefusal, ORGANISERS_ONLY, type Refusal, refusalFor, refuse } from './refusal';

/** Whose operation it is, and whether the server itself issued it. */
export type Sender = { uid?: string; isServer: boolean };

/** Follow-ups need the whole trip, so they are left to the server when the records are only a part. */
type Moment = { now: Instant; seq: number; facts?: unknown; isPartial?: boolean };

/** An operation that is well formed and that its sender may run. */
export type Admitted = {
  actor: Member | undefined;
  gather(outside: Outside): Promise<unknown>;
  decide(moment: Moment): Decision | Refusal;
};

function checkRole(who: Who, sender: Sender, actor: Member | undefined): Refusal | undefined {
  if (who === 'anyone') return undefined;
  if (who === 'server') return sender.isServer ? undefined : refuse('The app cannot do that');
  if (!actor) return refuse('You are not on this trip');
  if (who === 'owner' && actor.role !== 'owner') return refuse('Only the owner can do that');
  if (who === 'admin' && !isAdmin(actor.role)) return refuse(ORGANISERS_ONLY);
  return undefined;
}

/** The one way in for an operation, on the phone and on the server. */
export function admit(
  records: TripRecords,
  { id, name, input, madeAt }: Operation,
  sender: Sender,
): Admitted | Refusal {
  if (!isCommandName(name)) return refuse('Update the app to do that');
  const command: ServerCommand = commands[name];

  const actor = sender.uid === undefined ? undefined : findMemberByUid(records, sender.uid);
  const forbidden = checkRole(command.who, sender, actor);
  if (forbidden) return forbidden;

  if (findTrip(records)?.status === 'archived' && !command.worksWhenArchived) {
    return refuse('This trip is archived');
  }

  const { data, error } = command.input.safeParse(input);
  if (error) return refusalFor(error);

  return {
    actor,
    gather: async (outside) => command.gather?.(outside, data, records),
    decide({ now, seq, facts, isPartial }) {
      const context = { actor, facts, now, madeAt, seq, newId: idsFrom(id) };
      const decision = command.decide(records, data, context);
      return isRefusal(decision) || isPartial ? decision : addFollowUps(records, decision, context);
    },
  };
}
