import { fireEvent, render, screen, within } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';

import { VenueMap } from '..';
import { VenueField } from '../../fields/VenueField';
import { MapSettingsContext } from '../settings';

jest.useFakeTimers();

const rome = { city: 'Rome', countryCode: 'IT' };
const stadium = { name: 'Stadio Olimpico', place: { lat: 41.9341, lng: 12.4547 } };
const hotel = { name: 'Hotel de Russie', place: { lat: 41.9102, lng: 12.4777 } };
const venues = [stadium, hotel, { name: 'Lobby', place: null }, stadium];
const coordinate = { latitude: 41.9, longitude: 12.5 };
const spot = { name: '', place: { lat: 41.9, lng: 12.5 } };

const picked = jest.fn();
const picker = <VenueMap destination={rome} venues={venues} onPick={picked} />;
const field = (value) => (
  <VenueField label="Venue" destination={rome} used={venues} value={value} onChange={picked} />
);

const map = () => screen.getByLabelText('Map');
const tapOn = (name: string, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));
const tapMap = (event = {}) => fireEvent.press(map(), { nativeEvent: { coordinate, ...event } });
const moveMap = (region) =>
  fireEvent(map(), 'regionChangeComplete', { latitudeDelta: 2, longitudeDelta: 2, ...region });

function showOn(os: 'ios' | 'android', hasAndroidKey: boolean, element: ReactElement) {
  jest.replaceProperty(Platform, 'OS', os);
  render(<MapSettingsContext value={{ hasAndroidKey }}>{element}</MapSettingsContext>);
}

beforeEach(() => picked.mockClear());

describe.each([
  ['ios', false],
  ['android', true],
] as const)('the map on %s', (os, hasKey) => {
  const show = (element: ReactElement) => showOn(os, hasKey, element);

  it('opens on the chosen venue, with one pin for each that has a place', () => {
    show(<VenueMap destination={rome} venues={venues} chosen={hotel} />);

    expect(map().props.initialRegion.latitude).toBeCloseTo(hotel.place.lat, 4);
    expect(map().props.children[0].map(({ props }) => props.title)).toEqual([
      stadium.name,
      hotel.name,
    ]);
    expect(screen.queryByText('Pin the centre')).toBeNull();
  });

  it('picks a tapped spot, a named place or the centre, with no name', () => {
    show(picker);
    tapMap();
    fireEvent(map(), 'poiClick', { nativeEvent: { coordinate, name: 'Termini' } });
    moveMap(coordinate);
    tapOn('Pin the centre');

    expect(picked.mock.calls).toEqual([[spot], [spot], [spot]]);
  });

  it('picks a venue by its pin or its chip, and not the spot beneath', () => {
    show(picker);
    fireEvent.press(within(map()).getByLabelText(hotel.name));
    tapMap({ action: 'marker-press' });
    tapOn(stadium.name, 'radio');

    expect(picked.mock.calls).toEqual([[hotel], [stadium]]);
  });

  it('zooms by its buttons, also across the 180th meridian', () => {
    const moved = jest.spyOn(MapView.prototype, 'animateToRegion');
    show(picker);
    moveMap({ latitude: -17, longitude: 179, longitudeDelta: -356 });
    tapOn('Zoom in');

    expect(moved.mock.lastCall[0]).toMatchObject({ latitudeDelta: 1, longitudeDelta: 2 });
  });

  it('takes no gestures when small, and opens the full map', () => {
    show(<VenueMap form="small" destination={rome} venues={venues} chosen={hotel} />);
    expect(screen.queryByLabelText('Map')).toBeNull();

    tapOn('Open the map');
    expect(map()).toBeOnTheScreen();
  });

  it('pins a field once confirmed, and keeps the typed name', () => {
    show(field({ name: 'Pub', place: null }));
    tapOn('Add pin');
    tapOn('Use this pin');
    tapOn(hotel.name, 'radio');
    tapMap();
    expect(picked).not.toHaveBeenCalled();

    tapOn('Use this pin');
    expect(picked).toHaveBeenCalledWith({ ...spot, name: 'Pub' });
  });

  it('forgets a move that was not confirmed, and removes a pin', () => {
    show(field(hotel));
    tapOn('Edit pin');
    tapMap();
    ['Close', 'Edit pin', 'Use this pin', 'Edit pin', 'Remove pin'].forEach((name) => tapOn(name));

    expect(picked.mock.calls).toEqual([[hotel], [{ ...hotel, place: null }]]);
  });
});

describe('Android with no map key', () => {
  const show = (element: ReactElement) => showOn('android', false, element);

  it.each(['small', 'full'] as const)('lists the venues in place of a %s map', (form) => {
    show(<VenueMap form={form} destination={rome} venues={venues} />);

    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
    venues.forEach(({ name }) => expect(screen.getByText(name)).toBeOnTheScreen());
  });

  it('picks from the list', () => {
    show(picker);
    tapOn(hotel.name, 'radio');

    expect(picked).toHaveBeenCalledWith(hotel);
  });

  it('still offers used venues in a field, with their pins', () => {
    show(field({ name: 'stad', place: null }));
    tapOn(stadium.name);

    expect(picked).toHaveBeenCalledWith(stadium);
    expect(screen.queryByText(hotel.name)).toBeNull();
    expect(screen.queryByText('Add pin')).toBeNull();
  });

  it('still removes a pin', () => {
    show(field(hotel));
    tapOn('Remove pin');

    expect(picked).toHaveBeenCalledWith({ ...hotel, place: null });
  });
});
