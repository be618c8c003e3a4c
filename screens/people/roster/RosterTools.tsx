import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Bus from 'lucide-react-native/icons/bus';
import Handshake from 'lucide-react-native/icons/handshake';
import Mail from 'lucide-react-native/icons/mail';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';

import { isCorporate } from '@/data/clients/booking';
import { useTrip } from '@/hooks/useTrip';

import { ToolPanel } from '../ToolPanel';

export function RosterTools({ onSelect }: { onSelect: () => void }): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, records, canEdit } = useTrip();

  return (
    <ToolPanel
      label="People tools"
      actions={compact([
        canEdit && { icon: Mail, label: 'Invite', onPress: () => navigate('Invite', { tripId }) },
        isCorporate(records) && {
          icon: Handshake,
          label: 'Guests',
          onPress: () => navigate('Guests', { tripId }),
        },
        { icon: Bus, label: 'Groups', onPress: () => navigate('Groups', { tripId }) },
        { icon: BedDouble, label: 'Rooms', onPress: () => navigate('Rooms', { tripId }) },
        canEdit && { icon: SquareCheck, label: 'Select', onPress: onSelect },
      ])}
    />
  );
}
