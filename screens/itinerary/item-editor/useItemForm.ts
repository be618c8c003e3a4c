import type { OfflineCommandName, Order } from '@/data/frame/commands';
import { editBetween } from '@/data/frame/edit';
import {
  blankItemForm,
  fieldsOf,
  type ItemForm,
  itemFormOf,
  itemFormSchema,
  likelyDay,
} from '@/data/itinerary/form';
import type { Item, ItemFields } from '@/data/itinerary/records';
import { type Fields, useFields } from '@/hooks/useFields';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import { queueCommand } from '@/store/outbox/queueCommand';

import { useGoBack } from '../../shared/useGoBack';

const orderFor = (fields: ItemFields, opened: Item | undefined): Order<OfflineCommandName> =>
  opened
    ? { name: 'item.edit', input: { itemId: opened.id, ...editBetween(fieldsOf(opened), fields) } }
    : { name: 'item.add', input: fields };

export function useItemForm(opened: Item | undefined): Fields<ItemForm> {
  const { tripId, trip } = useTrip();
  const now = useNow();
  return useFields({
    schema: itemFormSchema(trip, opened),
    initial: opened ? itemFormOf(opened, trip.timeZone) : blankItemForm(likelyDay(trip, now)),
    send: (fields) => queueCommand(tripId, orderFor(fields, opened)),
    onDone: useGoBack(),
  });
}
