import { compact, isEqual, omit, pick } from 'es-toolkit';

import { EVERYONE } from '../frame/keys';
import type { Changes } from '../frame/records';
import { noFixtureDetails } from '../sport/fixtures/details';
import type { Arrangement, Item, ItemFields, Supplier, SupplierFields } from './records';
import { arrangementSchema, itemFieldsSchema, supplierSchema } from './schema';

const noSupplier: SupplierFields = { supplierName: '', bookingReference: '', supplierPhone: '' };

/** What an item has until someone says otherwise. */
export const usualFields: Omit<ItemFields, 'startAt'> = {
  title: '',
  type: 'experience',
  endAt: null,
  meetAt: null,
  timing: 'confirmed',
  state: 'published',
  isPostponed: false,
  venueName: '',
  place: null,
  meetPoint: '',
  dressCode: '',
  notes: '',
  audience: [EVERYONE],
  fixtureId: null,
  ...noFixtureDetails,
  ...noSupplier,
};

const fieldNames = itemFieldsSchema.keyof().options;
const arrangementNames = arrangementSchema.keyof().options;
const supplierNames = supplierSchema.keyof().options;

export const fieldsOf = (item: Item, supplier: Supplier | undefined): ItemFields =>
  pick({ ...noSupplier, ...supplier, ...item }, fieldNames);

/** Returns the fields for a duplicate or a repeat, which goes ahead even if `fields` are cancelled. */
export const getDuplicateFields = (fields: ItemFields): ItemFields =>
  fields.state === 'cancelled' ? { ...fields, state: 'published', isPostponed: false } : fields;

export const arrangementOf = (item: Arrangement): Arrangement => pick(item, arrangementNames);

/** Parts a whole item into the record that its people get and the one that stays with admins. */
export function storing(
  whole: Item & SupplierFields,
  stored: Supplier | undefined,
): Required<Changes> {
  const item: Item = omit(whole, supplierNames);
  const details = pick(whole, supplierNames);
  const supplier: Supplier = { kind: 'supplier', id: item.id, ...details };
  return isEqual(details, noSupplier)
    ? { put: [item], remove: compact([stored]) }
    : { put: [item, supplier], remove: [] };
}
