import { Contact, requestPermissionsAsync } from 'expo-contacts';

import { addressBook } from '../contacts';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: {},
  requestPermissionsAsync: jest.fn(),
}));

test('nothing is read without permission', async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false });
  expect(await addressBook.read()).toBe('denied');
  expect(Contact.getAllDetails).not.toHaveBeenCalled();
});

test('a mobile comes before other numbers, and what a card lacks is blank', async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: true });
  const phones = [
    { label: 'work', number: '020 7946 0001' },
    { label: 'iPhone', number: '07400 123456' },
  ];
  jest.mocked(Contact.getAllDetails).mockResolvedValue([
    { id: '1', fullName: 'Mira Holt', phones, emails: [{ address: 'mira@example.com' }] },
    { id: '2', fullName: null, phones: [], emails: [] },
  ]);
  expect(await addressBook.read()).toEqual([
    { id: '1', name: 'Mira Holt', email: 'mira@example.com', phoneE164: '07400 123456' },
    { id: '2', name: '', email: '', phoneE164: '' },
  ]);
});
