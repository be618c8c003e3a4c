import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import { LoadFailed } from '@/components/ui/LoadFailed';
import { LoadingRows } from '@/components/ui/LoadingRows';
import { findTrip } from '@/data/trips/trip';
import { useOpenTrip } from '@/hooks/useOpenTrip';
import { useAppDispatch, useAppState } from '@/hooks/useStore';
import { selectIsConfirmedNonMember, selectIsStuck, tryAgainNow } from '@/store/sync/connection';
import { tasks, tripOpened } from '@/store/sync/syncSlice';
import { selectRecords } from '@/store/tripView';

import { DeadEnd } from './DeadEnd';
import { OpenTripProvider } from './OpenTripProvider';
import { PlainPage } from './PlainPage';

type Props = { tripId: string; adminsOnly?: boolean; children: ReactNode };

/** Shows a trip's screen once the trip is on the phone, and otherwise says why it is not. */
export function TripGate({ tripId, adminsOnly, children }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const open = useOpenTrip(tripId);
  const records = useAppState((state) => selectRecords(state, tripId));
  const account = useAppState(({ session }) => session.account);
  const isStuck = useAppState((state) => selectIsStuck(state, records ? tripId : tasks.tripList));
  const isNonMember = useAppState((state) => selectIsConfirmedNonMember(state, tripId));
  const hasDeparted = account?.departures.some((departure) => departure.tripId === tripId);

  useEffect(() => void dispatch(tripOpened(tripId)), [dispatch, tripId]);
  useEffect(() => {
    if (hasDeparted) navigation.navigate('Trips', undefined, { pop: true });
  }, [hasDeparted, navigation]);

  if (open && adminsOnly && !open.amAdmin) {
    return (
      <DeadEnd title="For organisers only" detail="Ask an organiser if something needs changing." />
    );
  }
  // A link can change `tripId` on a mounted route. `key` discards the previous trip's screen state.
  if (open)
    return (
      <OpenTripProvider key={tripId} value={open}>
        {children}
      </OpenTripProvider>
    );
  if (isNonMember) {
    return (
      <DeadEnd title="You are not on this trip" detail="Ask its organiser for an invite code." />
    );
  }
  return (
    <PlainPage title={(records && findTrip(records)?.name) ?? 'Your trip'}>
      {isStuck ? (
        <LoadFailed
          title="This trip is not on your phone yet"
          detail="Connect once, and it will open without a signal from then on."
          onRetry={() => dispatch(tryAgainNow())}
        />
      ) : (
        <LoadingRows label="Loading the trip" />
      )}
    </PlainPage>
  );
}
