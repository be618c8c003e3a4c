import type { AppState, Thunk } from '../store';
import { nudged, tasks } from './syncSlice';

export const selectIsOnline = ({ sync }: AppState): boolean =>
  sync.hasNetwork && sync.isServerInReach;

/** For any sign that the server is back: wakes Firestore if it still thinks otherwise. */
export const wakeListeners =
  (): Thunk =>
  (_dispatch, getState, { backend }) => {
    if (!getState().sync.isServerInReach) void backend.reconnect();
  };

/** Retries at once everything that is waiting to. */
export const tryAgainNow = (): Thunk => (dispatch) => {
  dispatch(wakeListeners());
  dispatch(nudged());
};

/** Whether waiting for a task is pointless just now, so a screen should say so. */
export const selectIsStuck = (state: AppState, task: string): boolean =>
  !selectIsOnline(state) || state.sync.failing[task] === true;

/** The persisted trip list can predate a join, so only a list received since launch is conclusive. */
export const selectIsConfirmedNonMember = (state: AppState, tripId: string): boolean =>
  !state.trips[tripId] && selectIsOnline(state) && state.sync.failing[tasks.tripList] === false;
