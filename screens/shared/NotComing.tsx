import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import { QuietLine } from '@/components/ui/QuietLine';
import { countOfPeople } from '@/data/text/plural';

export function NotComing({ count }: { count: number }): ReactNode {
  return (
    count > 0 && (
      <QuietLine icon={UserX} label={`Leaving out ${countOfPeople(count)} who declined`} />
    )
  );
}
