import { noop, pull } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef } from 'react';

type OpenSheet = { dismiss: () => Promise<void> };

/** In order of opening. */
const openSheets: OpenSheet[] = [];

/** Closes one sheet at a time, topmost first, since iOS cannot dismiss a modal beneath another. */
export async function dismissOpenSheets(): Promise<void> {
  for (const sheet of [...openSheets].reverse()) {
    if (openSheets.includes(sheet)) await sheet.dismiss();
  }
}

/**
 * Registers a sheet with `dismissOpenSheets` while `isVisible` is true. Returns the function that
 * the sheet must call once it has been dismissed.
 */
export function useSheetRegistration(isVisible: boolean, onClose: () => void): () => void {
  const resolveDismissal = useRef(noop);
  const dismissSheet = useEffectEvent(
    () =>
      new Promise<void>((resolve) => {
        resolveDismissal.current = resolve;
        onClose();
      }),
  );

  useEffect(() => {
    if (!isVisible) return undefined;
    const sheet: OpenSheet = { dismiss: () => dismissSheet() };
    openSheets.push(sheet);
    return () => void pull(openSheets, [sheet]);
  }, [isVisible]);

  // A sheet that unmounts reports no dismissal.
  useEffect(() => () => resolveDismissal.current(), []);

  return () => resolveDismissal.current();
}
