import { compact } from 'es-toolkit';
import { z } from 'zod';

import { offlineCommand } from '../frame/command';
import { recordIdSchema } from '../frame/ids';
import { refuse } from '../frame/refusal';
import { instantSchema } from '../time/instant';
import { snoozeId, takerOf } from './stances';
import { noteUnread } from './unread';

const MOST_CAUSES = 5000;

const whichConcern = z.object({
  id: z.string().regex(/^[a-zA-Z]{1,12}-[0-9a-z-]{0,80}$/),
  causeIds: z.array(recordIdSchema).max(MOST_CAUSES),
});

const snooze = offlineCommand({
  input: whichConcern.extend({ until: instantSchema }),
  who: 'admin',
  decide: (_records, { id, ...rest }, { actor }) => ({
    put: [{ kind: 'snooze', id: snoozeId(id, actor.id), memberId: actor.id, ...rest }],
  }),
  describe: () => ({ title: 'Snooze a row of Needs you', typed: [] }),
});

const wake = offlineCommand({
  input: whichConcern,
  who: 'admin',
  decide: (records, { id }, { actor }) => ({
    remove: compact([records.snooze[snoozeId(id, actor.id)]]),
  }),
  describe: () => ({ title: 'Bring back a row of Needs you', typed: [] }),
});

const take = offlineCommand({
  /** `fromId` is whoever the sender saw holding it, so that nobody takes over unawares. */
  input: whichConcern.extend({ fromId: recordIdSchema.nullable() }),
  who: 'admin',
  decide(records, { fromId, ...ref }, { actor }) {
    const taker = takerOf(records, ref);
    return taker && taker.id !== fromId && taker.id !== actor.id
      ? refuse(`${taker.name} took this first`)
      : { put: [{ kind: 'taking', memberId: actor.id, ...ref }] };
  },
  describe: () => ({ title: 'Take a row of Needs you', typed: [] }),
});

const handBack = offlineCommand({
  input: whichConcern,
  who: 'admin',
  decide: ({ taking }, { id }, { actor }) =>
    taking[id]?.memberId === actor.id ? { remove: [taking[id]] } : {},
  describe: () => ({ title: 'Hand back a row of Needs you', typed: [] }),
});

export const deskCommands = {
  'concern.snooze': snooze,
  'concern.wake': wake,
  'concern.take': take,
  'concern.handBack': handBack,
  'unread.note': noteUnread,
};
