import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionClosed } from './state';

type ViewAs = { tripId: string; memberId: string } | null;

/** Whose eyes an admin is looking through. */
export const viewAsSlice = createSlice({
  name: 'viewAs',
  initialState: null as ViewAs,
  reducers: { viewedAs: (_, { payload }: PayloadAction<ViewAs>) => payload },
  extraReducers: (builder) => builder.addCase(sessionClosed, () => null),
});

export const { viewedAs } = viewAsSlice.actions;
