import { ADMINS } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import { inAudience, inList } from '../frame/mentions';
import { audienceAndAdmins } from '../people/audience';
import { itemCopied, supplierCopied } from '../sport/copying/itemCopied';
import type { Item, Supplier } from './records';

const item: KindRules<Item> = {
  readers: (record) => (record.state === 'draft' ? [ADMINS] : audienceAndAdmins(record)),
  mentions: [inAudience('audience', 'place'), inList('organiserIds', 'booking')],
  copy: itemCopied,
};

const supplier: KindRules<Supplier> = {
  readers: () => [ADMINS],
  copy: supplierCopied,
};

export const itineraryKinds = { item, supplier };
