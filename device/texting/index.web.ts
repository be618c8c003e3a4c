import { openURL } from 'expo-linking';

import type { ComposeText } from './types';

export const composeText: ComposeText = (phonesE164, text) =>
  openURL(`sms:${phonesE164.join(',')}?body=${encodeURIComponent(text)}`);
