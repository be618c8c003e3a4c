import { act, renderHook } from '@testing-library/react-native';
import { range, without } from 'es-toolkit';
import { Provider } from 'react-redux';

import { noDetails } from '@/data/people/details';
import { MINUTE } from '@/data/time/instant';
import { useOpenTrip } from '@/hooks/useOpenTrip';
import { OpenTripContext, useTrip } from '@/hooks/useTrip';
import { setUpWorld } from '@/test/support/world';

import { useRoll } from '../useRoll';

const world = setUpWorld();

let niamh, trip, headcountId, guestIds;

beforeEach(async () => {
  niamh = await world.phoneOf('Niamh');
  trip = await world.tripOf(niamh);
  await niamh.ask(trip, 'member.add', {
    people: range(40).map((number) => ({ ...noDetails, name: `Guest ${number}` })),
  });
  headcountId = await niamh.ask(trip, 'headcount.open', { label: 'Coach' });
  guestIds = without(Object.keys(niamh.shown(trip).member), niamh.memberId(trip));
});

const InTrip = ({ children }) => (
  <OpenTripContext value={useOpenTrip(trip)}>{children}</OpenTripContext>
);

const openCount = () =>
  renderHook(() => useRoll(useTrip().records.headcount[headcountId], { withNames: true }), {
    wrapper: ({ children }) => (
      <Provider store={niamh.store}>
        <InTrip>{children}</InTrip>
      </Provider>
    ),
  }).result;

const aMinuteAfter = (step) =>
  act(async () => {
    await step();
    await world.pass(MINUTE);
  });

function answerHere(memberIds) {
  const answers = world.ledger.trip(trip).answersTo(headcountId);
  for (const memberId of memberIds)
    answers.set(memberId, { memberId, answer: 'here', at: Date.now() });
  world.ledger.announceChange();
}

test('12 of 40 stay marked as of the lost signal, and become 32 without reopening', async () => {
  const count = openCount();
  await aMinuteAfter(() => answerHere(guestIds.slice(0, 12)));
  const lostAt = Date.now();
  await aMinuteAfter(() => niamh.line.set({ offline: true }));
  await aMinuteAfter(() => answerHere(guestIds.slice(12, 32)));
  expect(count.current).toMatchObject({ tally: { here: 12, noAnswer: 28 }, staleSince: lostAt });

  await aMinuteAfter(() => niamh.line.set({ offline: false }));
  expect(count.current).toMatchObject({ tally: { here: 32, noAnswer: 8 }, staleSince: undefined });
});

test('opened with no signal, a count takes ticks and says that it lacks the answers', async () => {
  niamh.line.set({ offline: true });
  const count = openCount();
  await aMinuteAfter(() =>
    niamh.queue(trip, 'headcount.mark', { headcountId, memberId: guestIds[0], presence: 'here' }),
  );
  expect(count.current).toMatchObject({ tally: { here: 1 }, isUnavailable: true });
});
