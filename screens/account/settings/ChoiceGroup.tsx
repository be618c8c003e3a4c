import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GroupLabel } from '@/components/ui/GroupLabel';
import { Panel } from '@/components/ui/Panel';
import { Words } from '@/components/ui/Words';

type Props = { label: string; note?: string; footnote: string; children: ReactNode };

export function ChoiceGroup({ label, note, footnote, children }: Props): ReactElement {
  return (
    <>
      <GroupLabel label={label} note={note} />
      <Panel rows>
        {children}
        <Words variant="quiet" style={styles.footnote}>
          {footnote}
        </Words>
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({ footnote: { paddingVertical: 10 } });
