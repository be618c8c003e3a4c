import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';

import type { CheckTimes } from '@/data/flights/watch';
import { emptyCopy } from '@/data/frame/copy';
import type { Seen } from '@/data/updates/records';
import { covers, nothingSeen, seenInEither } from '@/data/updates/seen';

import { copyChanged, type Holdings, sessionClosed, sessionOpened, tripsListed } from './state';

export const tripsSlice = createSlice({
  name: 'trips',
  initialState: {} as Holdings['trips'],
  reducers: {
    updatesRead(trips, { payload }: PayloadAction<{ tripId: string; seen: Seen }>) {
      const trip = trips[payload.tripId];
      if (trip && !covers(trip.seen, payload.seen))
        trip.seen = seenInEither(trip.seen, payload.seen);
    },
    flightsChecked(trips, { payload }: PayloadAction<{ tripId: string; times: CheckTimes }>) {
      const trip = trips[payload.tripId];
      if (trip) Object.assign((trip.flightsCheckedAt ??= {}), payload.times);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (_, { payload }) => payload.trips)
      .addCase(sessionClosed, () => ({}))
      .addCase(tripsListed, (trips, { payload }) => {
        for (const { tripId } of payload.lost) delete trips[tripId];
        for (const [tripId, access] of Object.entries(payload.access)) {
          const trip = (trips[tripId] ??= {
            access,
            copy: emptyCopy,
            copyKeys: null,
            seen: nothingSeen,
          });
          if (!isEqual(trip.access, access)) trip.access = access;
        }
      })
      .addCase(copyChanged, (trips, { payload: { tripId, copy, copyKeys } }) => {
        const trip = trips[tripId];
        if (trip) Object.assign(trip, { copy, copyKeys });
      }),
});

export const { updatesRead, flightsChecked } = tripsSlice.actions;
