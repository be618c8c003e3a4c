import { isDiscreet } from '../clients/booking';
import { ADMINS, isMemberKey } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import { inAudience, inList } from '../frame/mentions';
import type { TripRecords } from '../frame/records';
import { audienceAndAdmins, redactAudience } from '../people/audience';
import { itemCopied, supplierCopied } from '../sport/copying/itemCopied';
import type { Item, ItemTombstone, Supplier } from './records';

/** On an open trip, the members listed in `audience` see each other as the item's attendees. */
export const requiresRedaction = ({ audience }: Item, records: TripRecords): boolean =>
  isDiscreet(records) || !audience.some(isMemberKey);

function redactItem(record: Item, visibleIds: string[]): Item {
  const redacted = redactAudience(record, visibleIds);
  return redacted.audience.length < record.audience.length
    ? { ...redacted, isAudienceRedacted: true }
    : record;
}

const item: KindRules<Item> = {
  readers: (record) => (record.state === 'draft' ? [ADMINS] : audienceAndAdmins(record)),
  redaction: { isRequired: requiresRedaction, redactFields: redactItem },
  mentions: [inAudience('audience', 'place'), inList('organiserIds', 'booking')],
  copy: itemCopied,
};

const supplier: KindRules<Supplier> = {
  readers: () => [ADMINS],
  copy: supplierCopied,
};

const itemTombstone: KindRules<ItemTombstone> = { readers: () => [ADMINS] };

export const itineraryKinds = { item, supplier, itemTombstone };
