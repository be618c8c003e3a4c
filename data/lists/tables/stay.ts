import { compact, orderBy, partition, sumBy, upperFirst } from 'es-toolkit';

import { checkIsCleared } from '../../clients/register';
import type { TripRecords } from '../../frame/records';
import { groupsOf } from '../../groups/groups';
import { seriesOf } from '../../groups/series';
import { packageOf } from '../../packages/packages';
import { passesTo, withoutPass } from '../../passes/passes';
import { areaName, describeSeat } from '../../passes/words';
import { nameOf } from '../../people/members';
import { getParticipants } from '../../people/participants';
import { nightsNeeded, roomLists } from '../../rooms/beds';
import { countNights, hotelsOf, nightsOf } from '../../rooms/nights';
import { waitingFor } from '../../rooms/unhoused';
import { roomNoun, roomTypeName } from '../../rooms/words';
import { fixturesOf } from '../../sport/fixtures/fixtures';
import { dotted } from '../../text/join';
import { countOfPeople } from '../../text/plural';
import { dayCell, defineList, tallied, type TripList } from './table';

export const roomingLists = (records: TripRecords): TripList[] =>
  hotelsOf(records).map((hotel) => {
    const rooms = roomLists(records, hotel.id).filter(({ people }) => people.length > 0);
    const { length: waiting } = waitingFor(records, hotel.id);
    const entries = rooms.flatMap(({ room, people }) =>
      people.map(({ id, name }) => ({ id, name, room, nights: nightsOf(records, id, hotel.id) })),
    );

    return defineList({
      type: 'rooming',
      subject: hotel,
      title: 'Rooming list',
      reader: 'the hotel',
      gap: waiting > 0 && `${countOfPeople(waiting)} with no room yet`,
      entries,
      columns: [
        ['Room', ({ room }) => room.number || `TBC ${room.serial}`, 'plain'],
        ['Room type', ({ room }) => roomTypeName(room.type), 'plain'],
        ['Check-in', ({ nights }) => dayCell(nights.from), 'plain'],
        ['Check-out', ({ nights }) => dayCell(nights.to), 'plain'],
        ['Nights', ({ nights }) => countNights(nights), 'plain'],
      ],
      totals: () => [
        { label: 'Guests', value: entries.length },
        ...tallied(rooms.map(({ room }) => `${upperFirst(roomNoun(room.type))}s`)),
        {
          label: 'Room nights',
          value: sumBy(compact(rooms.map((list) => nightsNeeded(records, list))), countNights),
        },
      ],
    });
  });

const NO_DIET = /^(none|no|nil|n\/?a|-|)\.?$/i;

export function dietaryList(records: TripRecords): TripList {
  const everyone = getParticipants(records).map(({ id, name }) => ({
    id,
    name,
    diet: records.stay[id]?.dietary ?? '',
    table: groupsOf(records, id).find((group) => seriesOf(group) === 'table')?.name,
  }));
  const entries = everyone.filter(({ diet }) => !NO_DIET.test(diet));

  return defineList({
    type: 'dietary',
    title: 'Dietary list',
    reader: 'the caterer',
    entries,
    columns: [
      ['Diet', ({ diet }) => diet],
      everyone.some(({ table }) => table) && ['Table', ({ table }) => table, 'plain'],
    ],
    totals: () => [
      { label: 'Covers', value: everyone.length },
      { label: 'No diet given', value: everyone.length - entries.length },
      ...orderBy(tallied(entries.map(({ diet }) => diet)), ['value'], ['desc']),
    ],
  });
}

export const passLists = (records: TripRecords): TripList[] =>
  fixturesOf(records).map((fixture) => {
    const [withheldPasses, issuedPasses] = partition(
      passesTo(records, fixture.id),
      ({ memberId }) => checkIsCleared(records, memberId) !== undefined,
    );
    const entries = issuedPasses.map((pass) => ({
      ...pass,
      id: pass.memberId,
      name: nameOf(records, pass.memberId),
    }));
    const unseatedCount = withoutPass(records, fixture).length;

    return defineList({
      type: 'passes',
      subject: { id: fixture.id, name: fixture.title },
      title: 'Pass allocation',
      reader: 'the venue',
      gap: dotted(
        unseatedCount > 0 && `${countOfPeople(unseatedCount)} with no pass yet`,
        withheldPasses.length > 0 &&
          `${countOfPeople(withheldPasses.length)} left off until approved`,
      ),
      entries,
      columns: [
        ['Seat', describeSeat, 'plain'],
        ['Area', areaName, 'plain'],
        ['Gate', ({ gate }) => gate, 'plain'],
        ['Package', ({ id }) => packageOf(records, id)?.name, 'plain'],
        ['Ticket', ({ reference }) => reference],
      ],
      totals: () => [
        { label: 'Passes', value: entries.length },
        ...tallied(compact(entries.map(areaName))),
      ],
    });
  });
