import { sendSMSAsync } from 'expo-sms';

import type { ComposeText } from './types';

export const composeText: ComposeText = sendSMSAsync;
