import { useWindowDimensions } from 'react-native';

/** True when the system's text is so large that things side by side should stack instead. */
export const useLargeText = (): boolean => useWindowDimensions().fontScale > 1.35;
