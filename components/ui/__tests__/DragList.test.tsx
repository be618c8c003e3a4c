import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';

import { DragList } from '../DragList';

jest.mock('react-native-draggable-flatlist', () => {
  const { createElement } = require('react');
  const { View } = require('react-native');
  return function DraggableFlatList({ data: [item], renderItem, onDragBegin, ...props }) {
    const row = renderItem({ item, drag: onDragBegin });
    return createElement(View, { testID: 'list', ...props }, row);
  };
});

afterEach(() => jest.restoreAllMocks());

function renderList({ onDrag = jest.fn(), onTapHandle = jest.fn() } = {}) {
  render(
    <DragList
      rows={['Brunch']}
      keyOf={(title) => title}
      handleLabelOf={(title) => `Reorder ${title}`}
      renderRow={(_title, handle) => <>{handle}</>}
      page={{ offset: { value: 0 } as never, onDrag }}
      onDrop={jest.fn()}
      onTapHandle={onTapHandle}
    />,
  );
}

/** Ends a press on the handle far from its start, and returns whether the drag is still active. */
function pressAndLeaveHandle({ panState, isAnimating = false }) {
  const onDrag = jest.fn();
  renderList({ onDrag });
  fireEvent(screen.getByTestId('list'), 'animValInit', {
    panGestureState: { value: panState },
    disabled: { value: isAnimating },
  });

  const handle = screen.getByRole('button', { name: 'Reorder Brunch' });
  fireEvent(handle, 'pressIn', { nativeEvent: { pageY: 100 } });
  fireEvent(handle, 'pressOut', { nativeEvent: { pageY: 200 } });
  return { isDragging: onDrag.mock.lastCall[0] !== undefined };
}

test('a drag that starts after its pan gesture has ended is cancelled', () => {
  expect(pressAndLeaveHandle({ panState: State.END }).isDragging).toBe(false);
});

test('a drag whose pan gesture never began is cancelled', () => {
  expect(pressAndLeaveHandle({ panState: State.UNDETERMINED }).isDragging).toBe(false);
});

test('a drag continues when its pan gesture takes over from the press', () => {
  expect(pressAndLeaveHandle({ panState: State.ACTIVE }).isDragging).toBe(true);
});

test('a drag continues while the dropped row is animating', () => {
  expect(pressAndLeaveHandle({ panState: State.END, isAnimating: true }).isDragging).toBe(true);
});

test.each([
  ['at rest is a tap', false, 1],
  ['while the dropped row is animating is not a tap', true, 0],
])('a click on the handle %s', (_label, isAnimating, expectedTapCount) => {
  const onTapHandle = jest.fn();
  renderList({ onTapHandle });
  fireEvent(screen.getByTestId('list'), 'animValInit', { disabled: { value: isAnimating } });

  fireEvent.press(screen.getByRole('button'));

  expect(onTapHandle).toHaveBeenCalledTimes(expectedTapCount);
});

test('the scroll handler is disabled in a browser, where it would fail the pan gesture', () => {
  jest.replaceProperty(Platform, 'OS', 'web');
  renderList();
  expect(screen.getByTestId('list')).toHaveProp('enabled', false);
});
