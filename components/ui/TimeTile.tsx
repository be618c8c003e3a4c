import type { ReactElement } from 'react';

import { corner, space, Surface, themedStyles } from '@/theme';

import { Words } from './Words';

type Props = {
  /** A start time over an end time, or a date over its month. */
  top: string;
  bottom?: string;
  onNow?: boolean;
  /** Strikes out the lower line, for a time that has moved. */
  moved?: boolean;
};

const GROWTH_LIMIT = 1.5;

export function TimeTile({ top, bottom, onNow, moved }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Surface name={onNow ? 'lime' : undefined} style={styles.tile}>
      <Words variant="strong" maxFontSizeMultiplier={GROWTH_LIMIT}>
        {top}
      </Words>
      {bottom ? (
        <Words
          variant="small"
          struck={moved}
          maxFontSizeMultiplier={GROWTH_LIMIT}
          style={styles.bottom}
        >
          {bottom}
        </Words>
      ) : null}
    </Surface>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    minWidth: 58,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: corner.control,
    backgroundColor: palette.well,
  },
  bottom: { textTransform: 'uppercase' },
}));
