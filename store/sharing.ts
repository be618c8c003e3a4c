import type { Fix } from '@/data/map/pings';

import { request } from './request';
import type { AppState, Thunk } from './store';
import { selectRecords } from './tripView';

/** Sharing starts once the server allows it, and stops the moment that the user says so. */
export function selectIsSharing(state: AppState, tripId: string): boolean {
  const access = state.trips[tripId]?.access;
  if (!access?.sharesLocation) return false;
  return selectRecords(state, tripId)?.member[access.memberId]?.shareLocation === true;
}

/** The user has turned sharing on or off, and the server has yet to hear. */
export function selectIsSharingUnsent(state: AppState, tripId: string): boolean {
  const access = state.trips[tripId]?.access;
  const member = access && selectRecords(state, tripId)?.member[access.memberId];
  return member !== undefined && member.shareLocation !== access?.sharesLocation;
}

/** Does nothing if sharing has stopped since the fix was asked for. */
export const sendPing =
  (tripId: string, memberId: string, fix: Fix): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const state = getState();
    const uid = state.session.account?.uid;
    const isStillThem = state.trips[tripId]?.access.memberId === memberId;
    if (!uid || !isStillThem || !selectIsSharing(state, tripId)) return;
    await dispatch(request((backend) => backend.savePing(tripId, uid, { memberId, ...fix })));
  };
