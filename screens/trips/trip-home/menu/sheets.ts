import type { Sheets } from '@/hooks/useSheets';

export type TripSheet =
  'menu' | 'viewAs' | 'leave' | 'chooseHeir' | 'handOver' | 'archive' | 'restore' | 'delete';

export type TripSheets = Sheets<TripSheet>;
