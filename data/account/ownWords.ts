import { isEqual } from 'es-toolkit';

import {
  type Changes,
  recordAt,
  type Table,
  type TripRecord,
  type TripRecords,
} from '../frame/records';
import { isAdmin } from '../people/members';
import type { Member } from '../people/records';
import { fold } from '../text/search';
import type { Posted } from '../updates/records';
import type { Identity } from './commands';
import { REMOVED, withoutMentions } from './mentions';

/**
 * Takes someone's details out of what they wrote about other things, given the trip once they are
 * off it. A profile can hold anyone's name and number, so it reaches only where they could write.
 */
export function erasingOwnWords(
  records: TripRecords,
  leaver: Member | undefined,
  wardIds: string[],
  identity: Identity,
): Changes {
  // A name of one word could as well be a place, or someone else.
  const sought = { ...identity, name: identity.name.includes(' ') ? identity.name : '' };
  const cleaned = (text: string): string => withoutMentions(text, sought);
  const number = (held: string): string => (held === identity.phoneE164 ? '' : held);
  const name = (held: string): string => (fold(held) === fold(identity.name) ? '' : cleaned(held));

  const wasAdmin = leaver !== undefined && isAdmin(leaver.role);
  const editable = <R extends { id: string }>(table: Table<R>): R[] =>
    Object.values(table).filter(({ id }) => wasAdmin || wardIds.includes(id));
  const orphaned = <R extends Posted>(table: Table<R>): R[] =>
    Object.values(table).filter(({ createdBy }) => !records.member[createdBy]);

  const rewritten: TripRecord[] = [
    ...[...orphaned(records.announcement), ...orphaned(records.scheduled)].map((news) => ({
      ...news,
      body: cleaned(news.body),
    })),
    ...orphaned(records.headcount).map((count) => ({ ...count, label: cleaned(count.label) })),
    ...Object.values(records.approval).map((approval) => ({
      ...approval,
      grants: approval.grants.map((grant) =>
        records.member[grant.recordedBy]
          ? grant
          : { ...grant, approver: name(grant.approver) || REMOVED, reason: cleaned(grant.reason) },
      ),
    })),
    ...editable(records.item).map((item) => ({
      ...item,
      title: cleaned(item.title),
      notes: cleaned(item.notes),
    })),
    ...editable(records.supplier).map((supplier) => ({
      ...supplier,
      supplierName: name(supplier.supplierName),
      supplierPhone: number(supplier.supplierPhone),
    })),
    ...editable(records.booking).map((booking) => ({
      ...booking,
      helpline: number(booking.helpline),
    })),
    ...editable(records.memo).map((memo) => ({ ...memo, notes: cleaned(memo.notes) })),
    ...editable(records.contact).map((contact) =>
      contact.isOwn ? contact : { ...contact, phoneE164: number(contact.phoneE164) },
    ),
    ...editable(records.emergency).map((kin) =>
      kin.isOwn ? kin : { ...kin, name: name(kin.name), phoneE164: number(kin.phoneE164) },
    ),
  ];
  return { put: rewritten.filter((record) => !isEqual(record, recordAt(records, record))) };
}
