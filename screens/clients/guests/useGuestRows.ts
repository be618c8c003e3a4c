import { useMemo } from 'react';

import { type GuestSection, guestSections, type GuestView } from '@/data/clients/guestLists';
import type { Member } from '@/data/people/records';
import { useTrip } from '@/hooks/useTrip';

/** Each section's heading, then its people. `only` is member ids with commas between. */
export function useGuestRows(view: GuestView, only = ''): (GuestSection | Member)[] {
  const { records } = useTrip();
  return useMemo(() => {
    const wanted = new Set(only.split(','));
    return guestSections(records, view).flatMap((section) => {
      const people = section.people.filter(({ id }) => !only || wanted.has(id));
      return people.length === 0 ? [] : [section, ...people];
    });
  }, [records, view, only]);
}
