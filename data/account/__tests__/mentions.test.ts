import { redactIdentity } from '../mentions';

const MIRA = { uid: 'mira', name: 'Mira Holt', email: 'mira.holt@example.com', phoneE164: '' };

test('redacts an e-mail address in any letter case', () => {
  expect(redactIdentity('Write to Mira.Holt@Example.com', MIRA)).toBe('Write to [removed]');
});

test('redacts a full name in any letter case', () => {
  expect(redactIdentity('ASK MIRA HOLT', MIRA)).toBe('ASK [removed]');
});

test('redacts a one-word name only in its exact letter case', () => {
  const identity = { ...MIRA, name: 'Will' };
  expect(redactIdentity('Will says we will wait', identity)).toBe('[removed] says we will wait');
});
