import { useMemo } from 'react';

import { type ComparedList, compareList } from '@/data/lists/importing/plan';
import { type ImportReview, reviewImport } from '@/data/lists/importing/review';
import { readPeople } from '@/data/lists/reading/people';
import { useTrip } from '@/hooks/useTrip';

import type { ImportDraft } from './draft';

/** It follows the trip, so what is saved is what was on the screen. Ticking a row reads nothing again. */
export function useReview(draft: ImportDraft): ComparedList & ImportReview {
  const {
    records,
    me,
    trip: { startDate, endDate },
  } = useTrip();
  const { sheet, layout, country, fixes, identities, hotel, makesHosts, unticked, makesSpace } =
    draft;

  const reading = useMemo(
    () => readPeople(sheet, layout, { homeCountry: country, startDate, endDate }, fixes),
    [sheet, layout, country, startDate, endDate, fixes],
  );
  const list = useMemo(
    () => compareList(records, me, reading, { identities, hotel, makesHosts }),
    [records, me, reading, identities, hotel, makesHosts],
  );
  return useMemo(
    () => ({ ...list, ...reviewImport(records, list, { unticked, makesSpace }) }),
    [records, list, unticked, makesSpace],
  );
}
