import { invariant } from 'es-toolkit';

import { Refused } from '@/api/failure';
import type { OfflineCommand } from '@/data/frame/command';
import { commands, type OfflineCommandName, type Order } from '@/data/frame/commands';
import { lengthOf, MAX_QUEUED_LENGTH, TOO_LARGE } from '@/data/frame/protocol';
import { isRefusal } from '@/data/frame/refusal';

import { newOperationId } from '../request';
import type { OutboxEntry } from '../state';
import type { Thunk } from '../store';
import { decideOnPhone, selectRecords } from '../tripView';
import { queued } from './outboxSlice';

/** Decides a command here and now, and gives its id, which is that of what it makes, once it is in the outbox. */
export const queueCommand =
  (tripId: string, { name, input }: Order<OfflineCommandName>): Thunk<Promise<string>> =>
  async (dispatch, getState, tools) => {
    const session = tools.session.current;
    const records = selectRecords(getState(), tripId);
    invariant(session && records, 'Only a trip that is on the phone can be edited');

    if (lengthOf(input) > MAX_QUEUED_LENGTH) throw new Refused(TOO_LARGE);

    const operation = { id: dispatch(newOperationId()), name, input, madeAt: tools.now() };
    const decided = decideOnPhone(records, operation, session.uid);
    if (isRefusal(decided)) throw new Refused(decided.refusal, decided.field);

    const command: OfflineCommand = commands[name];
    const entry: OutboxEntry = {
      tripId,
      operation,
      turn: session.nextTurn(),
      description: command.describe(records, input),
      status: 'waiting',
      crashes: 0,
      hasLanded: false,
    };
    const show = (): void => {
      if (tools.session.current === session) dispatch(queued(entry));
    };
    await session.shelf.saveEntry(entry, show).catch(() => {
      throw new Refused('This phone is out of room. Free some, then save again.');
    });
    return operation.id;
  };
