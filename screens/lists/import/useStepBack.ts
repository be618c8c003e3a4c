import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useGoBack } from '../../shared/useGoBack';

/** Makes every way back lead to the step before, and gives the way to leave the screen. */
export function useStepBack(onBack: () => void): () => void {
  const [navigation, goBack] = [useNavigation(), useGoBack()];
  const isFinished = useRef(false);

  usePreventRemove(true, ({ data: { action } }) =>
    isFinished.current || action.type === 'NAVIGATE' ? navigation.dispatch(action) : onBack(),
  );
  return () => {
    isFinished.current = true;
    goBack();
  };
}
