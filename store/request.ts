import type { Backend } from '@/api/backend';
import { operationIdFrom } from '@/data/frame/ids';

import type { Thunk } from './store';
import { wakeListeners } from './sync/connection';

/** Something that needs a connection: it checks first, and never waits for one. */
export const request =
  <Result>(send: (backend: Backend) => Promise<Result>): Thunk<Promise<Result>> =>
  async (dispatch, getState, { backend }) => {
    if (!getState().sync.hasNetwork) throw new Error('The phone has no network');
    const result = await send(backend);
    dispatch(wakeListeners());
    return result;
  };

export const newOperationId =
  (): Thunk<string> =>
  (_dispatch, _getState, { randomUuid }) =>
    operationIdFrom(randomUuid());
