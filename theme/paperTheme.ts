import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { brand, type Palette, palettes, type Scheme } from './colours';
import { corner } from './sizes';
import { typeface } from './type';

const paperType = configureFonts({
  config: { fontFamily: typeface.bold, fontWeight: 'normal', letterSpacing: 0 },
});

const dress = (base: MD3Theme, palette: Palette): MD3Theme => ({
  ...base,
  // The time picker doubles this for its boxes.
  roundness: corner.control / 2,
  // The calendar sets its days in bodySmall.
  fonts: { ...paperType, bodySmall: { ...paperType.bodySmall, fontSize: 14, lineHeight: 20 } },
  colors: {
    ...base.colors,
    primary: palette.isDark ? brand.lime : brand.navy,
    onPrimary: palette.ground,
    primaryContainer: brand.lime,
    onPrimaryContainer: brand.navy,
    background: palette.ground,
    surface: palette.ground,
    onSurface: palette.text,
    surfaceVariant: palette.well,
    // Not the quiet tone, since the calendar fades its month's name further.
    onSurfaceVariant: palette.text,
    outline: palette.hairline,
    error: palette.alarm,
    backdrop: brand.scrim,
    elevation: { ...base.colors.elevation, level3: palette.ground },
  },
});

export const paperThemes: Record<Scheme, MD3Theme> = {
  light: dress(MD3LightTheme, palettes.light.page),
  dark: dress(MD3DarkTheme, palettes.dark.page),
};
