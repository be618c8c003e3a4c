import { compact } from 'es-toolkit';
import { type ReactElement, useRef } from 'react';

import { type Option, OptionSheet } from '@/components/sheets/OptionSheet';
import { byName, rsvpNames } from '@/data/people/members';
import type { Member } from '@/data/people/records';
import type { SheetState } from '@/hooks/useSheets';

type Props = SheetState & {
  title: string;
  people: Member[];
  first?: Option;
  onChosen: (value: string) => void;
};

/** Reports its choice once it has gone, since iOS cannot show the next sheet any sooner. */
export function OtherPersonSheet({ people, first, onChosen, ...sheet }: Props): ReactElement {
  const chosen = useRef<string>(undefined);
  const options = sheet.visible
    ? byName(people).map(({ id, name, rsvp }) => ({
        value: id,
        label: name,
        detail: rsvpNames[rsvp],
      }))
    : [];

  function report(): void {
    if (chosen.current) onChosen(chosen.current);
    chosen.current = undefined;
  }

  return (
    <OptionSheet
      {...sheet}
      options={compact([first, ...options])}
      onChoose={(value) => (chosen.current = value)}
      onGone={report}
    />
  );
}
