import { admit } from '@/data/frame/admit';
import { noRecords } from '@/data/frame/records';
import { personNamed, pureTrip } from '@/test/support/pureTrip';
import { MONACO, newId } from '@/test/support/samples';

import { blankTripForm, tripFieldsSchema } from '../schema';

const faultsOf = (form) =>
  tripFieldsSchema.safeParse(form).error?.issues.map(({ path }) => path[0]);

test('whoever creates a trip is its owner, and nobody can create it again', () => {
  const trip = pureTrip();
  const ola = personNamed('Ola');
  expect(trip.run(ola, 'trip.create', MONACO, { facts: [ola, 'ZZZ999'] })).toEqual({
    refusal: 'That trip already exists',
  });
  expect(Object.values(trip.records.member)).toMatchObject([{ name: 'Niamh', role: 'owner' }]);
});

test('creating a trip needs a profile', () => {
  const operation = { id: newId(), name: 'trip.create', input: MONACO };
  const decision = admit(noRecords, operation, { uid: 'ola' }).decide({ facts: [] });
  expect(decision).toEqual({ refusal: 'Finish your profile first' });
});

test.each([
  { endDate: '2027-06-02' },
  { endDate: '2027-08-02' },
  { startDate: '2027-02-30' },
  { name: '  ' },
  { name: 'x'.repeat(81) },
  { countryCode: 'XX' },
  { timeZone: 'Europe/Atlantis' },
])('%j is refused at that field', (change) => {
  expect(faultsOf({ ...MONACO, ...change })).toEqual(Object.keys(change));
});

test.each(['2027-06-03', '2027-08-01'])('a trip from 3 June may end on %s', (endDate) => {
  expect(faultsOf({ ...MONACO, endDate })).toBeUndefined();
});

test('a date error shows together with the others', () => {
  const faults = faultsOf({ ...blankTripForm, startDate: '2027-06-03', endDate: '2027-06-02' });
  expect(faults).toEqual(['name', 'eventName', 'city', 'countryCode', 'timeZone', 'endDate']);
});
