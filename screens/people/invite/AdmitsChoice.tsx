import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Panel } from '@/components/ui/Panel';
import { RadioRow } from '@/components/ui/RadioRow';
import { admitsWords, doorOf } from '@/data/joining/door';
import { type Admits, admitsChoices } from '@/data/joining/records';
import { useAttempt } from '@/hooks/useAttempt';
import { useTrip } from '@/hooks/useTrip';
import { askServer } from '@/store/tripRequests';

export function AdmitsChoice(): ReactElement {
  const { tripId, records } = useTrip();
  const setting = useAttempt((admits: Admits, id) =>
    askServer(tripId, { name: 'door.set', input: { admits } }, id),
  );
  const chosen = doorOf(records).admits;

  return (
    <>
      <GroupLabel label="Who the code admits" note={setting.busy ? 'Saving…' : undefined} />
      {setting.problem && <Callout tone="alarm" title={setting.problem.message} />}
      <Panel rows>
        {admitsChoices.map((admits) => (
          <RadioRow
            key={admits}
            {...admitsWords[admits]}
            chosen={admits === chosen}
            hairline={admits !== admitsChoices.at(-1)}
            onPress={() => setting.run(admits)}
          />
        ))}
      </Panel>
    </>
  );
}
