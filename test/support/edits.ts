import { editBetween } from '@/data/frame/edit';
import { fieldsOf } from '@/data/itinerary/fields';
import { tripFieldsOf } from '@/data/trips/schema';
import { tripOf } from '@/data/trips/trip';

// What the editors send when someone who sees these records makes these changes.

const editOf = (before, changes) => editBetween(before, { ...before, ...changes });

export const itemEdit = ({ item, supplier }, itemId, changes) => ({
  itemId,
  ...editOf(fieldsOf(item[itemId], supplier[itemId]), changes),
});

export const tripEdit = (records, changes, items = 'move') => ({
  items,
  ...editOf(tripFieldsOf(tripOf(records)), changes),
});
