import { z } from 'zod';

import { offlineCommand } from '../../frame/command';
import { imprintSchema } from './imprint';
import { withoutForgotten } from './leavers';

// The phone gives the imprint, since the trip may have moved on by the time that this arrives.
export const markSent = offlineCommand({
  input: imprintSchema.extend({
    id: z.string().regex(/^(?!constructor)[a-z]{1,12}(-[0-9a-f-]{1,64})?$/),
  }),
  who: 'admin',
  decide: (records, imprint, { madeAt }) =>
    madeAt < (records.sentList[imprint.id]?.sentAt ?? 0)
      ? {}
      : { put: [withoutForgotten({ ...imprint, kind: 'sentList', sentAt: madeAt }, records)] },
  describe: () => ({ title: 'Mark a list as sent', typed: [] }),
});
