import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import { countOf } from '@/data/text/plural';
import { useAppDispatch, useAppState } from '@/hooks/useStore';
import { departureSeen } from '@/store/sessionSlice';

/** Says which trips the user has lost, and what they had not sent to them. */
export function Departures(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const departures = useAppState(({ session }) => session.account?.departures);
  const outbox = useAppState((state) => state.outbox);

  return (
    <>
      {departures?.map(({ tripId, name }) => {
        const unsent = outbox.filter((entry) => entry.tripId === tripId).length;
        const shared = { icon: DoorOpen, title: `You are no longer on ${name}` };
        return unsent > 0 ? (
          <Callout
            key={tripId}
            {...shared}
            tone="alarm"
            detail={`${countOf(unsent, 'change was', 'changes were')} not sent`}
            onPress={() => navigation.navigate('UnsentChanges', { tripId })}
          />
        ) : (
          <Callout
            key={tripId}
            {...shared}
            detail="It has been erased from this phone."
            action={{ label: 'OK', onPress: () => dispatch(departureSeen(tripId)) }}
          />
        );
      })}
    </>
  );
}
