import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Words } from '@/components/ui/Words';
import { changeMessage } from '@/data/itinerary/changes';
import type { Item } from '@/data/itinerary/records';
import { countOfPeople } from '@/data/text/plural';
import { recipientsOf } from '@/data/updates/recipients';
import { useAttempt } from '@/hooks/useAttempt';
import { useTrip } from '@/hooks/useTrip';
import { askAfterOutbox } from '@/store/tripRequests';

export function TellButton({ item }: { item: Item }): ReactElement | null {
  const { tripId, trip, records, me } = useTrip();
  const people = recipientsOf({ audience: item.audience, createdBy: me.id }, records).length;
  const message = item.change?.isTold ? undefined : changeMessage(item, trip.timeZone);
  // Given the message, so that a try after a further change is not taken for a repeat.
  const telling = useAttempt((_message: string, id) =>
    askAfterOutbox(tripId, { name: 'item.tell', input: { itemId: item.id } }, id),
  );
  if (!message || people === 0) return null;

  return (
    <>
      <ActionButton
        compact
        icon={Megaphone}
        label={`Tell ${countOfPeople(people)}`}
        busy={telling.busy}
        onPress={() => telling.run(message)}
      />
      {telling.problem && (
        <Words role="alert" variant="label" tone="alarm">
          {telling.problem.message}
        </Words>
      )}
    </>
  );
}
