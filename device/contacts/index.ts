import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';

import type { Contacts } from './types';

const FIELDS = [ContactField.FULL_NAME, ContactField.PHONES, ContactField.EMAILS] as const;

export const addressBook: Contacts = {
  label: 'Open contacts',
  detail: 'Only the people you choose leave this phone, and you check them first.',

  async read() {
    if (!(await requestPermissionsAsync()).granted) return 'denied';
    return (await Contact.getAllDetails(FIELDS)).map(({ id, fullName, phones, emails }) => {
      const phone = phones.find(({ label }) => /mobile|iphone/i.test(label ?? '')) ?? phones[0];
      return {
        id,
        name: fullName ?? '',
        email: emails[0]?.address ?? '',
        phoneE164: phone?.number ?? '',
      };
    });
  },
};
