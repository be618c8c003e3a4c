import { getLocales } from 'expo-localization';

/** The country that the phone is set to, which is where its owner's numbers most likely are. */
export const homeCountry = (): string => getLocales()[0]?.regionCode ?? 'GB';
