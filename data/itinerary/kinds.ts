import { ADMINS } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import { inAudience } from '../frame/mentions';
import { audienceAndAdmins } from '../people/audience';
import type { Item, Supplier } from './records';

const item: KindRules<Item> = {
  readers: (record) => (record.state === 'draft' ? [ADMINS] : audienceAndAdmins(record)),
  mentions: [inAudience('audience', 'place')],
};

const supplier: KindRules<Supplier> = { readers: () => [ADMINS] };

export const itineraryKinds = { item, supplier };
