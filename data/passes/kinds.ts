import { getHostKeys } from '../clients/privacy';
import { checkIsCleared } from '../clients/register';
import { ADMINS, type Key, memberKey } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import { belongsTo, type Mention } from '../frame/mentions';
import type { TripRecords } from '../frame/records';
import { passOf } from './passes';
import type { Allotment, Pass } from './records';

/** What hangs on a draft or a deleted item waits with the admins, for publishing or for Undo. */
export const holderAndAdmins = (
  { itemId, memberId }: { itemId: string; memberId: string },
  { item }: TripRecords,
): Key[] =>
  (item[itemId]?.state ?? 'draft') === 'draft' ? [ADMINS] : [ADMINS, memberKey(memberId)];

const allotment: KindRules<Allotment> = { readers: () => [ADMINS] };

/** A substitute has yet to be given the paper. */
const paperTicket: Mention<Pass> = {
  tie: 'booking',
  pass: (held, heirs) =>
    heirs.get(held.memberId) === null ? { ...held, isHandedOver: false } : held,
};

/** An heir's own pass gives way to the one that they inherit. */
const onePassEach: Mention<Pass> = {
  tie: 'place',
  pass(held, heirs, records) {
    for (const [leaverId, heirId] of heirs) {
      if (heirId === held.memberId && passOf(records, held.itemId, leaverId)) return null;
    }
    return held;
  },
};

const pass: KindRules<Pass> = {
  readers(held, records) {
    // Their seat is kept while an approval is owed, but the pass comes off their phone.
    if (checkIsCleared(records, held.memberId)) return [ADMINS];
    const readers = holderAndAdmins(held, records);
    return readers.length > 1 ? [...readers, ...getHostKeys(records, held.memberId)] : readers;
  },
  mentions: [paperTicket, onePassEach, belongsTo('memberId', 'place')],
};

export const passKinds = { allotment, pass };
