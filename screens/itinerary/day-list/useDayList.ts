import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useMemo, useState } from 'react';

import { type PlannedDay, plannedDays } from '@/data/itinerary/days';
import { isOnNow } from '@/data/itinerary/schedule';
import type { Day } from '@/data/time/day';
import type { Instant } from '@/data/time/instant';
import { dayAt } from '@/data/time/zoned';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

type DayList = {
  allDays: Day[];
  today: Day;
  firstDay: Day;
  /** From the first day on, so that opening on any day costs the same. */
  shown: PlannedDay[];
  dayInView: Day;
  jumpTo: (day: Day) => void;
  onScroll: (offset: number) => void;
};

/** A day of which only about one row still shows has given way to the next. */
const LAST_GLIMPSE = 88;

/** Today if it is there, though not while last night's party is still on, and else the first day. */
function openingDay(days: PlannedDay[], today: Day, now: Instant): PlannedDay | undefined {
  const index = days.findIndex(({ day }) => day === today);
  const yesterday = days[index - 1];
  const runsOn = yesterday?.entries.some(({ item, nights }) => nights === 1 && isOnNow(item, now));
  return runsOn ? yesterday : (days[index] ?? days[0]);
}

export function useDayList(
  asked: Day | undefined,
  list: RefObject<FlashListRef<PlannedDay> | null>,
): DayList {
  const navigation = useNavigation<ScreenProps<'TripHome'>['navigation']>();
  const { trip, records } = useTrip();
  const now = useNow();
  const today = dayAt(now, trip.timeZone);
  const days = useMemo(() => plannedDays(records.item, trip), [records.item, trip]);
  const firstDay =
    (days.find(({ day }) => day === asked) ?? openingDay(days, today, now))?.day ?? today;
  const shown = useMemo(() => days.filter(({ day }) => day >= firstDay), [days, firstDay]);
  const [scrolled, setScrolled] = useState({ from: firstDay, to: firstDay });
  const dayInView = scrolled.from === firstDay ? scrolled.to : firstDay;

  return {
    allDays: days.map(({ day }) => day),
    today,
    firstDay,
    shown,
    dayInView,
    jumpTo(day) {
      navigation.setParams({ day });
      setScrolled({ from: day, to: day });
      list.current?.scrollToOffset({ offset: 0, animated: false });
    },
    onScroll(offset) {
      const index = Math.max(0, list.current?.getFirstVisibleIndex() ?? 0);
      const { y = 0, height = 0 } = list.current?.getLayout(index) ?? {};
      // In a browser, a list that lies under another screen measures nothing.
      if (height === 0) return;
      const showing = (list.current?.getFirstItemOffset() ?? 0) + y + height - offset;
      const to = ((showing < LAST_GLIMPSE && shown[index + 1]) || shown[index])?.day ?? firstDay;
      if (to !== dayInView) setScrolled({ from: firstDay, to });
    },
  };
}
