import { useNavigation } from '@react-navigation/native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, memo, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemRow } from '@/components/cards/ItemRow';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { Callout } from '@/components/ui/Callout';
import { DragList } from '@/components/ui/DragList';
import { GroupLabel } from '@/components/ui/GroupLabel';
import type { DragPage } from '@/components/ui/useDragScroll';
import { describePlacesFor } from '@/data/experiences/words';
import { type Entry, type PlannedDay, startingItems } from '@/data/itinerary/days';
import { isInTimeOrder } from '@/data/itinerary/order';
import { planSeenIn } from '@/data/itinerary/planMoves';
import type { Item } from '@/data/itinerary/records';
import { formatDay, formatDayFrom } from '@/data/time/words';
import { dayAt } from '@/data/time/zoned';
import { describeDay } from '@/data/trips/status';
import { useNow } from '@/hooks/useNow';
import { useQueue } from '@/hooks/useQueue';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';
import { space } from '@/theme';

import { WaitingMark } from '../../desk/WaitingMark';
import { useReorder } from '../useReorder';

type Props = { planned: PlannedDay; page: DragPage };

const keyOf = ({ item, part }: Entry): string => `${item.id} ${part}`;

export const DayBlock = memo(function DayBlock({
  planned: { day, entries },
  page,
}: Props): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, trip, records, me, canEdit } = useTrip();
  const [now, queue, sheets] = [useNow(), useQueue(), useSheets<'steps'>()];
  const items = startingItems(entries);
  const { moveTo, stepsFor } = useReorder(day, items);
  const [held, setHeld] = useState<Item>();

  const renderRow = (entry: Entry, handle?: ReactNode): ReactElement => (
    <ItemRow
      entry={entry}
      roster={records}
      zone={trip.timeZone}
      now={now}
      detail={describePlacesFor(me, entry.item, records, now)}
      trailing={handle}
      hairline={entry !== entries.at(-1)}
      onPress={() => navigate('ItemDetail', { tripId, itemId: entry.item.id })}
    >
      <WaitingMark id={entry.item.id} />
    </ItemRow>
  );

  function offerSteps({ item }: Entry): void {
    setHeld(item);
    sheets.open('steps');
  }

  return (
    <View style={styles.day}>
      <GroupLabel
        label={formatDayFrom(dayAt(now, trip.timeZone), day)}
        note={describeDay(trip, day)}
      />
      {canEdit && items.length > 1 ? (
        <DragList
          rows={entries}
          keyOf={keyOf}
          handleLabelOf={({ item, part }) =>
            part === 'start' ? `Reorder ${item.title}` : undefined
          }
          renderRow={renderRow}
          page={page}
          onDrop={({ item }, reordered) => moveTo(item.id, startingItems(reordered).indexOf(item))}
          onTapHandle={offerSteps}
        />
      ) : (
        <View>
          {entries.map((entry) => (
            <Fragment key={keyOf(entry)}>{renderRow(entry)}</Fragment>
          ))}
        </View>
      )}
      {entries.length === 0 && (
        <Callout
          title="Nothing planned"
          action={
            canEdit
              ? {
                  icon: Plus,
                  label: `Plan ${formatDay(day, 'weekdayAndDate')}`,
                  onPress: () => navigate('ItemEditor', { tripId, day }),
                }
              : undefined
          }
        />
      )}
      {canEdit && !isInTimeOrder(items) && (
        <Callout
          icon={ArrowDownUp}
          title="Out of time order"
          action={{
            label: 'Sort by time',
            onPress: () => queue({ name: 'item.sortDay', input: { day, seen: planSeenIn(trip) } }),
          }}
        />
      )}
      {held && (
        <MenuSheet {...sheets.props('steps')} title={held.title} actions={stepsFor(held.id)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ day: { gap: space.xs, paddingBottom: space.md } });
