import { addEventListener, configure } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// By default NetInfo polls a Google address. Our own listeners tell whether the server is in reach.
configure({ reachabilityShouldRun: () => false });

/** Reports each change of network, and again whenever the app comes back to the front. */
export function watchNetwork(onChange: (hasNetwork: boolean) => void): () => void {
  let hasNetwork = true;
  const stopWatching = addEventListener(({ isConnected }) => {
    hasNetwork = isConnected !== false;
    onChange(hasNetwork);
  });
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') onChange(hasNetwork);
  });
  return () => {
    stopWatching();
    appState.remove();
  };
}
