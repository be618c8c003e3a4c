import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';

/** The Material icons that the calendar asks for, by name. */
const icons: Record<string, LucideIcon> = {
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'menu-down': ChevronDown,
  'menu-up': ChevronUp,
};

type Props = { name: string; color?: string; size: number };

export function PaperIcon({ name, color, size }: Props): ReactElement | null {
  const Icon = icons[name];
  return Icon ? <Icon color={color} size={size} strokeWidth={1.75} /> : null;
}
