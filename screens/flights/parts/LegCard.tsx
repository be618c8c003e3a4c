import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/ui/ActionButton';
import { Panel } from '@/components/ui/Panel';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';
import type { Leg } from '@/data/flights/records';
import { legName, operatorWords } from '@/data/flights/words';
import { dotted } from '@/data/text/join';
import { space } from '@/theme';

import { WaitingMark } from '../../desk/WaitingMark';
import { FixAndTell } from './FixAndTell';
import { RouteLine } from './RouteLine';
import { StatusTag } from './StatusTag';

type Props = {
  leg: Leg;
  isChecking?: boolean;
  detail: string;
  /** Whose word it shows, and how old that is. */
  provenance?: string;
  /** What needs a person. */
  alert?: string;
  actions?: [Action, Action];
  onPress?: () => void;
};

export function LegCard({
  leg,
  isChecking,
  detail,
  provenance,
  alert,
  actions,
  onPress,
}: Props): ReactElement {
  const Body = onPress ? Tappable : View;
  return (
    <Panel>
      <Body onPress={onPress} style={styles.body}>
        <View style={styles.head}>
          <Words variant="rowTitle" style={styles.number}>
            {legName(leg)}
          </Words>
          <StatusTag leg={leg} isChecking={isChecking} />
        </View>
        <RouteLine leg={leg} />
        <Words variant="quiet">
          {compact([dotted(detail, operatorWords(leg)), provenance]).join('\n')}
        </Words>
        {alert ? (
          <Words variant="label" tone="alarm">
            {alert}
          </Words>
        ) : null}
        <WaitingMark id={leg.id} />
      </Body>
      {actions && <FixAndTell actions={actions} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  number: { flexGrow: 1 },
});
