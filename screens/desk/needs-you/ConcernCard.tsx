import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Action, ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { QuietLine } from '@/components/ui/QuietLine';
import { RowWords } from '@/components/ui/RowWords';
import type { Concern } from '@/data/desk/concern';
import { refTo, takerOf } from '@/data/desk/stances';
import { useTrip } from '@/hooks/useTrip';
import { space } from '@/theme';

import { IconTile } from '../IconTile';
import { concernIcons } from './concernIcons';

export type ConcernCardProps = {
  concern: Concern;
  title: string;
  isAlarm: boolean;
  isFirst: boolean;
  fix: Action;
  onMore: () => void;
};

export function ConcernCard({
  concern,
  title,
  isAlarm,
  isFirst,
  fix,
  onMore,
}: ConcernCardProps): ReactElement {
  const { records, me } = useTrip();
  const taker = takerOf(records, refTo(concern));

  return (
    <View role="group" aria-label={title}>
      <Panel>
        <View style={styles.head}>
          <IconTile icon={concernIcons[concern.topic]} alarm={isAlarm} />
          <RowWords title={title} detail={concern.detail} />
        </View>
        {taker && (
          <QuietLine
            icon={Hand}
            label={taker.id === me.id ? 'You are on it' : `${taker.name} is on it`}
          />
        )}
        <View style={styles.buttons}>
          <View style={styles.fix}>
            <ActionButton compact variant={isFirst ? 'lime' : 'outline'} {...fix} />
          </View>
          <IconButton
            variant="outline"
            icon={Ellipsis}
            label={`More for: ${title}`}
            onPress={onMore}
          />
        </View>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  buttons: { flexDirection: 'row', gap: space.sm, paddingTop: space.xs },
  fix: { flex: 1 },
});
