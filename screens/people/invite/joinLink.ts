import { createURL } from 'expo-linking';

import { appUrl } from '@/api/settings';

export const joinLink = (code: string): string =>
  appUrl ? new URL(`/join/${code}`, appUrl).href : createURL(`join/${code}`);
