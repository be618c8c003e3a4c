import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribeToKeyboard(onChange: () => void): () => void {
  const showSubscription = Keyboard.addListener('keyboardDidShow', onChange);
  const hideSubscription = Keyboard.addListener('keyboardDidHide', onChange);
  return () => {
    showSubscription.remove();
    hideSubscription.remove();
  };
}

// react-native-web has no `Keyboard.metrics`, and its `isVisible` always returns false.
const getKeyboardHeight = (): number =>
  Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;

/** Returns the on-screen keyboard's height in points, or 0 while it is hidden. */
export const useKeyboardHeight = (): number =>
  useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
