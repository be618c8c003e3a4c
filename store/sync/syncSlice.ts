import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionClosed } from '../state';

type Sync = {
  hasNetwork: boolean;
  isServerInReach: boolean;
  /** Goes up whenever there is a reason to stop waiting and try again. */
  nudges: number;
  /** Finished trips are followed only once the user has opened them. */
  openedTrips: Record<string, true>;
  /** Which tasks failed when last tried. Following a trip goes by the trip's id. */
  failing: Record<string, boolean>;
};

export const tasks = { profile: 'profile', tripList: 'tripList', saving: 'saving' } as const;

const initialState: Sync = {
  hasNetwork: true,
  isServerInReach: true,
  nudges: 0,
  openedTrips: {},
  failing: {},
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    networkChanged(sync, { payload: hasNetwork }: PayloadAction<boolean>) {
      sync.hasNetwork = hasNetwork;
      if (hasNetwork) sync.nudges += 1;
    },
    reachChanged(sync, { payload: isInReach }: PayloadAction<boolean>) {
      if (isInReach && !sync.isServerInReach) sync.nudges += 1;
      sync.isServerInReach = isInReach;
    },
    nudged(sync) {
      sync.nudges += 1;
    },
    tripOpened(sync, { payload: tripId }: PayloadAction<string>) {
      sync.openedTrips[tripId] = true;
    },
    taskTried(sync, { payload }: PayloadAction<{ task: string; failed: boolean }>) {
      sync.failing[payload.task] = payload.failed;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionClosed, ({ hasNetwork }) => ({ ...initialState, hasNetwork })),
});

export const { networkChanged, reachChanged, nudged, tripOpened, taskTried } = syncSlice.actions;
