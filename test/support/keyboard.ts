import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

export const KEYBOARD_HEIGHT = 336;

export function showKeyboard() {
  const event = { endCoordinates: { height: KEYBOARD_HEIGHT } };
  act(() => DeviceEventEmitter.emit('keyboardDidShow', event));
}

export function hideKeyboard() {
  act(() => DeviceEventEmitter.emit('keyboardDidHide'));
}
