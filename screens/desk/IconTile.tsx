import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Glyph } from '@/components/ui/Glyph';
import { corner, Surface, themedStyles } from '@/theme';

export function IconTile({ icon, alarm }: { icon: LucideIcon; alarm?: boolean }): ReactElement {
  return (
    <Surface name={alarm ? 'alarm' : undefined} style={useStyles().tile}>
      <Glyph icon={icon} size="medium" />
    </Surface>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: { padding: 10, borderRadius: corner.control, backgroundColor: palette.well },
}));
