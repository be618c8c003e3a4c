import type { ReactElement } from 'react';

import { MomentField } from '@/components/fields/MomentField';
import { CheckRow } from '@/components/ui/CheckRow';
import { type ItemForm, noEnd } from '@/data/itinerary/form';
import { endOf, followingStart } from '@/data/itinerary/formTimes';
import { plannableDays } from '@/data/itinerary/times';
import { type MomentChoice, noTime } from '@/data/time/momentChoice';
import type { Trip } from '@/data/trips/records';
import type { Fields } from '@/hooks/useFields';

const usualLabels = {
  start: { dayLabel: 'Day', timeLabel: 'Starts' },
  end: { dayLabel: 'End day', timeLabel: 'Ends' },
};
const hotelLabels = {
  start: { dayLabel: 'Arrive', timeLabel: 'Check-in' },
  end: { dayLabel: 'Leave', timeLabel: 'Check-out' },
};

export function WhenFields({
  form: { field, values },
  trip,
}: {
  form: Fields<ItemForm>;
  trip: Trip;
}): ReactElement {
  const labels = values.type === 'hotel' ? hotelLabels : usualLabels;
  const shared = { zone: trip.timeZone, days: plannableDays(trip) };
  const [start, end, toConfirm] = [field('startAt'), field('endAt'), field('isToConfirm')];
  function moveStart(change: Partial<MomentChoice>): void {
    const startAt = { ...start.value, ...change };
    const { endAt, meetAt } = followingStart(values, startAt);
    start.onChange(startAt);
    end.onChange(endAt);
    field('meetAt').onChange(meetAt);
  }

  return (
    <>
      <MomentField
        {...start}
        {...shared}
        {...labels.start}
        onChange={moveStart}
        onClear={toConfirm.value ? () => start.onChange({ ...start.value, ...noTime }) : undefined}
      />
      <MomentField
        {...end}
        {...shared}
        {...labels.end}
        value={endOf(values)}
        suggested={start.value.time || undefined}
        onChange={(change) => end.onChange({ ...end.value, ...change })}
        onClear={() => end.onChange(noEnd)}
      />
      <CheckRow
        title="Time to be confirmed"
        hairline={false}
        checked={toConfirm.value}
        onChange={toConfirm.onChange}
      />
    </>
  );
}
