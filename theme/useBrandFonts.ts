import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { useFonts } from 'expo-font';

import { typeface } from './type';

/** True once text can be drawn: in Manrope, or in the system's face if that failed to load. */
export function useBrandFonts(): boolean {
  const [loaded, failure] = useFonts({
    [typeface.medium]: Manrope_500Medium,
    [typeface.bold]: Manrope_700Bold,
    [typeface.heavy]: Manrope_800ExtraBold,
  });
  return loaded || failure !== null;
}
