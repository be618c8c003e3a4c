import { BackHandler } from 'react-native';

/** Runs `onPress` in place of Android's default Back action. Returns the unsubscribe function. */
export function interceptBackButton(onPress: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
}
