import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

// Under a card, a browser takes a screen out of layout. Its rows then measure nothing, so its list
// draws all of them and loses its place.
export const presentation = 'transparentModal';

export function Coverable({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return <View style={[styles.fill, !isFocused && styles.covered]}>{children}</View>;
}

const styles = StyleSheet.create({ fill: { flex: 1 }, covered: { visibility: 'hidden' } });
