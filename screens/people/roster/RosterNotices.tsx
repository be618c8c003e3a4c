import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import { likelyDuplicates } from '@/data/people/duplicates';
import { listedBriefly } from '@/data/text/join';
import { countOf } from '@/data/text/plural';
import { useTrip } from '@/hooks/useTrip';

import { DuplicateOffer } from '../leaving/DuplicateOffer';

/** What is waiting for an organiser. */
export function RosterNotices(): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, records } = useTrip();
  const askers = Object.values(records.joinRequest).map(({ name }) => name);

  return (
    <>
      {askers.length > 0 && (
        <Callout
          tone="alarm"
          title={`${countOf(askers.length, 'person asks', 'people ask')} to join`}
          detail={listedBriefly(askers)}
          onPress={() => navigate('JoinRequests', { tripId })}
        />
      )}
      <DuplicateOffer duplicate={likelyDuplicates(records)[0]} />
      {Object.keys(records.member).length === 1 && (
        <Callout
          icon={UserPlus}
          title="Bring in your group"
          detail="Share the code, and they appear here as they join."
          onPress={() => navigate('Invite', { tripId })}
        />
      )}
    </>
  );
}
