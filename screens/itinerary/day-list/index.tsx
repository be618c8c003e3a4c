import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayStrip } from '@/components/cards/DayStrip';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { useDragScroll } from '@/components/ui/useDragScroll';
import type { PlannedDay } from '@/data/itinerary/days';
import type { Day } from '@/data/time/day';
import { useTrip } from '@/hooks/useTrip';

import { Spotlight } from '../../desk/Spotlight';
import { useAskedHeadcount } from '../../updates/useAskedHeadcount';
import { DayBlock } from './DayBlock';
import { useDayList } from './useDayList';

type Props = { day?: Day; onDayInView: (day: Day) => void };

// One day can fill several screens, and the list's default is to mount two before it measures.
const ONE_DAY_PER_BATCH = { initialDrawBatchSize: 1 };

export function ItinerarySection({ day, onDayInView }: Props): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, records, canEdit } = useTrip();
  const list = useRef<FlashListRef<PlannedDay>>(null);
  const { allDays, today, firstDay, shown, dayInView, jumpTo, onScroll } = useDayList(day, list);
  const frame = useRef<View>(null);
  const { page, isDragging, noteScroll } = useDragScroll(list, frame);
  const askedHeadcountId = useAskedHeadcount()?.id;
  const hasItems = Object.keys(records.item).length > 0;

  useEffect(() => onDayInView(dayInView), [dayInView, onDayInView]);
  useEffect(() => noteScroll(0), [firstDay, noteScroll]);
  // The answer buttons are in the list header, which may be scrolled out of the viewport.
  useEffect(() => {
    if (askedHeadcountId) list.current?.scrollToOffset({ offset: 0, animated: true });
  }, [askedHeadcountId]);

  return (
    <>
      {hasItems && allDays.length > 1 && (
        <DayStrip days={allDays} today={today} value={dayInView} onChange={jumpTo} />
      )}
      <View ref={frame} collapsable={false} style={styles.frame}>
        <LongList
          key={firstDay}
          ref={list}
          rows={hasItems ? shown : []}
          keyOf={(planned) => planned.day}
          renderRow={(planned) => <DayBlock key={planned.day} planned={planned} page={page} />}
          overrideProps={ONE_DAY_PER_BATCH}
          scrollEnabled={!isDragging}
          onScroll={({ nativeEvent: { contentOffset } }) => {
            noteScroll(contentOffset.y);
            onScroll(contentOffset.y);
          }}
          header={<Spotlight day={firstDay} />}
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
                  ? {
                      label: 'Add the first item',
                      onPress: () => navigate('ItemEditor', { tripId }),
                    }
                  : undefined
              }
            />
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
