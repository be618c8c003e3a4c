import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';

import { ActionBar } from '@/components/ui/ActionBar';
import { useTrip } from '@/hooks/useTrip';
import type { Routes } from '@/navigation/routes';

import { StartCountSheet } from '../../updates/StartCountSheet';

/** `day` is the one in view, which a new item starts on. */
export function AdminBar({ day, section }: Omit<Routes['TripHome'], 'tripId'>): ReactElement {
  const { navigate } = useNavigation();
  const { tripId } = useTrip();
  const [isStartingCount, setStartingCount] = useState(false);

  function add(): void {
    if (section === 'flights') navigate('LegEditor', { tripId });
    else if (section === 'people') navigate('PersonEditor', { tripId });
    else navigate('ItemEditor', { tripId, day });
  }
  return (
    <>
      <ActionBar
        actions={[
          { icon: Search, label: 'Find', onPress: () => navigate('Find', { tripId }) },
          { icon: ListChecks, label: 'Count', onPress: () => setStartingCount(true) },
          { icon: Megaphone, label: 'Announce', onPress: () => navigate('Announce', { tripId }) },
          { icon: Plus, label: 'Add', onPress: add },
        ]}
      />
      {isStartingCount && <StartCountSheet onClose={() => setStartingCount(false)} />}
    </>
  );
}
