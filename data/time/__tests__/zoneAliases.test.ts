import { firstInstantAt, isTimeZone, wallTimeAt } from '../zoned';

const CASES = [
  { zone: 'Asia/Kolkata', time: '17:30' },
  { zone: 'Europe/Kyiv', time: '15:00' },
  { zone: 'America/Ciudad_Juarez', time: '06:00' },
  { zone: 'America/Coyhaique', time: '09:00' },
  { zone: 'America/Punta_Arenas', time: '09:00' },
];
const INSTANT = Date.parse('2027-06-03T12:00Z');
const DAY = '2027-06-03';

beforeAll(() => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (CASES.some(({ zone }) => zone === options?.timeZone)) {
      throw new RangeError('Incorrect timeZone information provided');
    }
    return new DateTimeFormat(locale, options);
  });
});

describe.each(CASES)('when Intl does not support $zone', ({ zone, time }) => {
  test('isTimeZone accepts it', () => {
    expect(isTimeZone(zone)).toBe(true);
  });

  test('wallTimeAt converts an instant', () => {
    expect(wallTimeAt(INSTANT, zone)).toEqual({ day: DAY, time });
  });

  test('firstInstantAt converts a wall time', () => {
    expect(firstInstantAt({ day: DAY, time }, zone)).toBe(INSTANT);
  });
});

test('isTimeZone rejects a name that has no supported alias', () => {
  expect(isTimeZone('Europe/Atlantis')).toBe(false);
});
