import { allCountries } from '../../trips/countries';
import { getCountryFrame, getOpeningFrame } from '../framing';
import { boxOf, centreOf, type Frame, gapBetween } from '../globe';

const at = (lat: number, lng: number) => ({ name: 'Venue', place: { lat, lng } });
const holds = (frame: Frame, { place }) => gapBetween(frame, boxOf([place])) < 0;
const widthOf = ({ west, east }: Frame) => east - west;

const rome = { city: 'Rome', countryCode: 'IT' };
const stadium = at(41.9341, 12.4547);
const airport = at(41.7951, 12.2508);
const lobby = { name: 'Lobby', place: null };

test('opens on the chosen venue, with its neighbourhood', () => {
  const frame = getOpeningFrame(rome, [stadium, airport], stadium);

  expect(centreOf(frame).lat).toBeCloseTo(stadium.place.lat, 5);
  expect(centreOf(frame).lng).toBeCloseTo(stadium.place.lng, 5);
  expect(holds(frame, at(41.94, 12.46))).toBe(true);
  expect(holds(frame, airport)).toBe(false);
});

test('opens on all the pins when the chosen venue has none, even abroad', () => {
  const frame = getOpeningFrame(
    { city: 'Paris', countryCode: 'FR' },
    [stadium, lobby, airport],
    lobby,
  );

  expect([holds(frame, stadium), holds(frame, airport)]).toEqual([true, true]);
  expect(widthOf(frame)).toBeLessThan(0.5);
});

test('takes the short way across the 180th meridian', () => {
  const venues = [at(-18.15, 178.45), at(-16.8, -179.9)];
  const frame = getOpeningFrame({ city: 'Suva', countryCode: 'FJ' }, venues);

  expect(venues.every((venue) => holds(frame, venue))).toBe(true);
  expect(widthOf(frame)).toBeLessThan(3);
});

test.each([[[at(90, 0)]], [[at(0, 0), at(80, 170), at(-80, -170)]]])(
  'stays on the map for %j',
  (venues) => {
    const frame = getOpeningFrame(rome, venues);

    expect(frame.north).toBeLessThanOrEqual(85);
    expect(frame.south).toBeLessThan(frame.north);
    expect(widthOf(frame)).toBeLessThan(360);
  },
);

test.each([
  { city: 'Rome', countryCode: 'IT', venue: stadium },
  { city: 'MONTREAL', countryCode: 'CA', venue: at(45.5, -73.5228) },
  { city: 'São Paulo', countryCode: 'BR', venue: at(-23.5275, -46.6785) },
  { city: 'Birmingham', countryCode: 'GB', venue: at(52.4558, -1.9025) },
  { city: 'Birmingham', countryCode: 'US', venue: at(33.5113, -86.8427) },
])('with no pins, opens on $city in $countryCode', ({ venue, ...destination }) => {
  const frame = getOpeningFrame(destination, [lobby]);

  expect(holds(frame, venue)).toBe(true);
  expect(widthOf(frame)).toBeLessThan(0.5);
});

test('with no pins, opens on the country of a city that is not listed', () => {
  const frame = getOpeningFrame({ city: 'Silverstone', countryCode: 'GB' }, [lobby]);

  expect(frame).toEqual(getCountryFrame('GB'));
});

test.each([
  ['FR', 16, [at(48.39, -4.49), at(43.7, 7.27)]],
  ['US', 65, [at(47.6, -122.33), at(25.76, -80.19)]],
  ['RU', 45, [at(59.93, 30.34), at(43.6, 39.73)]],
  ['NZ', 15, [at(-36.85, 174.76), at(-45.87, 170.5)]],
  ['FJ', 4, [at(-17.8, 177.42), at(-16.8, -179.9)]],
  ['GB', 12, [at(54.6, -5.93), at(51.5, -0.12)]],
  ['JP', 20, [at(43.06, 141.35), at(33.59, 130.4)]],
  ['MC', 0.2, [at(43.735, 7.4246)]],
  ['SG', 0.6, [at(1.2914, 103.864)]],
])('frames the mainland of %s, under %d degrees wide', (code, widest, places) => {
  const frame = getCountryFrame(code);

  expect(places.filter((place) => !holds(frame, place))).toEqual([]);
  expect(widthOf(frame)).toBeLessThan(widest);
});

test('every country has a frame of its own, and an unknown one gets the world', () => {
  const isWide = (code: string) => widthOf(getCountryFrame(code)) > 90;

  expect(allCountries().filter(({ code }) => isWide(code))).toEqual([]);
  expect(isWide('')).toBe(true);
});
