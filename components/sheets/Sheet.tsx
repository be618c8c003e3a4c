import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { Modal, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ColumnWidthContext } from '../ui/SideBySide';
import { useSheetRegistration } from './openSheets';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

type Props = SheetPanelProps & {
  /** Called once the sheet has left the screen. */
  onGone?: () => void;
};

/** What every kind of sheet takes. */
export type SheetBasics = Pick<Props, 'visible' | 'onClose' | 'onGone' | 'eyebrow' | 'title'>;

export function Sheet({ onGone, ...panel }: Props): ReactElement {
  const { visible, title, onClose } = panel;
  const isMotionReduced = useReducedMotion();
  const wasVisible = useRef(false);
  const reportDismissal = useSheetRegistration(visible, onClose);

  function handleDismiss(): void {
    onGone?.();
    reportDismissal();
  }
  const handleAndroidDismiss = useEffectEvent(handleDismiss);

  useEffect(() => {
    // Android's Modal goes at once and never calls onDismiss.
    if (wasVisible.current && Platform.OS === 'android') handleAndroidDismiss();
    wasVisible.current = visible;
  }, [visible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      visible={visible}
      onRequestClose={() => onClose()}
      onDismiss={handleDismiss}
    >
      {/* A sheet is full width, even if the control that renders it is in a column. */}
      <ColumnWidthContext value={null}>
        <SheetPanel {...panel} />
      </ColumnWidthContext>
    </Modal>
  );
}
