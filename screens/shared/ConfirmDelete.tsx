import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import type { OfflineCommandName, Order } from '@/data/frame/commands';
import { useQueue } from '@/hooks/useQueue';
import type { SheetState } from '@/hooks/useSheets';
import { useToast } from '@/hooks/useToast';

type Props = SheetState & {
  name: string;
  consequence: string;
  order: Order<OfflineCommandName>;
  onConfirm?: () => void;
};

export function ConfirmDelete({ name, order, onConfirm, ...sheet }: Props): ReactElement {
  const [queue, toast] = [useQueue(), useToast()];

  async function confirm(): Promise<void> {
    sheet.onClose();
    onConfirm?.();
    if (await queue(order)) toast({ message: `Deleted ${name}` });
  }

  return (
    <ConfirmSheet {...sheet} title={`Delete ${name}?`} confirmLabel="Delete" onConfirm={confirm} />
  );
}
