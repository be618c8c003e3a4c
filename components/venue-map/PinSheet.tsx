import { type ReactElement, useState } from 'react';

import type { Venue } from '@/data/map/place';

import { Sheet, type SheetBasics } from '../sheets/Sheet';
import { ActionButton } from '../ui/ActionButton';
import { SideBySide } from '../ui/SideBySide';
import { VenueMap } from '.';
import type { VenueMapProps } from './types';

type Props = SheetBasics &
  Pick<VenueMapProps, 'destination' | 'venues'> & {
    value: Venue;
    onChange: (venue: Venue) => void;
  };

/** Sets, moves or removes a venue's pin. A stray tap changes nothing until it is confirmed. */
export function PinSheet({
  destination,
  venues,
  value,
  onChange,
  onClose,
  ...sheet
}: Props): ReactElement {
  const [picked, setPicked] = useState<Venue>();
  const draft = picked ? { name: picked.name || value.name, place: picked.place } : value;

  function close(): void {
    setPicked(undefined);
    onClose();
  }

  function finish(venue: Venue): void {
    onChange(venue);
    close();
  }

  const buttons = (
    <SideBySide>
      {value.place && (
        <ActionButton
          variant="outline"
          label="Remove pin"
          onPress={() => finish({ ...value, place: null })}
        />
      )}
      <ActionButton label="Use this pin" disabled={!draft.place} onPress={() => finish(draft)} />
    </SideBySide>
  );

  return (
    <Sheet
      {...sheet}
      detail="Tap the spot, or move the map and pin its centre."
      scroll={false}
      footer={buttons}
      onClose={close}
    >
      <VenueMap destination={destination} venues={venues} chosen={draft} onPick={setPicked} />
    </Sheet>
  );
}
