import type { ViewStyle } from 'react-native';

import type { Box } from '@/data/map/labels';

import type { Badge } from '../canvas/types';

export const PIN = {
  radius: 9,
  chosenRadius: 11,
  haloRadius: 15,
  /** Keeps labels clear of the sights, when they are on the pin. */
  chosenRoom: 22,
  labelHeight: 24,
  labelPadding: 7,
  widestLabel: 168,
} as const;

export const CITY = { radius: 3, labelHeight: 14 } as const;

/** Puts a view in a box that is measured from its anchor. */
export const boxStyle = ({ x, y, width, height }: Box): ViewStyle => ({
  position: 'absolute',
  left: x,
  top: y,
  width,
  height,
});

export const discStyle = (radius: number): ViewStyle => ({
  ...boxStyle({ x: -radius, y: -radius, width: radius * 2, height: radius * 2 }),
  borderRadius: radius,
});

/** From a person's place up to the middle of their badge. */
export const STALK = 34;

export const riseOf = ({ kind }: Badge): number => (kind === 'venues' ? 0 : STALK);
