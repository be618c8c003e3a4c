import { chunk } from 'es-toolkit';

import type { Order } from '@/data/frame/commands';
import { idsFrom } from '@/data/frame/ids';
import type { RoomNeedsFields, RoomType } from '@/data/rooms/records';
import { usualCapacity } from '@/data/rooms/schema';
import { addDays, type Day } from '@/data/time/day';
import type { Services } from '@/functions/src/services';

import { runAs, type StagedTrip } from './stage';

type StagedRoom = [number: string, type: RoomType, ...memberIds: string[]];

export async function stageHotel(
  services: Services,
  { tripId, owner }: StagedTrip,
  name: string,
  rooms: StagedRoom[],
): Promise<void> {
  const run = (order: Order): Promise<string[]> => runAs(services, tripId, owner, [order]);
  const [hotelId = ''] = await run({
    name: 'hotel.add',
    input: { name, checkIn: null, checkOut: null },
  });
  const [firstId = ''] = await run({
    name: 'room.add',
    input: {
      hotelId,
      rooms: rooms.map(([number, type]) => ({ number, type, capacity: usualCapacity[type] })),
    },
  });
  const nextId = idsFrom(firstId);
  const moves = rooms.flatMap(([, , ...memberIds]) => {
    const to = nextId();
    return memberIds.map((memberId) => ({ memberId, from: null, to }));
  });
  await run({ name: 'room.assign', input: { moves } });
}

export const grouping = (name: string, capacity: number | null, memberIds: string[]): Order => ({
  name: 'group.add',
  input: { name, capacity, standsAlone: false, memberIds },
});

export const needing = (id: string | undefined, to: Partial<RoomNeedsFields>): Order => ({
  name: 'room.setNeeds',
  input: { id: id ?? '', from: {}, to },
});

/** Coaches, tables and a hotel for a large group, whose last few are still to be given rooms. */
export async function lodgeGroup(
  services: Services,
  staged: StagedTrip,
  { name, startDate }: { name: string; startDate: Day },
  memberIds: string[],
): Promise<void> {
  const [organisers, sharers, latecomers] = [
    memberIds.slice(0, 2),
    memberIds.slice(2, -4),
    memberIds.slice(-4),
  ];
  const door = (index: number): string => String(201 + 100 * Math.floor(index / 20) + (index % 20));
  await stageHotel(services, staged, name, [
    ...organisers.map((id, index): StagedRoom => [String(101 + index), 'single', id]),
    ...chunk(sharers, 2).map((ids, index): StagedRoom => [
      door(index),
      index % 6 === 2 ? 'double' : 'twin',
      ...ids,
    ]),
    ['', 'twin'],
    ['', 'double'],
  ]);
  await runAs(services, staged.tripId, staged.owner, [
    ...chunk(memberIds, 44).map((ids, index) => grouping(`Coach ${'ABCD'.charAt(index)}`, 49, ids)),
    ...chunk(memberIds, 10).map((ids, index) => grouping(`Table ${index + 1}`, 10, ids)),
    needing(sharers[0], { shareWith: sharers.slice(1, 2), wishedType: 'twin' }),
    needing(organisers[0], { arrival: addDays(startDate, -1) }),
    needing(latecomers[0], { shareWith: latecomers.slice(1, 2), wishedType: 'double' }),
    needing(latecomers[1], { shareWith: latecomers.slice(0, 1) }),
  ]);
}
