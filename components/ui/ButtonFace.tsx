import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { corner, size, Surface, type SurfaceName, themedStyles } from '@/theme';

export type ButtonLook = 'lime' | 'outline' | 'danger' | 'quiet';

const surfaces: Partial<Record<ButtonLook, SurfaceName>> = { lime: 'lime', danger: 'danger' };

type Props = Pick<ViewProps, 'style' | 'children'> & { look: ButtonLook; dimmed?: boolean };

/** The shape and colour that worded buttons and icon buttons share. */
export function ButtonFace({ look, dimmed, style, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Surface
      name={surfaces[look]}
      style={[styles.face, look === 'outline' && styles.outline, dimmed && styles.dimmed, style]}
    >
      {children}
    </Surface>
  );
}

const useStyles = themedStyles((palette) => ({
  face: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
  },
  outline: { borderWidth: 1, borderColor: palette.hairline },
  dimmed: { opacity: 0.45 },
}));
