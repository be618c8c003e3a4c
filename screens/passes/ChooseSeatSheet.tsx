import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactElement, useMemo } from 'react';

import { SearchableList } from '@/components/sheets/SearchableList';
import { Sheet } from '@/components/sheets/Sheet';
import { ListRow } from '@/components/ui/ListRow';
import { NothingYet } from '@/components/ui/NothingYet';
import { StateTag } from '@/components/ui/StateTag';
import type { Item } from '@/data/itinerary/records';
import { describePackage } from '@/data/packages/words';
import { type SeatChoice, seatChoices } from '@/data/passes/choices';
import { seatId } from '@/data/passes/passes';
import type { SeatRef } from '@/data/passes/records';
import { nameOf } from '@/data/people/members';
import { dotted } from '@/data/text/join';
import type { SheetState } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { useSeatMoves } from './useSeatMoves';

type Props = SheetState & { fixture: Item; memberId: string; onGiven?: (seat: SeatRef) => void };

/** Gives someone one of the free seats, or moves them to it. */
export function ChooseSeatSheet({ visible, ...props }: Props): ReactElement {
  const { records } = useTrip();
  return (
    <Sheet
      visible={visible}
      eyebrow={dotted(nameOf(records, props.memberId), describePackage(records, props.memberId))}
      title="Choose a seat"
      scroll={false}
      onClose={props.onClose}
    >
      <FreeSeats {...props} />
    </Sheet>
  );
}

function FreeSeats({ fixture, memberId, onClose, onGiven }: Omit<Props, 'visible'>): ReactElement {
  const { records } = useTrip();
  const move = useSeatMoves(fixture.id);
  const choices = useMemo(
    () => seatChoices(records, fixture, memberId),
    [records, fixture, memberId],
  );

  async function give({ seat, title }: SeatChoice): Promise<void> {
    onClose();
    if (await move([{ memberId, seat }], `${nameOf(records, memberId)}: ${title}`)) onGiven?.(seat);
  }

  return (
    <SearchableList
      entries={choices}
      keyOf={({ seat }) => seatId(seat)}
      textOf={({ title, detail }) => dotted(title, detail)}
      renderSummary={() =>
        choices.length === 0 && (
          <NothingYet
            icon={Ticket}
            title="Every seat is taken"
            detail="Add more seats, or take a pass back."
          />
        )
      }
      renderRow={(choice) => (
        <ListRow
          title={choice.title}
          detail={choice.detail}
          status={choice.isSuggested && <StateTag label="Suggested" tone="lime" />}
          onPress={() => give(choice)}
        />
      )}
    />
  );
}
