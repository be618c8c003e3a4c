import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { SideBySide } from '@/components/ui/SideBySide';
import { foreseeLapses } from '@/data/experiences/foreseeing';
import type { Order } from '@/data/frame/commands';
import { type GroupMove, groupMovesBack } from '@/data/groups/placing';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import { useUndoable } from '@/hooks/useUndoable';

type GroupMoving = {
  move: (moves: GroupMove[], message: string) => void;
  /** For the footer, while a move waits on the admin's word. */
  question: ReactElement | undefined;
  forget: () => void;
};

type Moments = { onSending?: () => void; onDone?: () => void };

/** Changes people's groups at once, with Undo. It asks first if that costs a place, which Undo could not give back. */
export function useGroupMoves({ onSending, onDone }: Moments = {}): GroupMoving {
  const { records, me } = useTrip();
  const [now, queue] = [useNow(), useUndoable()];
  const [held, setHeld] = useState<{ moves: GroupMove[]; message: string; cost: string }>();
  const forget = (): void => setHeld(undefined);

  async function send(moves: GroupMove[], message: string, back?: GroupMove[]): Promise<void> {
    forget();
    onSending?.();
    if (await queue(placing(moves), message, back && placing(back))) onDone?.();
  }

  return {
    move(moves, message) {
      const cost = foreseeLapses(records, placing(moves), me, now);
      if (cost) setHeld({ moves, message, cost });
      else void send(moves, message, groupMovesBack(records, moves));
    },
    question: held && (
      <>
        <Callout tone="alarm" title={held.cost} />
        <SideBySide>
          <ActionButton variant="outline" label="Cancel" onPress={forget} />
          <ActionButton
            variant="danger"
            label="Move anyway"
            onPress={() => send(held.moves, held.message)}
          />
        </SideBySide>
      </>
    ),
    forget,
  };
}

const placing = (moves: GroupMove[]): Order<'group.place'> => ({
  name: 'group.place',
  input: { moves },
});
