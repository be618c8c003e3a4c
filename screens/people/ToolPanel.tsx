import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Panel } from '@/components/ui/Panel';
import { space } from '@/theme';

export function ToolPanel(bar: ComponentProps<typeof ActionBar>): ReactElement {
  return (
    <Panel style={styles.panel}>
      <ActionBar {...bar} />
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { paddingVertical: space.sm } });
