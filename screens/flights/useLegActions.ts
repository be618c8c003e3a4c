import { useNavigation } from '@react-navigation/native';

import type { Action } from '@/components/ui/ActionButton';
import { isDisrupted } from '@/data/flights/facts';
import type { Leg } from '@/data/flights/records';
import { legName } from '@/data/flights/words';
import { memberKey } from '@/data/frame/keys';
import { formatDay } from '@/data/time/words';
import { useTrip } from '@/hooks/useTrip';

/** What an admin does about a leg that is late or broken. */
export function useLegActions(): (leg: Leg) => [fix: Action, tell: Action] | undefined {
  const { navigate } = useNavigation();
  const { tripId, canEdit } = useTrip();

  return (leg) => {
    const { id: legId, travellerIds } = leg;
    if (!canEdit || !isDisrupted(leg) || travellerIds.length === 0) return undefined;
    const draft = {
      audience: travellerIds.map(memberKey),
      text: `About ${legName(leg)} on ${formatDay(leg.date)}: `,
    };
    return [
      {
        label: `Rebook ${travellerIds.length}`,
        onPress: () => navigate('Rebook', { tripId, legId }),
      },
      { label: 'Tell them', onPress: () => navigate('Announce', { tripId, ...draft }) },
    ];
  };
}
