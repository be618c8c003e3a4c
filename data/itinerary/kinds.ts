import { ADMINS } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import { audienceRules } from '../people/audience';
import type { Item, Supplier } from './records';

const forItsAudience = audienceRules<Item>();

const item: KindRules<Item> = {
  ...forItsAudience,
  readers: (record, records) =>
    record.state === 'draft' ? [ADMINS] : forItsAudience.readers(record, records),
};

const supplier: KindRules<Supplier> = { readers: () => [ADMINS] };

export const itineraryKinds = { item, supplier };
