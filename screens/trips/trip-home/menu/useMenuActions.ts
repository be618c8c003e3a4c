import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import Crown from 'lucide-react-native/icons/crown';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import Gem from 'lucide-react-native/icons/gem';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';

import type { MenuAction } from '@/components/sheets/MenuSheet';
import { packageOf } from '@/data/packages/packages';
import { listOwnerCandidates } from '@/data/people/participants';
import { countryName } from '@/data/trips/countries';
import { useTrip } from '@/hooks/useTrip';

import { useClientActions } from '../../../clients/useClientActions';
import { useHistoryAction } from '../../../desk/history/useHistoryAction';
import { useCalendarShare } from '../../../itinerary/useCalendarShare';
import type { TripSheets } from './sheets';

export function useMenuActions({ open }: TripSheets): MenuAction[] {
  const navigation = useNavigation();
  const { tripId, trip, records, me, amAdmin, canEdit, isViewingAs } = useTrip();
  const [shareCalendar, clientActions] = [useCalendarShare(), useClientActions()];
  const history = useHistoryAction();
  const members = Object.values(records.member);
  const amOwner = amAdmin && me.role === 'owner';
  const ownPackage = amAdmin ? undefined : packageOf(records, me.id);
  const isArchived = trip.status === 'archived';

  const actionsBySection: Record<string, (MenuAction | false | undefined)[]> = {
    'This trip': [
      canEdit && {
        icon: Pencil,
        label: 'Edit trip',
        onPress: () => navigation.navigate('EditTrip', { tripId }),
      },
      canEdit && {
        icon: UserPlus,
        label: 'Invite people',
        onPress: () => navigation.navigate('Invite', { tripId }),
      },
      amAdmin && history,
      amAdmin &&
        members.some(({ role }) => role === 'traveller') && {
          icon: Eye,
          label: 'View as',
          detail: 'See what one traveller sees',
          onPress: () => open('viewAs'),
        },
    ],
    'Booking and guests': [
      amAdmin && {
        icon: Gem,
        label: 'Packages',
        onPress: () => navigation.navigate('Packages', { tripId }),
      },
      ownPackage && {
        icon: Gem,
        label: 'Your package',
        detail: ownPackage.name,
        onPress: () => navigation.navigate('Package', { tripId, packageId: ownPackage.id }),
      },
      ...clientActions,
    ],
    'Lists and travel': [
      canEdit && {
        icon: FileUp,
        label: 'Import a guest list',
        onPress: () => navigation.navigate('ImportList', { tripId }),
      },
      amAdmin && {
        icon: FileSpreadsheet,
        label: 'Lists',
        detail: 'For the hotel, coaches and caterer',
        onPress: () => navigation.navigate('Lists', { tripId }),
      },
      {
        icon: ShieldAlert,
        label: 'Travel advice',
        detail: countryName(trip.countryCode),
        onPress: () => navigation.navigate('TravelAdvice', { tripId }),
      },
      { icon: CalendarPlus, label: 'Add to calendar', onPress: shareCalendar },
    ],
    Manage: [
      amAdmin && {
        icon: Copy,
        label: 'Copy to new dates',
        onPress: () => navigation.navigate('CopyTrip', { tripId }),
      },
      amOwner &&
        listOwnerCandidates(records).length > 0 && {
          icon: Crown,
          label: 'Transfer ownership',
          detail: 'Do this first if you want to leave',
          onPress: () => open('chooseHeir'),
        },
      amOwner &&
        !isArchived && { icon: Archive, label: 'Archive trip', onPress: () => open('archive') },
      amOwner &&
        isArchived && {
          icon: ArchiveRestore,
          label: 'Restore trip',
          onPress: () => open('restore'),
        },
      amOwner && { icon: Trash, label: 'Delete trip', danger: true, onPress: () => open('delete') },
      !amOwner &&
        !isViewingAs && {
          icon: DoorOpen,
          label: 'Leave trip',
          danger: true,
          onPress: () => open('leave'),
        },
    ],
  };

  // A traveller's menu is short enough to need no section headings.
  return Object.entries(actionsBySection).flatMap(([section, actions]) =>
    compact(actions).map((action) => (amAdmin ? { ...action, section } : action)),
  );
}
