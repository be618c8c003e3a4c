import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useRef } from 'react';

import { useGoBack } from '../../shared/useGoBack';

/** A link or notification to a trip's inner screen dispatches RESET, with that screen last. */
function findLinkedRoute(action: NavigationAction): NavigationState['routes'][number] | undefined {
  return action.type === 'RESET' ? (action.payload as NavigationState).routes.at(-1) : undefined;
}

/** Calls `onBack` in place of each back action. Returns the function that leaves the screen. */
export function useStepBack(onBack: () => void): () => void {
  const [navigation, goBack] = [useNavigation(), useGoBack()];
  const isFinished = useRef(false);

  usePreventRemove(true, ({ data: { action } }) => {
    if (isFinished.current || action.type === 'NAVIGATE') return navigation.dispatch(action);
    const linkedRoute = findLinkedRoute(action);
    if (!linkedRoute) return onBack();
    // Opens the linked screen above the import, which keeps its draft.
    navigation.dispatch(CommonActions.navigate(linkedRoute.name, linkedRoute.params));
  });
  return () => {
    isFinished.current = true;
    goBack();
  };
}
