import type { ComponentProps, ReactElement } from 'react';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import type { Order, ServerCommandName } from '@/data/frame/commands';
import { useAttempt } from '@/hooks/useAttempt';
import { useTrip } from '@/hooks/useTrip';
import { askAfterOutbox } from '@/store/tripRequests';

type Props = Omit<ComponentProps<typeof ConfirmSheet>, 'onConfirm' | 'busy' | 'error'> & {
  order: Order<ServerCommandName>;
  onDone?: () => void;
};

/** Names the consequence of a command, then waits in place for the server's word on it. */
export function ConfirmCommand({ order, onDone, onClose, ...sheet }: Props): ReactElement {
  const { tripId } = useTrip();
  const attempt = useAttempt((sent: Props['order'], id) => askAfterOutbox(tripId, sent, id), {
    onDone() {
      onClose();
      onDone?.();
    },
  });

  function close(): void {
    attempt.clear();
    onClose();
  }

  return (
    <ConfirmSheet
      {...sheet}
      busy={attempt.busy}
      error={attempt.problem?.message}
      onConfirm={() => attempt.run(order)}
      onClose={close}
    />
  );
}
