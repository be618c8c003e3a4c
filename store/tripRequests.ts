import { Refused } from '@/api/failure';
import type { InputOf, Order, ServerCommandName } from '@/data/frame/commands';
import type { InviteCall } from '@/data/joining/mails';
import { SECOND } from '@/data/time/instant';
import type { Joined } from '@/data/trips/invite';

import { request } from './request';
import type { AppState, Thunk } from './store';
import { tryAgainNow } from './sync/connection';
import { tripOpened } from './sync/syncSlice';

// Each takes its operation id from the caller, who keeps it for a retry after a lost reply.

const LONGEST_WAIT_TO_SEE = 5 * SECOND;
const LONGEST_WAIT_FOR_OUTBOX = 10 * SECOND;

/** So that the next screen opens on the result and not on what came before it. */
const untilVisible =
  (tripId: string, visibleAt: number): Thunk<Promise<void>> =>
  (dispatch, _getState, { waitFor }) => {
    dispatch(tripOpened(tripId));
    return waitFor(
      ({ trips }) => (trips[tripId]?.copy.cursor ?? 0) >= visibleAt,
      LONGEST_WAIT_TO_SEE,
    );
  };

/** Runs a command that needs a connection. Its id is also that of the first thing it makes. */
export const askServer =
  (tripId: string, order: Order<ServerCommandName>, id: string): Thunk<Promise<string>> =>
  async (dispatch, _getState, { now }) => {
    const sentAt = now();
    const operations = [{ id, ...order, madeAt: sentAt }];
    const [outcome] = await dispatch(
      request((backend) => backend.runCommands({ tripId, sentAt, operations })),
    );
    if (outcome?.status === 'refused') throw new Refused(outcome.refusal, outcome.field);
    if (outcome?.status !== 'done')
      throw new Refused('Something went wrong at our end. Try again.');
    await dispatch(untilVisible(tripId, outcome.visibleAt));
    return id;
  };

const untilSent =
  (tripId: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { waitFor }) => {
    const isClear = ({ outbox }: AppState): boolean =>
      !outbox.some((entry) => entry.tripId === tripId && entry.status === 'waiting');
    dispatch(tryAgainNow());
    await waitFor((state) => isClear(state) || !state.sync.hasNetwork, LONGEST_WAIT_FOR_OUTBOX);
    if (!isClear(getState())) throw new Error('Earlier changes have not been sent');
  };

/** For a command that speaks of edits which may still be waiting, and must not overtake them. */
export const askAfterOutbox: typeof askServer = (tripId, order, id) => async (dispatch) => {
  await dispatch(untilSent(tripId));
  return dispatch(askServer(tripId, order, id));
};

export const createTrip = (
  input: InputOf<'trip.create'>,
  operationId: string,
): Thunk<Promise<string>> => askServer(operationId, { name: 'trip.create', input }, operationId);

export const createCopy =
  (input: InputOf<'trip.copy'>, operationId: string): Thunk<Promise<string>> =>
  async (dispatch) => {
    await dispatch(untilSent(input.fromTripId));
    return dispatch(askServer(operationId, { name: 'trip.copy', input }, operationId));
  };

export const joinTrip =
  (code: string, operationId: string): Thunk<Promise<Joined>> =>
  async (dispatch) => {
    const joined = await dispatch(request((backend) => backend.joinTrip({ operationId, code })));
    await dispatch(untilVisible(joined.tripId, joined.visibleAt));
    return joined;
  };

const mailing =
  (endpoint: 'sendInvitations' | 'sendItineraries') =>
  (call: InviteCall): Thunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(untilSent(call.tripId));
    const { visibleAt } = await dispatch(request((backend) => backend[endpoint](call)));
    await dispatch(untilVisible(call.tripId, visibleAt));
  };

export const sendInvitations = mailing('sendInvitations');

export const sendItineraries = mailing('sendItineraries');
