import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupLabel } from '@/components/ui/GroupLabel';
import { space } from '@/theme';

/** A label between a long list's rows, which have no gaps of their own. */
export function ListHeading(props: ComponentProps<typeof GroupLabel>): ReactElement {
  return (
    <View style={styles.heading}>
      <GroupLabel {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.md } });
