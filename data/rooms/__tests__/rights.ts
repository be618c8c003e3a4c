import { MEMBERS, ORGANISERS, someId } from '@/test/support/rights';

const edit = { id: someId, from: {}, to: {} };
const rooms = [{ number: '', type: 'twin', capacity: 2 }];

export default [
  ['hotel.add', ORGANISERS, { name: 'Rocher', checkIn: null, checkOut: null }, 'offline'],
  ['hotel.edit', ORGANISERS, edit, 'offline'],
  ['hotel.delete', ORGANISERS, { id: someId }, 'offline'],
  ['room.add', ORGANISERS, { hotelId: someId, rooms }, 'offline'],
  ['room.edit', ORGANISERS, { edits: [edit] }, 'offline'],
  ['room.delete', ORGANISERS, { ids: [someId], sleeperIds: [] }, 'offline'],
  ['room.assign', ORGANISERS, { moves: [] }, 'offline'],
  ['room.setNeeds', MEMBERS, edit, 'offline'],
];
