import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Bus from 'lucide-react-native/icons/bus';
import Coffee from 'lucide-react-native/icons/coffee';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import Utensils from 'lucide-react-native/icons/utensils';

import type { ItemType } from '@/data/itinerary/records';

export const itemIcons: Record<ItemType, LucideIcon> = {
  transfer: Bus,
  event: Trophy,
  meal: Utensils,
  hotel: BedDouble,
  experience: Sparkles,
  free: Coffee,
};
