import { pick } from 'es-toolkit';

import { wholeExperience } from '@/data/experiences/schema';
import { joining, leaving } from '@/data/groups/placing';
import { toPackage } from '@/data/packages/giving';
import { seatsIn } from '@/data/passes/passes';
import { admissions } from '@/data/passes/records';
import { sleepersIn } from '@/data/rooms/beds';
import { movesInto, swapInto } from '@/data/rooms/moves';
import { needsOf } from '@/data/rooms/nights';
import { DAY } from '@/data/time/instant';

const newGroup = ({ of, int, people }) => ({
  name: `${of(['Coach', 'Table'])} ${of([...'ABC'])}`,
  capacity: of([null, int(2, 3)]),
  standsAlone: false,
  memberIds: people(),
});
const theId =
  (kind) =>
  ({ id }) => ({ id: id(kind) });
const experience = ({ id }) => ({ itemId: id('experience') });
const claim = ({ one }) => pick(one('claim'), ['itemId', 'memberId']);

/** Everything is small, so that it soon fills. */
export const placeGestures = {
  'group.add': newGroup,
  'group.split': (can) => ({ groups: can.few(() => newGroup(can)) }),
  'group.edit': (can) => can.edit(can.one('group'), pick(newGroup(can), ['name', 'capacity'])),
  'group.place': ({ of, id, people }) => ({
    moves: of([joining, joining, leaving])(id('group'), people()),
  }),
  'group.delete': theId('group'),

  'hotel.add': ({ of, day }) => ({
    name: of(['Rocher', 'Port', 'Palais']),
    checkIn: of([null, day()]),
    checkOut: null,
  }),
  'hotel.edit': ({ edit, one, day }) => edit(one('hotel'), { checkIn: day(), checkOut: day() }),
  'hotel.delete': theId('hotel'),
  'room.add': ({ id, int }) => ({
    hotelId: id('hotel'),
    rooms: [{ number: `10${int(1, 9)}`, type: 'twin', capacity: 2 }],
  }),
  'room.edit': ({ few, edit, one, int }) => ({
    edits: few(() => edit(one('room'), { number: `10${int(1, 9)}`, capacity: int(1, 3) })),
  }),
  'room.delete'({ records, id }) {
    const roomId = id('room');
    return { ids: [roomId], sleeperIds: sleepersIn(records, roomId).map((member) => member.id) };
  },
  'room.assign': ({ records, flip, one, id, people }) => {
    if (flip()) return { moves: movesInto(records, one('room'), people()) };
    const bed = one('bed');
    return { moves: swapInto(records, records.room[bed.roomId], id('member'), bed.memberId) };
  },
  'room.setNeeds': ({ records, edit, of, id, me, day, flip }) =>
    edit(needsOf(records, of([me, id('member')])), {
      shareWith: [id('member')],
      arrival: day(),
      staysElsewhere: flip(),
    }),

  'package.add': ({ of, int }) => ({
    name: of(['Gold', 'Silver', 'Bronze']),
    includes: '',
    bought: int(1, 3),
  }),
  'package.edit': ({ edit, one, int }) => edit(one('package'), { bought: int(1, 4) }),
  'package.give': ({ of, id, people }) => ({
    moves: toPackage(of([id('package'), id('package'), null]), people()),
  }),
  'package.delete': theId('package'),

  'allotment.add': ({ id, of, int }) => ({
    itemId: id('item'),
    admission: of(admissions),
    allotments: [
      {
        area: '',
        gate: '',
        block: '7',
        row: of([...'AB']),
        first: 1,
        last: int(1, 3),
        packageId: of([null, id('package')]),
      },
    ],
  }),
  'allotment.edit': ({ edit, one, id, int, of }) =>
    edit(one('allotment'), { last: int(1, 4), row: of([...'AB']), packageId: id('package') }),
  'allotment.delete': theId('allotment'),
  'pass.assign'({ one, of, people }) {
    const held = one('allotment');
    return {
      itemId: held.itemId,
      moves: people().map((memberId) => ({ memberId, seat: of([null, ...seatsIn(held)]) })),
    };
  },
  'pass.handOver'({ one, flip }) {
    const { id, memberId } = one('pass');
    return { passId: id, memberId, isHandedOver: flip() };
  },
  'pass.setReferences': ({ id, few, text }) => ({
    allotmentId: id('allotment'),
    number: 1,
    references: few(text),
  }),

  'experience.edit': ({ records, edit, one, int, of, flip, audience }) =>
    edit(
      wholeExperience(
        records,
        one('item', ({ type }) => type === 'experience'),
      ),
      {
        places: int(1, 3),
        isDraft: flip(),
        revealsBefore: of([null, DAY]),
        audience: audience(),
      },
    ),
  'experience.lift': theId('experience'),
  'place.claim': experience,
  'place.giveUp': experience,
  'place.give': (can) => ({ ...experience(can), memberIds: can.people(), mayWait: can.flip() }),
  'place.promote': claim,
  'place.takeBack': claim,
};
