import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { Toast } from '@/components/ui/Toast';
import { SECOND } from '@/data/time/instant';
import { ToastContext, type ToastMessage } from '@/hooks/useToast';

const TIME_TO_READ = 3 * SECOND;
const TIME_TO_UNDO = 8 * SECOND;

/** Above the navigator, so that a toast outlives the screen that raised it. */
export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastMessage>();

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(undefined), toast.onUndo ? TIME_TO_UNDO : TIME_TO_READ);
    return () => clearTimeout(timer);
  }, [toast]);

  function undo(): void {
    setToast(undefined);
    toast?.onUndo?.();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Toast message={toast.message} action={toast.onUndo && { label: 'Undo', onPress: undo }} />
      )}
    </ToastContext>
  );
}
