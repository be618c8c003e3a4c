import { union } from 'es-toolkit';

import { ADMINS, groupKey } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import { everyoneOnceJoined } from '../people/kinds';
import { type Group, MAX_GROUPS_EACH, type Placing } from './records';

const group: KindRules<Group> = { readers: ({ id }) => [ADMINS, groupKey(id)] };

const placing: KindRules<Placing> = {
  readers: everyoneOnceJoined,
  own: {
    tie: 'place',
    join: (heirs, leavers) => ({
      ...heirs,
      groupIds: union(heirs.groupIds, leavers.groupIds).slice(0, MAX_GROUPS_EACH),
    }),
  },
};

export const groupKinds = { group, placing };
