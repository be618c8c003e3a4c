import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';

import type { MenuAction } from '@/components/sheets/MenuSheet';
import { useTrip } from '@/hooks/useTrip';

/** A menu's way to the history of the trip, or of one person or item. */
export function useHistoryAction(aboutId?: string): MenuAction {
  const { navigate } = useNavigation();
  const { tripId } = useTrip();
  return {
    icon: History,
    label: 'History',
    onPress: () => navigate('History', { tripId, aboutId }),
  };
}
