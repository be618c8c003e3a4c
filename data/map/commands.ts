import { z } from 'zod';

import { offlineCommand } from '../frame/command';
import { refuse } from '../frame/refusal';
import { isOver } from '../trips/status';
import { tripOf } from '../trips/trip';

// The commit that turns sharing off also deletes the ping, as does any that ends it another way.
const share = offlineCommand({
  input: z.object({ isOn: z.boolean() }),
  who: 'member',
  decide: (records, { isOn }, { actor, now }) =>
    isOn && isOver(tripOf(records), now)
      ? refuse('This trip has finished')
      : { put: [{ ...actor, shareLocation: isOn }] },
  describe: (_records, { isOn }) => ({
    title: isOn ? 'Share your location' : 'Stop sharing your location',
    typed: [],
  }),
});

export const mapCommands = { 'location.share': share };
