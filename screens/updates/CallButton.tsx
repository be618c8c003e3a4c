import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import type { Member } from '@/data/people/records';
import { useReach } from '@/hooks/useReach';
import { useTrip } from '@/hooks/useTrip';

export function CallButton({ member }: { member: Member }): ReactElement | null {
  const phone = useTrip().records.contact[member.id]?.phoneE164;
  const reach = useReach();
  if (!phone) return null;
  return (
    <IconButton
      variant="outline"
      icon={Phone}
      label={`Call ${member.name}`}
      onPress={() => reach.call(phone)}
    />
  );
}
