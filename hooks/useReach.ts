import { openURL } from 'expo-linking';

import { useToast } from './useToast';

export type Reach = Record<'call' | 'text' | 'email' | 'open', (address: string) => void>;

/** Hands a number or an address to the phone's own apps. */
export function useReach(): Reach {
  const toast = useToast();
  const open = (url: string): void =>
    void openURL(url).catch(() => toast({ message: 'This device has no app for that' }));
  return {
    open,
    call: (phoneE164) => open(`tel:${phoneE164}`),
    text: (phoneE164) => open(`sms:${phoneE164}`),
    email: (address) => open(`mailto:${address.split('@').map(encodeURIComponent).join('@')}`),
  };
}
