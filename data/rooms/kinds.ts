import { without } from 'es-toolkit';

import { hostOf } from '../clients/hosts';
import { bedReaders } from '../clients/privacy';
import { ADMINS, EVERYONE, memberKey } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import { belongsTo, type Heirs, inList, type Mention } from '../frame/mentions';
import { carerIdOf } from '../parties/parties';
import { sleepersIn } from './beds';
import { bedsOnNightsOf } from './nights';
import type { Bed, Hotel, Room, RoomNeeds } from './records';
import { shiftDateFields } from './shiftDates';

const hotel: KindRules<Hotel> = {
  readers: () => [EVERYONE],
  copy: (record, { move }) => ({ ...shiftDateFields(record, move.days), edits: {} }),
};

const room: KindRules<Room> = {
  readers: () => [EVERYONE],
  copy: (record) => ({ ...record, number: '', edits: {} }),
};

/** An heir gives up a bed of their own for one that they take over on the same nights. */
const makingWay: Mention<Bed> = {
  tie: 'place',
  pass(bed, heirs, records) {
    const isOusted = [...heirs].some(
      ([leaverId, heirId]) =>
        heirId === bed.memberId && bedsOnNightsOf(records, leaverId, bed.hotelId).length > 0,
    );
    return isOusted ? null : bed;
  },
};

const bed: KindRules<Bed> = {
  readers: bedReaders,
  // In a shared room, `readers` would expose one occupant's host or party lead to the others.
  redaction: {
    isRequired({ memberId, roomId }, records) {
      const occupants = sleepersIn(records, roomId);
      const isReadByHost = hostOf(records, memberId) !== undefined;
      const isReadByLead = occupants.some(({ id }) => carerIdOf(records, id) !== undefined);
      return occupants.length > 1 && (isReadByHost || isReadByLead);
    },
  },
  mentions: [makingWay, belongsTo('memberId', 'place')],
  copy: (record) => record,
};

const withoutSelf = (needs: RoomNeeds, heirs: Heirs): RoomNeeds => {
  const heirId = heirs.get(needs.id) ?? needs.id;
  return needs.shareWith.includes(heirId)
    ? { ...needs, shareWith: without(needs.shareWith, heirId) }
    : needs;
};

const roomNeeds: KindRules<RoomNeeds> = {
  readers: ({ id }) => [ADMINS, memberKey(id)],
  own: { tie: 'detail' },
  mentions: [inList('shareWith', 'booking'), { tie: 'booking', pass: withoutSelf }],
  copy: (record) => ({ ...record, arrival: null, departure: null, edits: {} }),
};

export const roomKinds = { hotel, room, bed, roomNeeds };
