import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Handshake from 'lucide-react-native/icons/handshake';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import type { MenuAction } from '@/components/sheets/MenuSheet';
import { bookingOf, isCorporate } from '@/data/clients/booking';
import { displayPhone } from '@/data/people/phone';
import { askingsFor } from '@/data/questions/questions';
import { useTrip } from '@/hooks/useTrip';

/** This area's lines in the trip's menu. */
export function useClientActions(): MenuAction[] {
  const { navigate } = useNavigation();
  const { tripId, records, me, amAdmin } = useTrip();
  const { helpline } = bookingOf(records);
  return compact([
    {
      icon: LifeBuoy,
      label: 'Booking and help',
      detail: helpline && `24 hours: ${displayPhone(helpline)}`,
      onPress: () => navigate('Booking', { tripId }),
    },
    amAdmin &&
      isCorporate(records) && {
        icon: Handshake,
        label: 'Guests and hosts',
        onPress: () => navigate('Guests', { tripId }),
      },
    amAdmin && {
      icon: ClipboardList,
      label: 'Questions',
      onPress: () => navigate('Questions', { tripId }),
    },
    !amAdmin &&
      askingsFor(records, me).length > 0 && {
        icon: ClipboardList,
        label: 'Your answers',
        onPress: () => navigate('Answers', { tripId }),
      },
  ]);
}
