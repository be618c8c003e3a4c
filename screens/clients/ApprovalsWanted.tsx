import { useNavigation } from '@react-navigation/native';
import { compact, intersection } from 'es-toolkit';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';

import { Callout } from '@/components/ui/Callout';
import { approvalsOwed, registerLineOf } from '@/data/clients/register';
import { listedBriefly } from '@/data/text/join';
import { countOf } from '@/data/text/plural';
import { useTrip } from '@/hooks/useTrip';

/** Says which of these people can have no pass yet, and leads to their approvals. */
export function ApprovalsWanted({ memberIds }: { memberIds: string[] }): ReactNode {
  const { navigate } = useNavigation();
  const { tripId, records } = useTrip();
  const lines = intersection(
    approvalsOwed(records),
    compact(memberIds.map((id) => registerLineOf(records, id))),
  );
  const people = lines.map(({ member }) => member.id).join();

  return (
    lines.length > 0 && (
      <Callout
        tone="alarm"
        icon={Scale}
        title={`${countOf(lines.length, 'guest needs', 'guests need')} approval first`}
        detail={listedBriefly(lines.map(({ member, owed }) => `${member.name} (${owed})`))}
        onPress={() => navigate('Guests', { tripId, section: 'register', people })}
      />
    )
  );
}
