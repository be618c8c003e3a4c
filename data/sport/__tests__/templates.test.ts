import { pureTrip } from '@/test/support/pureTrip';
import { june, MONACO } from '@/test/support/samples';

import { clashesOf } from '../../itinerary/clashes';
import { fieldsOf } from '../../itinerary/fields';
import { itemFieldsSchema } from '../../itinerary/schema';
import { sports } from '../../trips/sports';
import { tripOf } from '../../trips/trip';
import { fixturesOf, followersOf } from '../fixtures/fixtures';
import { blankTemplateChoice, newTripSchema } from '../templates/newTrip';

const template = { ...blankTemplateChoice, time: '15:00' };

test.each(sports)('the %s template ties a whole day to each fixture, with no clash', (sport) => {
  const { records } = pureTrip({ sport, template });
  const items = Object.values(records.item);
  const tied = fixturesOf(records).flatMap(({ id }) => followersOf(records, id));

  expect(fixturesOf(records).at(-1)).toMatchObject({
    startAt: june(6, '15:00'),
    timing: 'confirmed',
  });
  expect(tied.length).toBeGreaterThanOrEqual(3);
  expect(tied.length + fixturesOf(records).length).toBe(items.length);
  expect(items.flatMap((item) => clashesOf(item, records))).toEqual([]);
  expect(items.filter((item) => itemFieldsSchema.safeParse(fieldsOf(item)).error)).toEqual([]);
  expect(tripOf(records)).not.toHaveProperty('template');
});

test('a race weekend pencils in only the earlier sessions that fall within the trip', () => {
  const sessions = (startDate) =>
    fixturesOf(pureTrip({ startDate, template }).records).map(
      ({ title, timing }) => `${title} ${timing}`,
    );

  expect(sessions('2027-06-03')).toEqual([
    'Practice pencilled',
    'Qualifying pencilled',
    'Race confirmed',
  ]);
  expect(sessions('2027-06-05')).toEqual(['Qualifying pencilled', 'Race confirmed']);
});

test.each([
  [{ time: '' }, 'Choose a time'],
  [{ day: '2027-06-08' }, 'Choose a day of the trip'],
  [{ time: '25:61' }, 'Invalid input'],
])('a start of %j is refused', (changes, message) => {
  const { error } = newTripSchema.safeParse({ ...MONACO, template: { ...template, ...changes } });

  expect(error.issues[0].message).toBe(message);
});
