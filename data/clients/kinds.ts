import { pickBy } from 'es-toolkit';

import { ADMINS, EVERYONE, memberKey } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import { belongsTo, type Mention } from '../frame/mentions';
import { isCorporate } from './booking';
import { getHostReaders } from './privacy';
import type { Affiliation, Approval, Booking, Briefing, Hosting, RegisterTerms } from './records';

const booking: KindRules<Booking> = {
  readers: () => [EVERYONE],
  copy: (record) => ({ ...record, reference: '', edits: {} }),
};

const affiliation: KindRules<Affiliation> = {
  readers: () => [ADMINS],
  own: {
    tie: 'detail',
    join: (heirs, leavers) => ({
      ...leavers,
      ...pickBy(heirs, (value) => Boolean(value) || value === 0),
    }),
  },
  copy: (record) => ({ ...record, ownValue: null, edits: {} }),
};

const hosting: KindRules<Hosting> = {
  readers: ({ id, hostId }, records) =>
    isCorporate(records) ? [ADMINS, memberKey(id), ...getHostReaders(records, hostId)] : [ADMINS],
  // A guest who declines stays their host's, for the report. The role never passes to a substitute.
  own: { tie: 'detail' },
  mentions: [belongsTo('hostId', 'booking')],
  copy: (record) => record,
};

const briefing: KindRules<Briefing> = {
  readers: ({ id }, records) => [ADMINS, ...getHostReaders(records, id)],
};

const registerTerms: KindRules<RegisterTerms> = {
  readers: () => [ADMINS],
  copy: (record) => record,
};

const inTheirName: Mention<Approval> = {
  tie: 'detail',
  pass: (record, heirs) => (heirs.get(record.id) === null ? { ...record, grants: [] } : record),
};

const approval: KindRules<Approval> = {
  readers: () => [ADMINS],
  own: { tie: 'place', join: (heirs, leavers) => (leavers.grants.length === 0 ? leavers : heirs) },
  mentions: [inTheirName],
};

export const clientKinds = { booking, affiliation, hosting, briefing, registerTerms, approval };
