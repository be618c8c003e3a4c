import { act } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { MINUTE } from '@/data/time/instant';
import { answerHeadcount } from '@/store/headcountRequests';
import { renderOn } from '@/test/support/renderOn';
import { setUpWorld } from '@/test/support/world';

import { useLive } from '../useLive';

const world = setUpWorld();

let niamh, mira, tom, count;
beforeEach(async () => {
  const party = await world.party();
  ({ niamh, mira, tom } = party);
  const headcountId = await niamh.ask(party.trip, 'headcount.open', { label: 'Coach' });
  count = { tripId: party.trip, headcountId };
  await tom.dispatch(answerHeadcount(count, 'here'));
});

const watch = (backend, listener) => backend.watchAnswers(count, listener);

const aMinuteWith = (faults) =>
  act(async () => {
    niamh.line.set(faults);
    await world.pass(MINUTE);
  });

test.each(['offline', 'refusesListeners'])(
  'with the fault "%s" a count is marked as of then, and afterwards catches up by itself',
  async (fault) => {
    const { result } = renderOn(niamh, () => useLive(watch));
    await aMinuteWith({});
    const lostAt = Date.now();
    await aMinuteWith({ [fault]: true });
    await act(() => mira.dispatch(answerHeadcount(count, 'away')));
    await aMinuteWith({});
    expect(result.current).toMatchObject({ value: [{ answer: 'here' }], staleSince: lostAt });

    await aMinuteWith({ [fault]: false });
    expect(result.current.value).toMatchObject([{ answer: 'here' }, { answer: 'away' }]);
    expect(result.current.staleSince).toBeUndefined();
  },
);

test('a count opened offline is unavailable, and not empty', async () => {
  niamh.line.set({ offline: true });
  const { result } = renderOn(niamh, () => useLive(watch));
  await aMinuteWith({});
  expect(result.current).toMatchObject({ value: undefined, isUnavailable: true });
});

test('an initial cached snapshot while online is not reported as unavailable', async () => {
  const emitCachedSnapshot = (_backend, listener) => {
    listener.onOffline();
    return noop;
  };
  const { result } = renderOn(niamh, () => useLive(emitCachedSnapshot));
  await aMinuteWith({});
  expect(result.current).toEqual({ isUnavailable: false });
});

test('a listener that fails before its first value is unavailable', async () => {
  const emitError = (_backend, listener) => {
    listener.onError(new Error('Permission denied'));
    return noop;
  };
  const { result } = renderOn(niamh, () => useLive(emitError));
  await aMinuteWith({});
  expect(result.current.isUnavailable).toBe(true);
});
