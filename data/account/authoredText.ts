import { cloneDeepWith, isEqual } from 'es-toolkit';

import {
  type Changes,
  type Kind,
  recordAt,
  type Table,
  type TripRecord,
  type TripRecords,
} from '../frame/records';
import { normalizeText } from '../text/search';
import type { Posted } from '../updates/records';
import type { Identity } from './commands';
import { redactIdentity, REMOVED } from './mentions';

/** The free-text fields, at any depth, that any admin can write or that are copied from such a field. */
const ADMIN_TEXT_FIELDS: { kind: Kind; fields: string[] }[] = [
  { kind: 'trip', fields: ['name', 'eventName'] },
  {
    kind: 'item',
    fields: [
      'title',
      'notes',
      'venueName',
      'meetPoint',
      'dressCode',
      'competition',
      'lineUp',
      'bagRule',
      'bring',
      'afterPoint',
    ],
  },
  { kind: 'group', fields: ['name'] },
  { kind: 'hotel', fields: ['name'] },
  { kind: 'package', fields: ['name', 'includes'] },
  { kind: 'allotment', fields: ['area'] },
  { kind: 'pass', fields: ['area'] },
  { kind: 'question', fields: ['text', 'choices'] },
  { kind: 'memo', fields: ['notes'] },
  { kind: 'marks', fields: ['reason'] },
  { kind: 'closedRoll', fields: ['reason'] },
  { kind: 'notice', fields: ['label', 'title'] },
  { kind: 'sentList', fields: ['headings', 'words'] },
];

/** Returns a copy of `record` with `redact` applied to each string, or list of strings, in `fields`. */
function redactFields<R>(record: R, fields: string[], redact: (text: string) => string): R {
  return cloneDeepWith(record, (value: unknown, key) => {
    if (!fields.includes(String(key))) return undefined;
    if (Array.isArray(value)) return value.map(redact);
    return typeof value === 'string' ? redact(value) : undefined;
  });
}

/**
 * Redacts `identity` from the text that its user could have written. `records` no longer contain
 * their member. A profile can hold anyone's name and number, so unless `wasAdmin` is true this
 * redacts only the records of `companionIds`.
 */
export function redactAuthoredText(
  records: TripRecords,
  identity: Identity,
  { wasAdmin, companionIds }: { wasAdmin: boolean; companionIds: string[] },
): Changes {
  // A one-word name is not searched for, since it could equally be a place or another person.
  const searchTerms = { ...identity, name: identity.name.includes(' ') ? identity.name : '' };
  const redactText = (text: string): string => redactIdentity(text, searchTerms);
  const redactPhone = (phone: string): string => (phone === identity.phoneE164 ? '' : phone);
  const redactName = (name: string): string =>
    normalizeText(name) === normalizeText(identity.name) ? '' : redactText(name);

  const couldEdit = (id: string): boolean => wasAdmin || companionIds.includes(id);
  const listEditable = <R extends { id: string }>(table: Table<R>): R[] =>
    Object.values(table).filter(({ id }) => couldEdit(id));
  const listOrphaned = <R extends Posted>(table: Table<R>): R[] =>
    Object.values(table).filter(({ createdBy }) => !records.member[createdBy]);

  const redacted: TripRecord[] = [
    ...ADMIN_TEXT_FIELDS.flatMap(({ kind, fields }) =>
      listEditable<TripRecord>(records[kind]).map((record) =>
        redactFields(record, fields, redactText),
      ),
    ),
    ...[
      ...listOrphaned(records.announcement),
      ...listOrphaned(records.scheduled),
      ...listOrphaned(records.headcount),
    ].map((update) => redactFields(update, ['body', 'label'], redactText)),
    ...Object.values(records.questionAnswer)
      .filter(({ memberId }) => couldEdit(memberId))
      .map((answer) => ({ ...answer, value: redactText(answer.value) })),
    ...Object.values(records.approval).map((approval) => ({
      ...approval,
      grants: approval.grants.map((grant) =>
        records.member[grant.recordedBy]
          ? grant
          : {
              ...grant,
              approver: redactName(grant.approver) || REMOVED,
              reason: redactText(grant.reason),
            },
      ),
    })),
    ...listEditable(records.supplier).map((supplier) => ({
      ...supplier,
      supplierName: redactName(supplier.supplierName),
      supplierPhone: redactPhone(supplier.supplierPhone),
      bookingReference: redactText(supplier.bookingReference),
    })),
    ...listEditable(records.booking).map((booking) => ({
      ...redactFields(booking, ['organisation', 'travelCompany', 'reference'], redactText),
      helpline: redactPhone(booking.helpline),
    })),
    ...listEditable(records.contact).map((contact) =>
      contact.isOwn ? contact : { ...contact, phoneE164: redactPhone(contact.phoneE164) },
    ),
    ...listEditable(records.emergency).map((contact) =>
      contact.isOwn
        ? contact
        : { ...contact, name: redactName(contact.name), phoneE164: redactPhone(contact.phoneE164) },
    ),
  ];
  return { put: redacted.filter((record) => !isEqual(record, recordAt(records, record))) };
}
