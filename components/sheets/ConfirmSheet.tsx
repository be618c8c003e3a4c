import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ActionButton } from '../ui/ActionButton';
import { Callout } from '../ui/Callout';
import { Words } from '../ui/Words';
import { Sheet, type SheetBasics } from './Sheet';

type Props = SheetBasics & {
  /** What will happen: "Removes Sam from 2 flights and room 311." */
  consequence: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'danger' | 'lime';
  onConfirm: () => void;
  busy?: boolean;
  error?: string;
};

export function ConfirmSheet({
  consequence,
  confirmLabel,
  cancelLabel = 'Cancel',
  variant = 'danger',
  onConfirm,
  onClose,
  busy,
  error,
  ...sheet
}: Props): ReactElement {
  const buttons = (
    <>
      <ActionButton variant={variant} label={confirmLabel} busy={busy} onPress={onConfirm} />
      <ActionButton variant="outline" label={cancelLabel} disabled={busy} onPress={onClose} />
    </>
  );
  return (
    <Sheet {...sheet} onClose={busy ? noop : onClose} footer={buttons}>
      <Words>{consequence}</Words>
      {error ? <Callout tone="alarm" title={error} /> : null}
    </Sheet>
  );
}
