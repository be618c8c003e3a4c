import { partition } from 'es-toolkit';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactElement, useMemo } from 'react';

import { OptionSheet } from '@/components/sheets/OptionSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { SideBySide } from '@/components/ui/SideBySide';
import type { Item } from '@/data/itinerary/records';
import { packageOf } from '@/data/packages/packages';
import { swappingSeats } from '@/data/passes/assigning';
import { passOf, seatId } from '@/data/passes/passes';
import type { SeatRef } from '@/data/passes/records';
import { describeSeat } from '@/data/passes/words';
import { listAudienceMembers } from '@/data/people/audience';
import { byName, nameOf } from '@/data/people/members';
import { dotted } from '@/data/text/join';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { ChooseSeatSheet } from './ChooseSeatSheet';
import { useSeatMoves } from './useSeatMoves';

type Props = { fixture: Item; seat: SeatRef; onMoved: (seat: SeatRef) => void };

/** Gives a free seat, or swaps, moves or takes back the pass for one that is taken. */
export function SeatActions({ fixture, seat, onMoved }: Props): ReactElement {
  const { records } = useTrip();
  const [move, sheets] = [useSeatMoves(fixture.id), useSheets<'person' | 'seat'>()];
  const pass = records.pass[seatId(seat)];
  const holder = nameOf(records, pass?.memberId ?? '');

  const people = useMemo(() => {
    const options = byName(listAudienceMembers(fixture.audience, records)).map(({ id, name }) => {
      const theirs = passOf(records, fixture.id, id);
      return {
        value: id,
        label: name,
        theirs,
        detail: dotted(theirs ? describeSeat(theirs) : 'No pass', packageOf(records, id)?.name),
      };
    });
    return partition(options, ({ theirs }) => !theirs).flat();
  }, [records, fixture]);

  function giveTo(memberId: string): void {
    const name = nameOf(records, memberId);
    if (pass) void move(swappingSeats(records, pass, memberId), `Swapped ${holder} and ${name}`);
    else void move([{ memberId, seat }], `Gave it to ${name}`);
  }

  return (
    <>
      {pass ? (
        <SideBySide>
          <ActionButton
            variant="outline"
            label="Take back"
            onPress={() =>
              move([{ memberId: pass.memberId, seat: null }], `Took it back from ${holder}`)
            }
          />
          <ActionButton icon={ArrowLeftRight} label="Swap" onPress={() => sheets.open('person')} />
        </SideBySide>
      ) : (
        <ActionButton label="Give to someone" onPress={() => sheets.open('person')} />
      )}
      {pass && (
        <ActionButton
          variant="quiet"
          compact
          label="Move to a free seat"
          onPress={() => sheets.open('seat')}
        />
      )}
      <OptionSheet
        {...sheets.props('person')}
        title={pass ? 'Swap with' : 'Give to'}
        options={people.filter(({ value }) => value !== pass?.memberId)}
        onChoose={giveTo}
      />
      <ChooseSeatSheet
        {...sheets.props('seat')}
        fixture={fixture}
        memberId={pass?.memberId ?? ''}
        onGiven={onMoved}
      />
    </>
  );
}
