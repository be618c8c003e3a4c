import { act, renderHook } from '@testing-library/react-native';

import { useHeldRows } from '../headcount/useHeldRows';

const rollWith = (presences) =>
  Object.entries(presences).map(([id, presence]) => ({
    member: { id },
    sighting: presence && { presence },
  }));

test('rows keep their places through ticks and answers, until the list is asked for afresh', () => {
  const { result, rerender } = renderHook(useHeldRows, {
    initialProps: rollWith({ ana: 'here', ben: null, cy: null, di: 'away', ed: null }),
  });
  const order = () => result.current.rows.map(({ member }) => member.id);
  expect(order()).toEqual(['di', 'ben', 'cy', 'ed']);

  rerender(rollWith({ ana: 'away', ben: 'here', cy: null, di: 'excused', ed: 'away' }));
  expect(order()).toEqual(['di', 'ben', 'cy', 'ed', 'ana']);
  expect(result.current.leftOver).toBe(2);

  act(() => result.current.show('missing'));
  expect(order()).toEqual(['ana', 'ed', 'cy']);
});
