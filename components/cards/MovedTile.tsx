import type { ReactElement } from 'react';

import type { ClockTime } from '@/data/time/instant';

import { TimeTile } from '../ui/TimeTile';

type Props = { was: ClockTime; now: ClockTime; isUnknown: boolean };

/** An item's new start, over the old one struck out. */
export function MovedTile({ was, now, isUnknown }: Props): ReactElement {
  return <TimeTile top={isUnknown ? 'TBC' : now} bottom={was === now ? undefined : was} moved />;
}
