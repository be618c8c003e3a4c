import { itemEdit } from '@/test/support/edits';
import { flyingTrip } from '@/test/support/flights';
import { june } from '@/test/support/samples';

import { HOUR, MINUTE } from '../../time/instant';
import { formatMoment } from '../../time/words';

/** A race at 15:00 on the 6th, with coaches for everyone and a lunch for Mira tied to it. */
export function raceDay() {
  const trip = flyingTrip();
  const [mira, tom] = [trip.join('Mira'), trip.join('Tom')];
  const race = trip.addItem({ endAt: june(6, '17:00'), gatesLead: 130 });
  const tie = (title, startAt, more) =>
    trip.addItem({ title, type: 'meal', startAt, fixtureId: race, ...more });
  const coaches = tie('Coaches', june(6, '11:20'), { type: 'transfer', meetAt: june(6, '11:05') });
  const lunch = tie('Lunch', june(6, '12:30'), { endAt: june(6, '14:00'), audience: [mira.key] });

  return Object.assign(trip, {
    mira,
    tom,
    race,
    coaches,
    lunch,
    tie,
    change(changes, following) {
      trip.now += MINUTE;
      return trip.send('item.edit', { ...itemEdit(trip.records, race, changes), ...following });
    },
    startOf: (id) => formatMoment(trip.records.item[id].startAt, 'Europe/Monaco'),
  });
}

/** The race's two hours from a new start. */
export const from = (date, time) => ({
  startAt: june(date, time),
  endAt: june(date, time) + 2 * HOUR,
});

export const POSTPONED = { state: 'cancelled', isPostponed: true };
export const BACK_ON = { state: 'published', isPostponed: false };
