import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { outboxSlice } from './outbox/outboxSlice';
import type { Ports } from './ports';
import type { Shelf } from './saved/shelf';
import { sessionSlice } from './sessionSlice';
import { syncSlice } from './sync/syncSlice';
import { tripsSlice } from './tripsSlice';
import { until } from './until';
import { viewAsSlice } from './viewAsSlice';

const reducer = combineSlices(sessionSlice, tripsSlice, outboxSlice, syncSlice, viewAsSlice);

export type AppState = ReturnType<typeof reducer>;

/** The parts of a signed-in session that are not plain state. */
type Session = {
  uid: string;
  shelf: Shelf;
  nextTurn: () => number;
  end: () => void;
  /** Not saved, so that each launch registers the device once. */
  registeredPushToken?: string;
};

type Tools = Ports & {
  session: { current?: Session };
  waitFor: (test: (state: AppState) => boolean, atMost: number) => Promise<void>;
};
export type Thunk<Result = void> = ThunkAction<Result, AppState, Tools, UnknownAction>;
export type AppDispatch = ThunkDispatch<AppState, Tools, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };

/** A store together with what it works through. */
export type Phone = Tools & { store: AppStore };

export function createPhone(ports: Ports): Phone {
  const tools: Tools = {
    ...ports,
    session: {},
    waitFor: (test, atMost) => until(store, test, { atMost }),
  };
  const store: AppStore = configureStore({
    reducer,
    // Both checks walk every record on every action, and a full trip has thousands.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: tools },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return { ...tools, store };
}
