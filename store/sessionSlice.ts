import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Account, departureSeen, sessionClosed, sessionOpened, tripsListed } from './state';

type SessionState = { hasStarted: boolean; account?: Account };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { hasStarted: false } as SessionState,
  reducers: {
    accountLearned({ account }, { payload }: PayloadAction<Pick<Account, 'email' | 'profile'>>) {
      if (account) Object.assign(account, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (_, { payload }) => ({ hasStarted: true, account: payload.account }))
      .addCase(sessionClosed, () => ({ hasStarted: true }))
      .addCase(tripsListed, ({ account }, { payload: { access, lost } }) => {
        if (!account) return;
        account.hasListedTrips = true;
        account.departures = [...account.departures, ...lost].filter(
          ({ tripId }) => !access[tripId],
        );
      })
      .addCase(departureSeen, ({ account }, { payload }) => {
        if (!account) return;
        account.departures = account.departures.filter(({ tripId }) => tripId !== payload.tripId);
      }),
});

export const { accountLearned } = sessionSlice.actions;
