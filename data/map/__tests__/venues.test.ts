import { spotAt, venuesToOffer } from '../venues';

const hotel = { name: 'Hôtel de Paris', place: { lat: 43.7391, lng: 7.4274 } };
const lobby = { name: 'Lobby', place: null };
const empty = { name: '', place: null };
const used = [{ ...hotel, place: null }, hotel, { ...hotel }, lobby, empty, { ...hotel, name: '' }];

test('offers each named venue once, with its pin if it ever had one', () => {
  expect(venuesToOffer(used, empty)).toEqual([hotel, lobby]);
});

test('narrows by what is typed, blind to accents', () => {
  expect(venuesToOffer(used, { name: 'hotel de paris', place: null })).toEqual([hotel]);
});

test('offers nothing that the field already has', () => {
  expect(venuesToOffer(used, hotel)).toEqual([]);
  expect(venuesToOffer(used, { ...lobby, place: hotel.place })).toEqual([]);
});

test('a spot in the next copy of the world gets its true longitude', () => {
  expect(spotAt({ lat: -16.8000004, lng: 180.1 }).place).toEqual({ lat: -16.8, lng: -179.9 });
});
