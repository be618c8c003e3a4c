import { useMemo, useState } from 'react';

import { type SharedLocation, locationsFrom } from '@/data/map/pings';
import type { Venue } from '@/data/map/place';
import { nextVisit, ownVisits, type Visit } from '@/data/map/visits';
import { keysOf } from '@/data/people/access';
import { countOfPeople } from '@/data/text/plural';
import type { Day } from '@/data/time/day';
import type { Instant } from '@/data/time/instant';
import { formatDayFrom } from '@/data/time/words';
import { dayAt } from '@/data/time/zoned';
import { describeDay, statusAt } from '@/data/trips/status';
import type { LastPings } from '@/hooks/useLastPings';
import { useTrip } from '@/hooks/useTrip';

export type MapRow =
  | { type: 'label'; key: string; label: string; note?: string }
  | { type: 'visit'; key: string; visit: Visit }
  | { type: 'location'; key: string; location: SharedLocation };

type MapSection = {
  days: Day[];
  /** Null for all of them. */
  day: Day | null;
  chooseDay: (day: Day | null) => void;
  visits: Visit[];
  venues: Venue[];
  next: Visit | undefined;
  locations: SharedLocation[];
  rows: MapRow[];
};

export function useMapSection(pings: LastPings['pings'], now: Instant): MapSection {
  const { trip, records, me } = useTrip();
  const today = dayAt(now, trip.timeZone);
  const all = useMemo(() => ownVisits(records, keysOf(me, records), trip), [records, me, trip]);
  const [chosen, chooseDay] = useState<Day | null>(() =>
    statusAt(trip, now) === 'active' ? (nextVisit(all, now)?.entry.day ?? today) : null,
  );
  const day = all.find((each) => each.day === chosen)?.day ?? null;
  const shown = useMemo(() => all.filter((each) => day === null || each.day === day), [all, day]);
  const visits = useMemo(() => shown.flatMap((each) => each.visits), [shown]);
  const locations = useMemo(
    () => locationsFrom(pings, records.member, me.id),
    [pings, records.member, me.id],
  );

  const rows = shown.flatMap((each): MapRow[] => [
    {
      type: 'label',
      key: each.day,
      label: formatDayFrom(today, each.day),
      note: describeDay(trip, each.day),
    },
    ...each.visits.map((visit): MapRow => ({
      type: 'visit',
      key: `${each.day} ${visit.entry.item.id} ${visit.entry.part}`,
      visit,
    })),
  ]);
  if (locations.length > 0) {
    rows.push(
      {
        type: 'label',
        key: 'people',
        label: 'Last shared locations',
        note: countOfPeople(locations.length),
      },
      ...locations.map((location): MapRow => ({
        type: 'location',
        key: location.member.id,
        location,
      })),
    );
  }

  return {
    days: all.map((each) => each.day),
    day,
    chooseDay,
    visits,
    venues: useMemo(() => visits.map(({ venue }) => venue), [visits]),
    next: nextVisit(all, now),
    locations,
    rows,
  };
}
