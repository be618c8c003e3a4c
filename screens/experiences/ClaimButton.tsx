import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { checkIsOpen, claimOf, hasPlace, placesLeft } from '@/data/experiences/claims';
import type { Experience } from '@/data/experiences/records';
import type { Item } from '@/data/itinerary/records';
import { useAttempt } from '@/hooks/useAttempt';
import { useNow } from '@/hooks/useNow';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';
import { askServer } from '@/store/tripRequests';

import { ConfirmCommand } from '../shared/ConfirmCommand';

/** A traveller's way to claim a place or wait for one, and to give either up. */
export function ClaimButton({
  item,
  experience,
}: {
  item: Item;
  experience: Experience;
}): ReactElement {
  const { tripId, records, me, isViewingAs } = useTrip();
  const [now, sheets] = [useNow(), useSheets<'giveUp'>()];
  const input = { itemId: item.id };
  const claiming = useAttempt((_input: void, id) =>
    askServer(tripId, { name: 'place.claim', input }, id),
  );
  const claim = claimOf(records, item.id, me.id);

  if (!claim) {
    const closed = checkIsOpen(item, experience, now);
    return (
      <>
        {claiming.problem && <Callout tone="alarm" title={claiming.problem.message} />}
        <ActionButton
          label={
            closed?.refusal ??
            (placesLeft(experience) > 0 ? 'Claim a place' : 'Join the waiting list')
          }
          busy={claiming.busy}
          disabled={isViewingAs || closed !== undefined}
          onPress={() => claiming.run()}
        />
      </>
    );
  }

  const label = hasPlace(claim) ? 'Give up my place' : 'Leave the waiting list';
  return (
    <>
      <ActionButton
        variant="outline"
        label={label}
        disabled={isViewingAs || now >= item.startAt}
        onPress={() => sheets.open('giveUp')}
      />
      <ConfirmCommand
        {...sheets.props('giveUp')}
        eyebrow={item.title}
        title={hasPlace(claim) ? 'Give up your place?' : 'Leave the waiting list?'}
        consequence="Whoever is next moves up. If you change your mind, you start from the back."
        confirmLabel={label}
        order={{ name: 'place.giveUp', input }}
      />
    </>
  );
}
