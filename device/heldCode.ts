import AsyncStorage from '@react-native-async-storage/async-storage';

const ROW = 'awayside/held-invite-code';

/** In storage, since fetching a sign-in code from another app can cost this one its memory. */
export const holdCode = (code: string): Promise<void> => AsyncStorage.setItem(ROW, code);

export async function takeHeldCode(): Promise<string | null> {
  const code = await AsyncStorage.getItem(ROW);
  await AsyncStorage.removeItem(ROW);
  return code;
}
