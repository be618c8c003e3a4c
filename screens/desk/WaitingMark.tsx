import { weakMapMemoize } from '@reduxjs/toolkit';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';

import { QuietLine } from '@/components/ui/QuietLine';
import { getChangedSubjectIds } from '@/data/desk/subjects';
import { useLasting } from '@/hooks/useLasting';
import { useAppState } from '@/hooks/useStore';
import { useTrip } from '@/hooks/useTrip';
import { selectRecords } from '@/store/tripView';

import { SLOW_TO_SEND } from './SyncLine';

const waitingSubjects = weakMapMemoize(getChangedSubjectIds);

/** Marks a person, item, room or flight that shows a change which the server does not have yet. */
export function WaitingMark({ id }: { id: string }): ReactElement | null {
  const { tripId } = useTrip();
  const isWaiting = useAppState((state) => {
    const [confirmed, shown] = [state.trips[tripId]?.copy.records, selectRecords(state, tripId)];
    return Boolean(confirmed && shown && waitingSubjects(confirmed, shown).has(id));
  });
  return useLasting(isWaiting, SLOW_TO_SEND) ? (
    <QuietLine icon={CloudUpload} label="Not sent yet" />
  ) : null;
}
