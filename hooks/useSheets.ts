import { useState } from 'react';

export type SheetState = { visible: boolean; onClose: () => void };

export type Sheets<Name> = { open: (name: Name) => void; props: (name: Name) => SheetState };

/** A screen's sheets, of which one at most is open. */
export function useSheets<Name extends string>(): Sheets<Name> {
  const [shown, setShown] = useState<Name>();
  return {
    open: setShown,
    props: (name) => ({
      visible: shown === name,
      onClose: () => setShown((current) => (current === name ? undefined : current)),
    }),
  };
}
