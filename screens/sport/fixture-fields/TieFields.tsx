import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ToggleRow } from '@/components/fields/ToggleRow';
import type { ItemForm } from '@/data/itinerary/form';
import type { ItemFields } from '@/data/itinerary/records';
import { fixturesOf } from '@/data/sport/fixtures/fixtures';
import { describeGap, describeStart } from '@/data/sport/fixtures/words';
import { dayAt } from '@/data/time/zoned';
import type { Fields } from '@/hooks/useFields';
import { useTrip } from '@/hooks/useTrip';

type Props = { form: Fields<ItemForm>; itemId?: string; foreseen?: ItemFields };

/** Offers to tie an item to a fixture on its day. */
export function TieFields({ form: { field, values }, itemId, foreseen }: Props): ReactElement {
  const { trip, records } = useTrip();
  // `foreseen` is on a different day from the form if the trip has moved since the editor opened.
  const day = foreseen ? dayAt(foreseen.startAt, trip.timeZone) : values.startAt.day;
  const offered = fixturesOf(records).filter(
    ({ id, startAt }) =>
      id !== itemId && (id === values.fixtureId || dayAt(startAt, trip.timeZone) === day),
  );

  return (
    <>
      {offered.map((fixture) => (
        <ToggleRow
          key={fixture.id}
          label={`Moves with ${fixture.title}`}
          detail={
            foreseen
              ? describeGap(foreseen, fixture, trip)
              : upperFirst(describeStart(fixture, trip))
          }
          value={values.fixtureId === fixture.id}
          onChange={(isTied) => field('fixtureId').onChange(isTied ? fixture.id : null)}
        />
      ))}
    </>
  );
}
