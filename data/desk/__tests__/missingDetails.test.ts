import { listMissingDetails } from '../ownFacts';

const blankProfile = { phoneE164: '', emergencyPhoneE164: '' };

test('asks for both details when neither the profile nor the trip has them', () => {
  expect(listMissingDetails(blankProfile, { phoneE164: '' })).toEqual([
    'your mobile number',
    'an emergency contact',
  ]);
});

test('does not ask for a number that an organiser entered', () => {
  expect(listMissingDetails(blankProfile, { phoneE164: '+442079460113' })).toEqual([
    'an emergency contact',
  ]);
});
