import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { corner, size, Surface, type SurfaceName, themedStyles } from '@/theme';

export type ButtonLook = 'lime' | 'outline' | 'danger' | 'quiet';

const surfaces: Partial<Record<ButtonLook, SurfaceName>> = { lime: 'lime', danger: 'danger' };

type Props = Pick<ViewProps, 'style' | 'children'> & { look: ButtonLook; disabled?: boolean };

/** The shape and colour that worded buttons and icon buttons share. */
export function ButtonFace({ look, disabled, style, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Surface
      name={disabled ? undefined : surfaces[look]}
      style={[
        styles.face,
        look === 'outline' && styles.outline,
        disabled && styles.disabled,
        style,
      ]}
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
  // Not an opacity: a disabled label can state the reason, so it must keep its contrast.
  disabled: { borderColor: palette.deepWell, backgroundColor: palette.deepWell },
}));
