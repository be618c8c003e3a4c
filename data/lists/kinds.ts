import { omit, union } from 'es-toolkit';

import { ADMINS, type Key } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import { hashName } from './importing/removedNames';
import type { ItineraryMail, ListedNames } from './records';

const forAdmins = { readers: (): Key[] => [ADMINS] };

const listedNames: KindRules<ListedNames> = {
  ...forAdmins,
  mentions: [
    {
      tie: 'detail',
      pass(record, heirs) {
        const going = [...heirs].filter(([id]) => id in record.names);
        if (going.length === 0) return record;
        const passed = going.flatMap(([id, heir]) => (heir ? [[heir, record.names[id]]] : []));
        const removedHashes = Object.entries(record.names)
          .filter(([memberId]) => heirs.get(memberId) === null)
          .map(([, name]) => hashName(name));
        return {
          ...record,
          names: { ...omit(record.names, [...heirs.keys()]), ...Object.fromEntries(passed) },
          removedNameHashes: union(record.removedNameHashes ?? [], removedHashes),
        };
      },
    },
  ],
};

const itineraryMail: KindRules<ItineraryMail> = { ...forAdmins, own: { tie: 'detail' } };

export const listKinds = { sentList: forAdmins, leaver: forAdmins, listedNames, itineraryMail };
