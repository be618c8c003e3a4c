import AsyncStorage from '@react-native-async-storage/async-storage';

const ROW = 'awayside/held-link';

/** In storage, since fetching a sign-in code from another app can cost this one its memory. */
export const holdPath = (path: string): Promise<void> => AsyncStorage.setItem(ROW, path);

export async function takeHeldPath(): Promise<string | null> {
  const path = await AsyncStorage.getItem(ROW);
  await AsyncStorage.removeItem(ROW);
  return path;
}
