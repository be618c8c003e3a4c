import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useRef, useState } from 'react';

import { DayStrip } from '@/components/cards/DayStrip';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import type { PlannedDay } from '@/data/itinerary/days';
import type { Day } from '@/data/time/day';
import { useTrip } from '@/hooks/useTrip';

import { Spotlight } from '../../desk/Spotlight';
import { DayBlock } from './DayBlock';
import { useDayList } from './useDayList';

export function ItinerarySection({ day }: { day?: Day }): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, records, canEdit } = useTrip();
  const list = useRef<FlashListRef<PlannedDay>>(null);
  const { allDays, today, firstDay, shown, dayInView, jumpTo, onScroll } = useDayList(day, list);
  const [isDragging, setDragging] = useState(false);
  const hasItems = Object.keys(records.item).length > 0;

  return (
    <>
      {hasItems && allDays.length > 1 && (
        <DayStrip days={allDays} today={today} value={dayInView} onChange={jumpTo} />
      )}
      <LongList
        key={firstDay}
        ref={list}
        rows={hasItems ? shown : []}
        keyOf={(planned) => planned.day}
        renderRow={(planned) => (
          <DayBlock key={planned.day} planned={planned} onDragging={setDragging} />
        )}
        scrollEnabled={!isDragging}
        onScroll={onScroll}
        header={<Spotlight />}
        empty={
          <NothingYet
            icon={CalendarDays}
            title="Nothing planned yet"
            detail={
              canEdit
                ? 'Start with the main event, then add the transfers and meals around it.'
                : 'The plan will appear here as your organiser adds to it.'
            }
            action={
              canEdit
                ? { label: 'Add the first item', onPress: () => navigate('ItemEditor', { tripId }) }
                : undefined
            }
          />
        }
      />
    </>
  );
}
