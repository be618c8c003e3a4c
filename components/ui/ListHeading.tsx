import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { GroupLabel } from './GroupLabel';

type Props = ComponentProps<typeof GroupLabel> & { children?: ReactNode };

/** A label between a long list's rows, which have no gaps of their own. */
export function ListHeading({ children, ...words }: Props): ReactElement {
  return (
    <View style={styles.heading}>
      <GroupLabel {...words} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: space.sm, paddingTop: space.md } });
