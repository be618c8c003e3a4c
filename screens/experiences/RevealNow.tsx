import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Callout } from '@/components/ui/Callout';
import type { Item } from '@/data/itinerary/records';
import { useQueue } from '@/hooks/useQueue';
import { useSheets } from '@/hooks/useSheets';

/** Takes the place of a draft's Publish, since a surprise cannot be taken back. */
export function RevealNow({ item }: { item: Item }): ReactElement {
  const [queue, sheets] = [useQueue(), useSheets<'reveal'>()];
  const confirmation = sheets.props('reveal');

  function reveal(): void {
    confirmation.onClose();
    void queue({
      name: 'item.edit',
      input: { itemId: item.id, from: { state: 'draft' }, to: { state: 'published' } },
    });
  }

  return (
    <>
      <Callout
        icon={Gift}
        title="Kept from travellers"
        action={{ label: 'Reveal now', onPress: () => sheets.open('reveal') }}
      />
      <ConfirmSheet
        {...confirmation}
        variant="lime"
        eyebrow={item.title}
        title="Reveal the surprise now?"
        consequence="Everyone it is open to sees it straight away, and whoever has a place or can claim one is told."
        confirmLabel="Reveal it"
        onConfirm={reveal}
      />
    </>
  );
}
