/** The colours that stay the same in light and dark. */
export const brand = {
  navy: '#1F3D63',
  midnight: '#11233C',
  lime: '#CFF56A',
  white: '#FFFFFF',
  scrim: 'rgba(11, 23, 40, 0.6)',
} as const;

export type Palette = {
  isDark: boolean;
  /** The colour of the surface itself. */
  ground: string;
  well: string;
  deepWell: string;
  text: string;
  quiet: string;
  /** Eyebrows and leading icons: lime wherever lime can be read. */
  accent: string;
  hairline: string;
  alarm: string;
  alarmWash: string;
};

export type Tone = 'text' | 'quiet' | 'accent' | 'alarm';

export type Scheme = 'light' | 'dark';

/** `inverse` is the other scheme's page, for what must stand out from this one. */
export type SurfaceName = 'page' | 'band' | 'lime' | 'white' | 'alarm' | 'danger' | 'inverse';

const onWhite: Palette = {
  isDark: false,
  ground: brand.white,
  well: '#F3F6FA',
  deepWell: '#E7EDF5',
  text: brand.navy,
  quiet: '#526884',
  accent: '#526884',
  hairline: 'rgba(31, 61, 99, 0.14)',
  alarm: '#B3261E',
  alarmWash: '#FCEDEB',
};

const onNavy: Palette = {
  isDark: true,
  ground: brand.navy,
  well: '#193253',
  deepWell: '#142945',
  text: brand.white,
  quiet: '#C7CFD8',
  accent: brand.lime,
  hairline: 'rgba(255, 255, 255, 0.18)',
  alarm: '#FFB4A9',
  alarmWash: '#3D2B3A',
};

const onMidnight: Palette = { ...onNavy, ground: brand.midnight, deepWell: brand.navy };

const onLime: Palette = {
  ...onWhite,
  ground: brand.lime,
  well: '#E2F9A6',
  deepWell: '#EEFCCA',
  quiet: brand.navy,
  accent: brand.navy,
  hairline: 'rgba(31, 61, 99, 0.3)',
};

const twoColour = (ink: string, ground: string, isDark: boolean): Palette => ({
  isDark,
  ground,
  well: ground,
  deepWell: ground,
  text: ink,
  quiet: ink,
  accent: ink,
  hairline: `${ink}55`,
  alarm: ink,
  alarmWash: ground,
});

const surfacesAround = (
  page: Palette,
  band: Palette,
  inverse: Palette,
): Record<SurfaceName, Palette> => ({
  page,
  band,
  inverse,
  lime: onLime,
  white: onWhite,
  alarm: twoColour(page.alarm, page.alarmWash, page.isDark),
  danger: twoColour(page.ground, page.alarm, !page.isDark),
});

export const palettes: Record<Scheme, Record<SurfaceName, Palette>> = {
  light: surfacesAround(onWhite, onNavy, onNavy),
  dark: surfacesAround(onNavy, onMidnight, onWhite),
};
