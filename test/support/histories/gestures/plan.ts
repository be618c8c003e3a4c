import { legFieldsOf } from '@/data/flights/legs';
import { flightStatuses, ways } from '@/data/flights/records';
import { acceptedRun, planTransfers } from '@/data/flights/transferPlan';
import { usualRules } from '@/data/flights/transfers';
import { itemStates } from '@/data/itinerary/records';
import { dayAt } from '@/data/time/zoned';
import { tripOf } from '@/data/trips/trip';

import { flown } from '../../flights';
import { newId, RACE } from '../../samples';

const itemFields = ({ records, of, id, time, text, audience }) => ({
  startAt: time(),
  notes: text(),
  state: of(['published', ...itemStates]),
  audience: audience(),
  organiserIds: [id('member')],
  fixtureId: of([
    null,
    ...Object.values(records.item)
      .filter(({ type }) => type === 'event')
      .map((item) => item.id),
  ]),
});
const item = ({ id }) => ({ itemId: id('item') });

function party({ one, few, of }) {
  const { id, travellerIds } = one('leg');
  return { legId: id, memberIds: few(() => of(travellerIds)) };
}

const arrival = { side: 'arrival', rules: usualRules.arrival };
function offer({ of, id, time }) {
  const how = of(['add', 'join', 'retime']);
  return {
    ...arrival,
    how,
    itemId: how === 'add' ? null : id('item', ({ type }) => type === 'transfer'),
    startAt: time(),
  };
}

export const planGestures = {
  'trip.edit': ({ records, changing, of, int, text }) => ({
    ...changing(tripOf(records), {
      name: text(),
      startDate: `2027-06-0${int(2, 4)}`,
      endDate: `2027-06-0${int(6, 8)}`,
      timeZone: of(['Europe/Monaco', 'Asia/Tokyo']),
    }),
    items: of(['move', 'keep']),
  }),
  'trip.archive': () => ({}),
  'trip.restore': () => ({}),
  'trip.handOver': ({ id }) => ({ memberId: id('member') }),

  'item.add': (can) => ({
    ...RACE,
    type: can.of(['event', 'transfer', 'experience']),
    ...itemFields(can),
  }),
  'item.edit'(can) {
    const { id, ...edit } = can.edit(can.one('item'), itemFields(can));
    return { itemId: id, ...edit, tell: can.flip() };
  },
  'item.repeat': (can) => ({ ...item(can), days: can.few(can.day), pass: null }),
  'item.delete': item,
  'item.restore'(can) {
    const { allotment, experience, item: items } = can.records;
    const hungOn = [
      ...Object.values(allotment).map(({ itemId }) => itemId),
      ...Object.keys(experience),
    ];
    const itemId = can.of([newId(), ...hungOn.filter((id) => !items[id])]);
    return {
      itemId,
      fields: { ...RACE, type: can.of(['event', 'experience']), ...itemFields(can) },
      sortIndex: 0,
    };
  },
  'item.place'({ records, one, few, id }) {
    const moved = one('item');
    return {
      itemId: moved.id,
      afterIds: few(() => id('item')),
      day: dayAt(moved.startAt, tripOf(records).timeZone),
    };
  },
  'item.sortDay': ({ day }) => ({ day: day() }),
  'item.tell': ({ id }) => ({ itemId: id('item', ({ change }) => change) }),

  'leg.add': ({ int, people }) => ({
    number: `BA${int(1, 3)}`,
    date: '2027-06-03',
    direction: 'in',
    memberIds: people(),
    typed: flown('LHR NCE', '3 08:00', `3 ${int(10, 15)}:05`),
  }),
  'leg.edit'({ one, changing, of, int }) {
    const leg = one('leg');
    return {
      legId: leg.id,
      ...changing(legFieldsOf(leg), { status: of(flightStatuses), number: `BA${int(1, 4)}` }),
    };
  },
  'leg.setPeople': ({ id, people }) => ({ legId: id('leg'), add: people(), remove: people() }),
  'leg.delete': ({ id }) => ({ legId: id('leg') }),
  'leg.markMet': (can) => ({ ...party(can), side: 'arrival', isMet: can.of([true, true, false]) }),
  'leg.rebook'(can) {
    const { legId, memberIds } = party(can);
    return {
      fromLegId: legId,
      toLegId: can.id('leg'),
      alsoLegIds: [],
      memberIds,
      offers: can.flip() ? [] : [offer(can)],
      tell: true,
    };
  },
  'ownWay.set': ({ people, of, flip }) => ({
    memberIds: people(),
    way: of(ways),
    isOwnWay: flip(),
  }),
  'transfer.plan': ({ records }) => ({
    ...arrival,
    runs: planTransfers(records, arrival.side, arrival.rules).runs.map(acceptedRun),
  }),
  'transfer.change': (can) => ({ ...party(can), offer: offer(can) }),
};
