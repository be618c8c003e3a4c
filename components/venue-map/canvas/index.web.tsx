import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { space, themedStyles } from '@/theme';

import { LoadFailed } from '../../ui/LoadFailed';
import { Spinner } from '../../ui/Spinner';
import { Words } from '../../ui/Words';
import type { MapCanvasProps } from './types';

type Chunk = typeof import('../leaflet/LeafletMap.web');

let loaded: Chunk | undefined;

/** Fetches the map when it is first shown. `lazy` would remember a failure, and allow no retry. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const styles = useStyles();
  const [chunk, setChunk] = useState<Chunk | 'loading' | 'failed'>(loaded ?? 'loading');

  useEffect(() => {
    if (chunk !== 'loading') return;
    import('../leaflet/LeafletMap.web').then(
      (arrived) => {
        loaded = arrived;
        setChunk(arrived);
      },
      () => setChunk('failed'),
    );
  }, [chunk]);

  if (chunk === 'loading') {
    return (
      <View role="status" style={styles.blank}>
        <Spinner />
        <Words variant="quiet" centred>
          Loading the map
        </Words>
      </View>
    );
  }
  if (chunk === 'failed') {
    return (
      <View style={styles.blank}>
        <LoadFailed title="The map could not be loaded" onRetry={() => setChunk('loading')} />
      </View>
    );
  }
  return <chunk.LeafletMap {...props} />;
}

const useStyles = themedStyles((palette) => ({
  blank: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.sm,
    padding: space.gutter,
    backgroundColor: palette.well,
  },
}));
