import { useRef, useState } from 'react';

import type { OfflineCommandName, Order } from '@/data/frame/commands';
import { type Edit, editBetween } from '@/data/frame/edit';
import { fieldsOf, getDuplicateFields } from '@/data/itinerary/fields';
import { blankItemForm, type ItemForm, itemFormOf, itemFormSchema } from '@/data/itinerary/form';
import { editMovedAlong, moveSince, planSeenIn, timesMovedAlong } from '@/data/itinerary/planMoves';
import type { Item, ItemFields } from '@/data/itinerary/records';
import { dayToPlan } from '@/data/itinerary/times';
import { type Following, knockOnsOf } from '@/data/sport/fixtures/following';
import { dayAt } from '@/data/time/zoned';
import type { Trip } from '@/data/trips/records';
import { type Fields, useFields } from '@/hooks/useFields';
import { useNow } from '@/hooks/useNow';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { queueCommand } from '@/store/outbox/queueCommand';

import { useGoBack } from '../../shared/useGoBack';

type ItemEditing = {
  form: Fields<ItemForm>;
  /** The trip when the editor opened. The form's days and times are relative to it. */
  initialTrip: Trip;
  isGone: boolean;
  /** The item as it would be saved, once its times are in order. */
  foreseen: ItemFields | undefined;
  saveAndAddAnother: () => void;
  /** Set while saving would also change the items that are tied to this one. */
  knockOn?: { fixture: Item; edit: Edit<ItemFields>; onConfirm: (following: Following) => void };
};

export function useItemForm({ navigation, route }: ScreenProps<'ItemEditor'>): ItemEditing {
  const { itemId, copyOf, day: askedDay, then } = route.params;
  const { tripId, trip, records } = useTrip();
  const [now, toast, goBack] = [useNow(), useToast(), useGoBack()];
  const wantsAnother = useRef(false);
  const following = useRef<Following>({});

  // An edit is measured from the item as it was when opened, whatever arrives in the meantime.
  const [opened] = useState((): ItemFields | undefined => {
    const item = records.item[itemId ?? copyOf ?? ''];
    const fields = item && fieldsOf(item, records.supplier[item.id]);
    return copyOf && fields ? getDuplicateFields(fields) : fields;
  });
  const [initialTrip] = useState(trip);
  const schema = itemFormSchema(initialTrip, itemId ? opened : undefined);

  const seen = planSeenIn(initialTrip);
  const planMove = moveSince(trip, seen);
  // It may be about to become a surprise, so it is a draft until it has its places.
  const orderFor = (fields: ItemFields): Order<OfflineCommandName> =>
    itemId && opened
      ? {
          name: 'item.edit',
          input: { itemId, seen, ...editBetween(opened, fields), ...following.current },
        }
      : {
          name: 'item.add',
          input: {
            ...fields,
            state: then ? 'draft' : fields.state,
            seen,
            ...(copyOf && { copyOf }),
          },
        };

  const form = useFields({
    schema,
    initial: opened
      ? itemFormOf(opened, initialTrip.timeZone)
      : blankItemForm(dayToPlan(initialTrip, askedDay, now)),
    send: (fields) => queueCommand(tripId, orderFor(fields)),
    onDone(addedId, fields) {
      if (itemId) return goBack();
      if (then)
        return navigation.replace('PlacesEditor', { tripId, itemId: addedId, step: 'last' });
      const day = dayAt(timesMovedAlong(fields, planMove).startAt, trip.timeZone);
      if (!wantsAnother.current)
        return navigation.popTo('TripHome', { tripId, section: 'itinerary', day });
      navigation.replace('ItemEditor', { tripId, day });
      toast({ message: `Added ${fields.title}` });
    },
  });

  function save(another: boolean, chosen: Following = {}): void {
    wantsAnother.current = another;
    following.current = chosen;
    form.submit();
  }

  const parsedFields = schema.safeParse({
    ...form.values,
    title: form.values.title || 'Untitled',
  }).data;
  const was = records.item[itemId ?? ''];
  const formEdit = opened && parsedFields && editBetween(opened, parsedFields);
  const edit = was && formEdit && editMovedAlong(formEdit, was, planMove);

  return {
    form: { ...form, submit: () => save(false) },
    initialTrip,
    isGone: (itemId ?? copyOf) !== undefined && !opened,
    foreseen: parsedFields && timesMovedAlong(parsedFields, planMove),
    knockOn:
      was && edit && knockOnsOf(records, { was, now: { ...was, ...edit.to } }).length > 0
        ? { fixture: was, edit, onConfirm: (chosen) => save(false, chosen) }
        : undefined,
    saveAndAddAnother: () => save(true),
  };
}
