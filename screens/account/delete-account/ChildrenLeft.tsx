import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import { describeChildrenLeft } from '@/data/parties/settling';
import { useOpenTrip } from '@/hooks/useOpenTrip';

/** What deleting the account would do to the children in the user's party on one trip. */
export function ChildrenLeft({ tripId }: { tripId: string }): ReactElement | null {
  const open = useOpenTrip(tripId);
  const consequence = open && describeChildrenLeft(open.records, [open.me]);
  if (!consequence) return null;

  return <Callout tone="alarm" title={`You would leave ${open.trip.name}`} detail={consequence} />;
}
