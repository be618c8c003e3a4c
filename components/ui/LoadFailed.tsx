import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { ActionButton } from './ActionButton';
import { Callout } from './Callout';

type Props = { title: string; detail?: string; onRetry: () => void; busy?: boolean };

export function LoadFailed({
  title,
  detail = 'Check your connection and try again.',
  onRetry,
  busy,
}: Props): ReactElement {
  return (
    <View style={styles.stack}>
      <Callout tone="alarm" title={title} detail={detail} />
      <ActionButton
        variant="outline"
        icon={RotateCw}
        label="Try again"
        busy={busy}
        onPress={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.sm } });
