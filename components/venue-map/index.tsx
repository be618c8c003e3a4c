import type { ReactElement } from 'react';

import { FullMap } from './FullMap';
import { useCanDrawMap } from './settings';
import { SmallMap } from './SmallMap';
import type { VenueMapProps } from './types';
import { VenueList } from './VenueList';

/** Shows venues, and with `onPick` picks one. */
export function VenueMap(props: VenueMapProps): ReactElement {
  if (!useCanDrawMap()) return <VenueList {...props} />;
  return props.form === 'small' ? <SmallMap {...props} /> : <FullMap {...props} />;
}
