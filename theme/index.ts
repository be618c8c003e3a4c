export { brand, type SurfaceName, type Tone } from './colours';
export { Look, PICKER_LOCALE } from './Look';
export { corner, size, space } from './sizes';
export { Surface } from './Surface';
export { themedStyles } from './themedStyles';
export { typeface, typeScale, type TypeVariant } from './type';
export { useBrandFonts } from './useBrandFonts';
export { useLargeText } from './useLargeText';
export { usePalette } from './usePalette';
