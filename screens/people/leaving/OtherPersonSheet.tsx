import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { DeferredOptionSheet } from '@/components/sheets/DeferredOptionSheet';
import type { Option } from '@/components/sheets/OptionSheet';
import { byName, rsvpNames } from '@/data/people/members';
import type { Member } from '@/data/people/records';
import type { SheetState } from '@/hooks/useSheets';

type Props = SheetState & {
  title: string;
  people: Member[];
  first?: Option;
  onChosen: (value: string) => void;
};

export function OtherPersonSheet({ people, first, onChosen, ...sheet }: Props): ReactElement {
  const options = sheet.visible
    ? byName(people).map(({ id, name, rsvp }) => ({
        value: id,
        label: name,
        detail: rsvpNames[rsvp],
      }))
    : [];

  return (
    <DeferredOptionSheet {...sheet} options={compact([first, ...options])} onChoose={onChosen} />
  );
}
