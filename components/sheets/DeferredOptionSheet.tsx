import { type ComponentProps, type ReactElement, useRef } from 'react';

import { OptionSheet } from './OptionSheet';

type Props = Omit<ComponentProps<typeof OptionSheet<string>>, 'onGone'>;

/** Calls `onChoose` only after the sheet is dismissed, since iOS cannot present another before then. */
export function DeferredOptionSheet({ onChoose, ...sheet }: Props): ReactElement {
  const chosenValue = useRef<string>(undefined);

  function reportChoice(): void {
    if (chosenValue.current !== undefined) onChoose(chosenValue.current);
    chosenValue.current = undefined;
  }

  return (
    <OptionSheet
      {...sheet}
      onChoose={(value) => (chosenValue.current = value)}
      onGone={reportChoice}
    />
  );
}
