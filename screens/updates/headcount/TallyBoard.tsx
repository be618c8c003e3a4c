import type { ReactElement } from 'react';

import { ProgressLine } from '@/components/ui/ProgressLine';
import { TallyRow } from '@/components/ui/TallyRow';
import { TallyTile } from '@/components/ui/TallyTile';
import type { Tally } from '@/data/updates/records';
import { expectedIn } from '@/data/updates/roll';

export function TallyBoard({ tally }: { tally: Tally }): ReactElement {
  return (
    <>
      <TallyRow>
        <TallyTile value={tally.here} label="Here" />
        <TallyTile value={tally.away} label="Away" alarm={tally.away > 0} />
        <TallyTile value={tally.noAnswer} label="No answer" />
        {tally.excused > 0 && <TallyTile value={tally.excused} label="Excused" />}
      </TallyRow>
      <ProgressLine label="Here" value={tally.here} total={expectedIn(tally)} />
    </>
  );
}
