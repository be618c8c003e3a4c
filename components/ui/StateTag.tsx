import type { ReactElement } from 'react';

import { corner, Surface, type SurfaceName, themedStyles } from '@/theme';

import { Words } from './Words';

export type TagTone = 'plain' | 'lime' | 'alarm' | 'white';

const surfaces: Partial<Record<TagTone, SurfaceName>> = {
  lime: 'lime',
  alarm: 'alarm',
  white: 'white',
};

type Props = { label: string; tone?: TagTone };

export function StateTag({ label, tone = 'plain' }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Surface name={surfaces[tone]} style={styles.tag}>
      <Words variant="tag" maxFontSizeMultiplier={1.5}>
        {label}
      </Words>
    </Surface>
  );
}

const useStyles = themedStyles((palette) => ({
  tag: {
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: corner.tag,
    backgroundColor: palette.deepWell,
  },
}));
