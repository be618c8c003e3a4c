import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { whoToCall } from '@/data/parties/parties';
import type { Member } from '@/data/people/records';
import { useReach } from '@/hooks/useReach';
import { useTrip } from '@/hooks/useTrip';

export function CallButton({ member }: { member: Member }): ReactElement | null {
  const { records } = useTrip();
  const called = whoToCall(records, member);
  const phone = records.contact[called.id]?.phoneE164;
  const reach = useReach();
  if (!phone) return null;
  return (
    <IconButton
      variant="outline"
      icon={Phone}
      label={called === member ? `Call ${member.name}` : `Call ${called.name} about ${member.name}`}
      onPress={() => reach.call(phone)}
    />
  );
}
