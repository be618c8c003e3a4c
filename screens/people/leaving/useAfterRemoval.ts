import { StackActions, useNavigation } from '@react-navigation/native';

import type { Member } from '@/data/people/records';
import { mayKnowCode, whoTheyAre } from '@/data/people/removal';
import { liveCode } from '@/data/trips/invite';
import { useNow } from '@/hooks/useNow';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';

import { useGoBack } from '../../shared/useGoBack';

/** Leaves the screen, by way of the offer of a new code if those who went may know this one. */
export function useAfterRemoval(leavers: Member[], verb: 'Removed' | 'Replaced'): () => void {
  const navigation = useNavigation();
  const { tripId, records } = useTrip();
  const [goBack, toast, now] = [useGoBack(), useToast(), useNow()];

  return () => {
    toast({ message: `${verb} ${whoTheyAre(leavers)}` });
    const isCodeOut =
      liveCode(records, now) && leavers.some((member) => mayKnowCode(records, member));
    if (isCodeOut && navigation.isFocused())
      navigation.dispatch(StackActions.replace('NewCode', { tripId }));
    else goBack();
  };
}
