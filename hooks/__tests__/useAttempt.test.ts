import { act } from '@testing-library/react-native';

import { fieldsOf } from '@/data/itinerary/fields';
import { answerHeadcount } from '@/store/headcountRequests';
import { queueCommand } from '@/store/outbox/queueCommand';
import { askServer } from '@/store/tripRequests';
import { renderOn } from '@/test/support/renderOn';
import { newId, RACE } from '@/test/support/samples';
import { setUpWorld } from '@/test/support/world';

import { useAttempt } from '../useAttempt';

const world = setUpWorld();

let niamh, tom, trip;
beforeEach(async () => ({ niamh, tom, trip } = await world.party()));

const announce = (body, id) =>
  askServer(trip, { name: 'announcement.post', input: { body, urgent: false } }, id);

function buttonOn(phone, send = announce) {
  const onDone = jest.fn();
  const { result } = renderOn(phone, () => useAttempt(send, { onDone }));
  return { result, onDone, tap: (input) => act(() => result.current.run(input)) };
}

async function announced() {
  await world.pass();
  return Object.values(tom.shown(trip).announcement).map(({ body }) => body);
}

test('a second tap while the first is on its way sends nothing', async () => {
  const { result, onDone } = buttonOn(niamh);
  const { run } = result.current;
  await act(() => Promise.all([run('Coach at 9'), run('Coach at 9')]));
  expect(await announced()).toEqual(['Coach at 9']);
  expect(onDone).toHaveBeenCalledTimes(1);
});

test('a double tap adds one item, though the first is saved before the second comes', async () => {
  const { tap, onDone } = buttonOn(niamh, (input) =>
    queueCommand(trip, { name: 'item.add', input }),
  );
  await tap({ ...RACE, title: 'Dinner' });
  await world.pass(150);
  await tap({ ...RACE, title: 'Dinner' });
  const added = Object.values(niamh.shown(trip).item).map((item) => fieldsOf(item));
  expect(added).toMatchObject([RACE, { title: 'Dinner' }]);
  expect(onDone).toHaveBeenCalledTimes(1);
});

test('the same thing sent again on purpose is sent again', async () => {
  const { tap } = buttonOn(niamh);
  await tap('Coach at 9');
  await world.pass();
  await tap('Coach at 9');
  expect(await announced()).toEqual(['Coach at 9', 'Coach at 9']);
});

test.each([
  ['Coach at 9', ['Coach at 9']],
  ['Coach at 10', ['Coach at 9', 'Coach at 10']],
])('after a lost reply, sending "%s" leaves %j', async (second, posted) => {
  const { result, tap } = buttonOn(niamh);
  niamh.line.set({ losesReplies: true });
  await tap('Coach at 9');
  expect(result.current.problem.message).toContain('This needs a connection');

  niamh.line.set({ losesReplies: false });
  await tap(second);
  expect(result.current).toMatchObject({ busy: false, problem: undefined });
  expect(await announced()).toEqual(posted);
});

test('a try after a refusal is decided afresh', async () => {
  const { result, tap } = buttonOn(tom);
  await tap('Coach at 9');
  expect(result.current.problem).toEqual({
    message: 'Only organisers can do that',
    isRefusal: true,
  });

  await niamh.ask(trip, 'member.setRole', { memberId: tom.memberId(trip), role: 'coadmin' });
  await tap('Coach at 9');
  expect(await announced()).toEqual(['Coach at 9']);
});

test('a request that throws at once does not leave the button busy', async () => {
  const { result, tap } = buttonOn(tom, (answer) => answerHeadcount({ tripId: newId() }, answer));
  await tap('here');
  expect(result.current).toMatchObject({ busy: false, problem: { message: expect.any(String) } });
});
