import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import { describeNotice } from '@/data/notices/describe';
import { useTrip } from '@/hooks/useTrip';
import { useUpdates } from '@/hooks/useUpdates';

/** Until they have read it, tells the user that an edit of theirs lost, to one record or to any. */
export function LostEdit({ subjectId }: { subjectId?: string }): ReactElement | null {
  const navigation = useNavigation();
  const { tripId, records } = useTrip();
  const notice = useUpdates()
    .unread.filter((update) => update.kind === 'notice')
    .find(
      (each) => each.topic === 'overruled' && (subjectId ?? each.subject.id) === each.subject.id,
    );
  if (!notice) return null;
  return (
    <Callout
      tone="alarm"
      {...describeNotice(notice, records)}
      onPress={() => navigation.navigate('TripHome', { tripId, section: 'updates' }, { pop: true })}
    />
  );
}
