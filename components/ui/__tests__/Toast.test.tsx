import { render, screen } from '@testing-library/react-native';

import { hideKeyboard, KEYBOARD_HEIGHT, showKeyboard } from '@/test/support/keyboard';

import { Toast } from '../Toast';

beforeEach(() => {
  render(<Toast message="Saved" />);
  showKeyboard();
});

test('moves above the keyboard when it opens', () => {
  expect(screen.root).toHaveStyle({ marginBottom: KEYBOARD_HEIGHT });
});

test('mounts above a keyboard that is already open', () => {
  render(<Toast message="A new code is on its way" />);
  expect(screen.root).toHaveStyle({ marginBottom: KEYBOARD_HEIGHT });
});

test('removes its keyboard margin when the keyboard closes', () => {
  hideKeyboard();
  expect(screen.root).toHaveStyle({ marginBottom: 0 });
});
