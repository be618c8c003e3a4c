import { intersection } from 'es-toolkit';

import { isDiscreet } from '../clients/booking';
import { ADMINS, memberKey } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import { inList } from '../frame/mentions';
import { type Leg, type Met, type OwnWay, sides } from './records';

const leg: KindRules<Leg> = {
  readers: ({ travellerIds }) => [ADMINS, ...travellerIds.map(memberKey)],
  redaction: {
    isRequired: (_leg, records) => isDiscreet(records),
    redactFields: (record, visibleIds) => ({
      ...record,
      travellerIds: intersection(record.travellerIds, visibleIds),
    }),
  },
  mentions: [inList('travellerIds', 'booking')],
};

const met: KindRules<Met> = {
  readers: () => [ADMINS],
  mentions: sides.map((side) => inList<Met>(side, 'booking')),
};

const ownWay: KindRules<OwnWay> = {
  readers: ({ id }) => [ADMINS, memberKey(id)],
  own: { tie: 'booking' },
};

export const flightKinds = { leg, met, ownWay };
