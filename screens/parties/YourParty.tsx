import type { ReactNode } from 'react';

import { GroupLabel } from '@/components/ui/GroupLabel';
import { Panel } from '@/components/ui/Panel';
import { wardsOf } from '@/data/parties/parties';
import { useTrip } from '@/hooks/useTrip';

import { PartyRows } from './PartyRows';

export function YourParty(): ReactNode {
  const { records, me } = useTrip();
  const wards = wardsOf(records, me.id);
  return (
    wards.length > 0 && (
      <>
        <GroupLabel label="Your party" note="Rooms, flights and details" />
        <Panel rows>
          <PartyRows people={wards} />
        </Panel>
      </>
    )
  );
}
