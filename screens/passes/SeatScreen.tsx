import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';

import { PassCard } from '@/components/cards/PassCard';
import { ToggleRow } from '@/components/fields/ToggleRow';
import { Callout } from '@/components/ui/Callout';
import { FactRow } from '@/components/ui/FactRow';
import { Panel } from '@/components/ui/Panel';
import { packageOf } from '@/data/packages/packages';
import { packageName } from '@/data/packages/words';
import { hasSeat, passFor, seatId } from '@/data/passes/passes';
import { doubtAbout } from '@/data/passes/tiers';
import { describeSeat } from '@/data/passes/words';
import { nameOf } from '@/data/people/members';
import { dotted } from '@/data/text/join';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { PlainPage } from '../shared/PlainPage';
import { SeatActions } from './SeatActions';
import { seatRoute } from './seatRoute';
import { SeatsGone } from './SeatsGone';
import { useHandOver } from './useHandOver';

export function SeatScreen({ route, navigation }: ScreenProps<'Seat'>): ReactElement {
  const { tripId, records, canEdit } = useTrip();
  const handOver = useHandOver();
  const seat = { allotmentId: route.params.allotmentId, number: Number(route.params.seat) };
  const held = records.allotment[seat.allotmentId];
  const fixture = held && records.item[held.itemId];
  if (!held || !fixture || !hasSeat(held, seat.number)) return <SeatsGone />;
  const pass = records.pass[seatId(seat)];
  const shown = pass ?? passFor(held, { ...seat, memberId: '', isHandedOver: false });
  const doubt = pass && doubtAbout(records, fixture, pass);

  return (
    <PlainPage
      eyebrow={dotted(fixture.title, held.packageId && packageName(records, held.packageId))}
      title={describeSeat(shown)}
      footer={
        canEdit && (
          <SeatActions
            fixture={fixture}
            seat={seat}
            onMoved={(to) => navigation.setParams(seatRoute(tripId, to))}
          />
        )
      }
    >
      {doubt && <Callout tone="alarm" title="This seat may not be meant for them" detail={doubt} />}
      <Panel variant="navy">
        <PassCard
          pass={shown}
          holder={pass ? nameOf(records, pass.memberId) : 'Nobody yet'}
          packageName={packageOf(records, shown.memberId)?.name}
        />
      </Panel>
      {canEdit && (
        <Panel rows>
          <FactRow
            icon={QrCode}
            title={shown.reference || 'None yet'}
            detail="Ticket reference"
            hairline={false}
            onPress={() => navigation.navigate('TicketReferences', route.params)}
          />
        </Panel>
      )}
      {canEdit && pass && (
        <ToggleRow
          label="Handed over"
          detail="They have the paper ticket or wristband."
          value={pass.isHandedOver}
          onChange={(isHandedOver) => handOver(pass, isHandedOver)}
        />
      )}
    </PlainPage>
  );
}
