import { ADMINS } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import { belongsTo, type Mention } from '../frame/mentions';
import { itineraryKinds, requiresRedaction } from '../itinerary/kinds';
import { holderAndAdmins } from '../passes/kinds';
import type { Claim, Experience } from './records';

const experience: KindRules<Experience> = {
  readers({ id }, records) {
    const item = records.item[id];
    return item ? itineraryKinds.item.readers(item, records) : [ADMINS];
  },
  redaction: {
    isRequired({ id }, records) {
      const item = records.item[id];
      return item !== undefined && requiresRedaction(item, records);
    },
  },
  copy: (terms, { source }) => (source.item[terms.id] ? { ...terms, taken: 0, edits: {} } : null),
};

/** A substitute has yet to hear of the place. */
const toldOfIt: Mention<Claim> = {
  tie: 'booking',
  pass: (held, heirs) => (heirs.get(held.memberId) === null ? { ...held, isTold: false } : held),
};

const claim: KindRules<Claim> = {
  readers: holderAndAdmins,
  mentions: [toldOfIt, belongsTo('memberId', 'place')],
};

export const experienceKinds = { experience, claim };
