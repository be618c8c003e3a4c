import { type ReactElement, useContext } from 'react';
import { View, type ViewProps } from 'react-native';

import type { SurfaceName } from './colours';
import { themedStyles } from './themedStyles';
import { SurfaceContext } from './usePalette';

type Props = ViewProps & {
  /** Without a name it is a clear view on the surface around it. */
  name?: SurfaceName;
};

/** A painted view whose children take the colours that read well on it. */
export function Surface({ name, ...view }: Props): ReactElement {
  const enclosing = useContext(SurfaceContext);
  return (
    <SurfaceContext value={name ?? enclosing}>
      <Ground painted={name !== undefined} {...view} />
    </SurfaceContext>
  );
}

function Ground({ painted, style, ...view }: ViewProps & { painted: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[style, painted && styles.painted]} {...view} />;
}

const useStyles = themedStyles((palette) => ({ painted: { backgroundColor: palette.ground } }));
