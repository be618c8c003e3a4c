import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { corner, Surface, themedStyles } from '@/theme';

/** A solid ground for whatever floats over the map. */
export function Plate({ style, ...view }: ViewProps): ReactElement {
  return <Surface name="page" style={[useStyles().plate, style]} {...view} />;
}

const useStyles = themedStyles((palette) => ({
  plate: { borderRadius: corner.control, borderWidth: 1, borderColor: palette.hairline },
}));
