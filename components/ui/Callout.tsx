import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, useLargeText } from '@/theme';

import { type Action, ActionButton } from './ActionButton';
import { Glyph } from './Glyph';
import { ListRow } from './ListRow';
import { Panel } from './Panel';
import { useAnnouncement } from './useAnnouncement';

const tones = {
  alarm: { panel: 'alarm', icon: CircleAlert },
  calm: { panel: 'well', icon: undefined },
} as const;

type Props = {
  title: string;
  detail?: string;
  tone?: keyof typeof tones;
  icon?: LucideIcon;
  onPress?: () => void;
  action?: Action & { busy?: boolean };
};

export function Callout({
  title,
  detail,
  tone = 'calm',
  icon = tones[tone].icon,
  onPress,
  action,
}: Props): ReactElement {
  // An alarm that leads somewhere is a standing signpost, so it does not interrupt.
  const interrupts = tone === 'alarm' && !onPress;
  useAnnouncement(interrupts ? title : undefined);
  const largeText = useLargeText();
  const button = action && <ActionButton variant="outline" compact {...action} />;
  return (
    <View role={interrupts ? 'alert' : undefined}>
      <Panel variant={tones[tone].panel} rows>
        <ListRow
          leading={icon && <Glyph icon={icon} size="medium" />}
          title={title}
          detail={detail}
          trailing={!largeText && button}
          hairline={false}
          onPress={onPress}
        />
        {largeText && button && <View style={styles.below}>{button}</View>}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({ below: { paddingBottom: space.md } });
