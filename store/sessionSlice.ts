import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { unionBy } from 'es-toolkit';

import { type Account, sessionClosed, sessionOpened, tripsListed } from './state';

type SessionState = { hasStarted: boolean; account?: Account };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { hasStarted: false } as SessionState,
  reducers: {
    accountLearned({ account }, { payload }: PayloadAction<Omit<Partial<Account>, 'uid'>>) {
      if (account) Object.assign(account, payload);
    },
    departureSeen({ account }, { payload: seenId }: PayloadAction<string>) {
      if (account)
        account.departures = account.departures.filter(({ tripId }) => tripId !== seenId);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (_, { payload }) => ({ hasStarted: true, account: payload.account }))
      .addCase(sessionClosed, () => ({ hasStarted: true }))
      .addCase(tripsListed, ({ account }, { payload: { access, lost } }) => {
        if (!account) return;
        account.hasListedTrips = true;
        const departures = unionBy(account.departures, lost, ({ tripId }) => tripId);
        account.departures = departures.filter(({ tripId }) => !access[tripId]);
      }),
});

export const { accountLearned, departureSeen } = sessionSlice.actions;
