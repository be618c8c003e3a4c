import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import { Glyph } from '@/components/ui/Glyph';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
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
          <ListRow
            key={admits}
            role="radio"
            aria-checked={admits === chosen}
            title={admitsWords[admits].label}
            detail={admitsWords[admits].detail}
            mark={
              <Glyph
                icon={admits === chosen ? CircleCheck : CircleIcon}
                tone={admits === chosen ? 'text' : 'quiet'}
                size="large"
              />
            }
            hairline={admits !== admitsChoices.at(-1)}
            onPress={() => setting.run(admits)}
          />
        ))}
      </Panel>
    </>
  );
}
