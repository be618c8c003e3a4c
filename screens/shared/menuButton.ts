import Ellipsis from 'lucide-react-native/icons/ellipsis';

import type { TopLineProps } from '@/components/ui/TopLine';
import type { Sheets } from '@/hooks/useSheets';

/** The header's button that opens a screen's menu. */
export const menuButton = (sheets: Sheets<'menu'>): TopLineProps['action'] => ({
  icon: Ellipsis,
  label: 'Actions',
  onPress: () => sheets.open('menu'),
});
