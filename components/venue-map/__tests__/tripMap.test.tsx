import { fireEvent, render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import MapView from 'react-native-maps';

import { TripMap } from '../TripMap';

const venue = (name, lat) => ({ name, place: { lat, lng: 12.47 } });
const [stadium, hotel, bar, cafe] = [
  venue('Stadium', 41.99),
  venue('Hotel', 41.9),
  venue('Bar', 41.901),
  venue('Cafe', 41.902),
];
const person = (name, lat, isSelf = false) => ({
  member: { id: name, name },
  ping: { lat, lng: 12.47 },
  isSelf,
});
const crowd = range(498).map((number) => person(`Guest ${number}`, 41.95));
const [mira, me] = [person('Mira Holt', 41.99), person('Me', 41.902, true)];

const opened = jest.fn();
const tapPin = (label) => fireEvent.press(screen.getByLabelText(label));
const pinLabels = () =>
  screen
    .getByLabelText('Map')
    .props.children.flat()
    .map(({ props }) => props.accessibilityLabel)
    .sort();

beforeEach(() => {
  opened.mockClear();
  render(
    <TripMap
      destination={{ city: 'Rome', countryCode: 'IT' }}
      venues={[stadium, hotel, bar, cafe]}
      next={hotel}
      locations={[me, mira, ...crowd]}
      onOpenVenues={opened}
      onOpenPeople={opened}
    />,
  );
});

test('crowded pins cluster, all but the next venue', () => {
  expect(pinLabels()).toEqual(['2 venues', '498 people', 'Hotel', 'Mira Holt', 'Stadium', 'You']);
});

test('a tap on a cluster zooms in far enough to part it', () => {
  const moved = jest.spyOn(MapView.prototype, 'animateToRegion');
  tapPin('2 venues');
  fireEvent(screen.getByLabelText('Map'), 'regionChangeComplete', moved.mock.lastCall[0]);
  expect(pinLabels()).toEqual(expect.arrayContaining(['Bar', 'Cafe']));
  expect(opened).not.toHaveBeenCalled();
});

test('a pin opens its venue or person, and a crowd on one spot opens whole', () => {
  ['Hotel', 'Mira Holt', '498 people'].forEach(tapPin);
  const [[venues], [people], [everyone]] = opened.mock.calls;
  expect([venues, people, everyone.length]).toEqual([[hotel], [mira], 498]);
});
