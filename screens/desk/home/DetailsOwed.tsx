import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import { listMissingDetails } from '@/data/desk/ownFacts';
import { listed } from '@/data/text/join';
import { statusAt } from '@/data/trips/status';
import { useNow } from '@/hooks/useNow';
import { useAppState } from '@/hooks/useStore';
import { useTrip } from '@/hooks/useTrip';

/** Before the trip, asks for what the organisers need from the user's profile. */
export function DetailsOwed(): ReactElement | null {
  const { navigate } = useNavigation();
  const { trip, records, me, amAdmin, isViewingAs } = useTrip();
  const profile = useAppState(({ session }) => session.account?.profile);
  const isAsked = statusAt(trip, useNow()) === 'planning' && !amAdmin && !isViewingAs;
  const owed = isAsked && profile ? listMissingDetails(profile, records.contact[me.id]) : [];
  if (owed.length === 0) return null;

  return (
    <Callout
      icon={HeartPulse}
      title={`Add ${listed(owed)}`}
      detail="Your organisers need this before the trip."
      onPress={() => navigate('EditProfile')}
    />
  );
}
