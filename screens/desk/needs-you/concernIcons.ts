import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Bus from 'lucide-react-native/icons/bus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import FileClock from 'lucide-react-native/icons/file-clock';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Merge from 'lucide-react-native/icons/merge';
import Plane from 'lucide-react-native/icons/plane';
import Ticket from 'lucide-react-native/icons/ticket';
import UserPlus from 'lucide-react-native/icons/user-plus';

import type { ConcernTopic } from '@/data/desk/concern';

export const concernIcons: Record<ConcernTopic, LucideIcon> = {
  flight: Plane,
  count: ListChecks,
  unread: Megaphone,
  transfer: Bus,
  room: BedDouble,
  noFlight: Plane,
  pass: Ticket,
  kin: HeartPulse,
  clash: CalendarX,
  time: Clock,
  duplicate: Merge,
  request: UserPlus,
  approval: BadgeCheck,
  answer: ClipboardList,
  invite: KeyRound,
  list: FileClock,
};
