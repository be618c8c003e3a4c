import { groupOrSelf } from '../clients/privacy';
import { ADMINS, groupKey } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import { type Group, MAX_GROUPS_EACH, type Placing } from './records';
import { withGroups } from './series';

const group: KindRules<Group> = {
  readers: ({ id }) => [ADMINS, groupKey(id)],
  // `readers` also lists the lead of each of its members who has no account.
  redaction: { isRequired: () => true },
  copy: (record) => ({ ...record, edits: {} }),
};

const placing: KindRules<Placing> = {
  readers: groupOrSelf,
  copy: (record) => record,
  own: {
    tie: 'place',
    join: (heirs, leavers, records) => ({
      ...heirs,
      groupIds: withGroups(heirs.groupIds, leavers.groupIds, records.group).slice(
        0,
        MAX_GROUPS_EACH,
      ),
    }),
  },
};

export const groupKinds = { group, placing };
