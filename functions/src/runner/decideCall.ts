import { attempt } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';

import { admit, type Sender } from '@/data/frame/admit';
import type { Outside } from '@/data/frame/command';
import type { Copy } from '@/data/frame/copy';
import { opens } from '@/data/frame/keys';
import type { Operation, Outcome, Verdict } from '@/data/frame/protocol';
import { isRefusal, type Refusal, refuse } from '@/data/frame/refusal';
import { keysOf } from '@/data/people/access';
import { isAdmin, findMemberByUid } from '@/data/people/members';
import type { Instant } from '@/data/time/instant';

import { checkTripSize } from '../limits/tripSize';
import { changeFrom, type Draft, draftOn, withDecision } from './draft';
import type { Change, Receipt } from './ledger';

type Setting = {
  stored: Copy;
  sender: Sender;
  outside: Outside;
  now: Instant;
  earlier: Map<string, Receipt>;
};

type DecidedCall = { outcomes: Outcome[]; receipts: Map<string, Receipt>; change?: Change };

async function decideOne(
  draft: Draft,
  operation: Operation,
  { stored, sender, outside, now }: Setting,
): Promise<Draft | Refusal> {
  const admitted = admit(draft.records, operation, sender);
  if (isRefusal(admitted)) return admitted;
  const facts = await admitted.gather(outside);
  const decision = admitted.decide({ now, seq: stored.cursor + 1, facts });
  if (isRefusal(decision)) return decision;

  const next = withDecision(draft, operation, admitted.actor, decision);
  // Timed work that was refused would stay due for ever.
  return sender.isServer ? next : (checkTripSize(draft.records, next.records) ?? next);
}

/** Each operation builds on those before it. A refusal stops nothing, but a crash ends the run. */
async function decideInOrder(
  operations: Operation[],
  setting: Setting,
): Promise<{ draft: Draft; decided: Map<string, Refusal | undefined> }> {
  let draft = draftOn(setting.stored);
  const decided = new Map<string, Refusal | undefined>();
  for (const operation of operations) {
    if (setting.earlier.has(operation.id) || decided.has(operation.id)) continue;
    try {
      const result = await decideOne(draft, operation, setting);
      if (!isRefusal(result)) draft = result;
      decided.set(operation.id, isRefusal(result) ? result : undefined);
    } catch (error) {
      logger.error(`Operation ${operation.id} crashed`, error);
      break;
    }
  }
  return { draft, decided };
}

/** Decides a call's operations as one commit, and what to answer to each. */
export async function decideCall(operations: Operation[], setting: Setting): Promise<DecidedCall> {
  const { stored, earlier, now } = setting;
  const { uid } = setting.sender;
  const { draft, decided } = await decideInOrder(operations, setting);
  const [error, change] = attempt(() => changeFrom(stored, draft, now));
  if (change === null) {
    // Thrown, it would look like a lost connection, and the phone would send the same for ever.
    logger.error(`The change after operation ${draft.lastOperationId} crashed`, error);
    return { outcomes: [{ status: 'crashed' }], receipts: new Map() };
  }

  const member = uid === undefined ? undefined : findMemberByUid(draft.records, uid);
  const storedMember = uid === undefined ? undefined : findMemberByUid(stored.records, uid);
  const wasAdmin = storedMember !== undefined && isAdmin(storedMember.role);
  const seen =
    member &&
    change?.documents.find(({ readers }) => opens(keysOf(member, draft.records), readers));

  const outcomes: Outcome[] = [];
  const receipts = new Map<string, Receipt>();
  for (const { id } of operations) {
    const first = earlier.get(id);
    if (!first && !decided.has(id)) {
      outcomes.push({ status: 'crashed' });
      break;
    }
    if (first && first.uid === uid) {
      outcomes.push(first.verdict);
      continue;
    }
    const refusal = first ? refuse('That change is someone else’s') : decided.get(id);
    const verdict: Verdict = refusal
      ? { status: 'refused', ...refusal }
      : { status: 'done', visibleAt: seen?.seq ?? 0 };
    outcomes.push(verdict);
    // An outsider who changes nothing leaves nothing behind, as the trip may have been erased.
    const isKept = member || (change && !refusal);
    if (uid !== undefined && !first && isKept) receipts.set(id, { uid, wasAdmin, verdict });
  }
  return { outcomes, receipts, change };
}
