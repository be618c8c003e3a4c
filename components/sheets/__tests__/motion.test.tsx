import { render, screen } from '@testing-library/react-native';
import { Animated, Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Sheet } from '../Sheet';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));
jest.useFakeTimers();

function renderSheet({ isMotionReduced }) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  jest.spyOn(Animated, 'timing').mockClear();
  render(<Sheet visible title="Sam Taylor" onClose={jest.fn()} />);
}

test('a sheet fades and rises by default', () => {
  renderSheet({ isMotionReduced: false });

  expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe('fade');
  expect(Animated.timing).toHaveBeenCalledTimes(1);
});

test('a sheet opens without animation when the system reduces motion', () => {
  renderSheet({ isMotionReduced: true });

  expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe('none');
  expect(Animated.timing).not.toHaveBeenCalled();
});
