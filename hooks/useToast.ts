import { noop } from 'es-toolkit';
import { createContext, useContext } from 'react';

export type ToastMessage = { message: string; onUndo?: () => void };

export const ToastContext = createContext<(toast: ToastMessage) => void>(noop);

export const useToast = (): ((toast: ToastMessage) => void) => useContext(ToastContext);
