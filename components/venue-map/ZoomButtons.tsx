import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { IconButton } from '../ui/IconButton';
import { Plate } from './Plate';

type Props = { fitLabel: string; onZoom: (steps: number) => void; onFit: () => void };

export function ZoomButtons({ fitLabel, onZoom, onFit }: Props): ReactElement {
  return (
    <Plate style={styles.corner}>
      <IconButton icon={Plus} label="Zoom in" onPress={() => onZoom(1)} />
      <IconButton icon={Minus} label="Zoom out" onPress={() => onZoom(-1)} />
      <IconButton icon={Scan} label={fitLabel} onPress={onFit} />
    </Plate>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: space.sm, right: space.sm },
});
