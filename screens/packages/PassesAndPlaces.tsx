import { useNavigation } from '@react-navigation/native';
import { compact, sortBy } from 'es-toolkit';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';

import { FactRow } from '@/components/ui/FactRow';
import { Panel } from '@/components/ui/Panel';
import { claimOf } from '@/data/experiences/claims';
import { describeClaim } from '@/data/experiences/words';
import { passOf } from '@/data/passes/passes';
import { describeSeat, formatGate } from '@/data/passes/words';
import type { Member } from '@/data/people/records';
import { dotted } from '@/data/text/join';
import { useTrip } from '@/hooks/useTrip';

import { seatRoute } from '../passes/seatRoute';

export function PassesAndPlaces({ member }: { member: Member }): ReactNode {
  const { navigate } = useNavigation();
  const { tripId, records, amAdmin } = useTrip();

  const rows = sortBy(Object.values(records.item), ['startAt']).flatMap(({ id: itemId, title }) => {
    const [pass, claim] = [passOf(records, itemId, member.id), claimOf(records, itemId, member.id)];
    const openItem = (): void => navigate('ItemDetail', { tripId, itemId });
    return compact([
      pass && {
        id: pass.id,
        icon: Ticket,
        title: describeSeat(pass),
        detail: dotted(title, formatGate(pass.gate)),
        onPress: () =>
          amAdmin
            ? navigate('Seat', seatRoute(tripId, pass))
            : navigate('MatchDay', { tripId, fixtureId: itemId }),
      },
      claim && {
        id: claim.id,
        icon: Sparkles,
        title,
        detail: describeClaim(claim),
        onPress: openItem,
      },
    ]);
  });

  return (
    rows.length > 0 && (
      <Panel rows>
        {rows.map(({ id, ...row }, index) => (
          <FactRow key={id} {...row} hairline={index < rows.length - 1} />
        ))}
      </Panel>
    )
  );
}
