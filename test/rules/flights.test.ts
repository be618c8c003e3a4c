import { getDoc, updateDoc } from 'firebase/firestore';

import { flightKinds } from '@/data/flights/kinds';

import { docAs, setUpRules, writeDocuments, verdict } from './support/rules';
import { access, record, TRIP } from './support/world';

setUpRules();

const LEG = `${TRIP}/records/leg.one`;

beforeEach(() => {
  const travellerIds = [access('traveller', 'traveller').memberId];
  return writeDocuments({ [LEG]: record('leg', 'one', flightKinds.leg.readers({ travellerIds })) });
});

test.each([
  ['traveller', 'allowed'],
  ['coadmin', 'allowed'],
  ['other', 'refused'],
  ['stranger', 'refused'],
])('reading the traveller’s leg as %s is %s', async (person, expected) => {
  expect(await verdict(getDoc(docAs(person, LEG)))).toBe(expected);
});

test.each(['traveller', 'owner'])('%s cannot write a leg', async (person) => {
  expect(await verdict(updateDoc(docAs(person, LEG), { number: 'BA1' }))).toBe('refused');
});
