import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { VenueMapProps } from './types';

export function VenueMap(_props: VenueMapProps): ReactElement {
  return <View />;
}
