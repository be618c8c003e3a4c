import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type Props = { edge: 'top' | 'bottom'; atLeast?: number };

/** Room for the status bar or the home bar. */
export function EdgeSpace({ edge, atLeast = 0 }: Props): ReactElement {
  const room: ViewStyle = {
    height: Math.max(useSafeAreaInsets()[edge], atLeast),
    pointerEvents: 'none',
  };
  return <View style={room} />;
}
