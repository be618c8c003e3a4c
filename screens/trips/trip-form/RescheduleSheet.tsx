import { sortBy } from 'es-toolkit';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';

import { MovedTile } from '@/components/cards/MovedTile';
import { Sheet } from '@/components/sheets/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { ListRow } from '@/components/ui/ListRow';
import { LongList } from '@/components/ui/LongList';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Words } from '@/components/ui/Words';
import type { ItemFate } from '@/data/itinerary/planMoves';
import type { Item } from '@/data/itinerary/records';
import { isOutsideDates } from '@/data/itinerary/times';
import { dotted } from '@/data/text/join';
import { countOf, countOfPeople } from '@/data/text/plural';
import { formatDay, formatDayRange } from '@/data/time/words';
import { dayAt, wallTimeAt } from '@/data/time/zoned';
import type { TripFields } from '@/data/trips/records';
import { fateMatters, rescheduled } from '@/data/trips/rescheduling';
import { dayNumberOf } from '@/data/trips/status';
import { useNow } from '@/hooks/useNow';
import type { SheetState } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

type PreviewProps = { edited: TripFields; fate: ItemFate; onChooseFate: (fate: ItemFate) => void };

type Props = SheetState & PreviewProps & { people: number; onConfirm: (tell: boolean) => void };

const fates = [
  { value: 'move', label: 'Move items along' },
  { value: 'keep', label: 'Keep them' },
] as const;

const meanings: Record<ItemFate, string> = {
  move: 'Each item keeps its day of the trip and its time on the clock.',
  keep: 'Each item stays at the very moment that it has now.',
};

/** Shows what new dates or a new zone do to every item, before anything is saved. */
export function RescheduleSheet({
  visible,
  onClose,
  people,
  onConfirm,
  ...preview
}: Props): ReactElement {
  const { trip } = useTrip();
  const today = dayAt(useNow(), trip.timeZone);
  const [before, after] = [trip, preview.edited].map(({ startDate, endDate }) =>
    formatDayRange(startDate, endDate, today),
  );
  return (
    <Sheet
      visible={visible}
      scroll={false}
      eyebrow="What happens to the itinerary"
      title={before === after ? 'A new time zone' : `${before} → ${after}`}
      footer={
        <>
          {people > 0 && (
            <ActionButton
              icon={Megaphone}
              label={`Save and tell ${countOfPeople(people)}`}
              onPress={() => onConfirm(true)}
            />
          )}
          <ActionButton
            variant={people > 0 ? 'outline' : 'lime'}
            label={people > 0 ? 'Save without telling' : 'Save trip'}
            onPress={() => onConfirm(false)}
          />
        </>
      }
      onClose={onClose}
    >
      <Preview {...preview} />
    </Sheet>
  );
}

function Preview({ edited, fate, onChooseFate }: PreviewProps): ReactElement {
  const { trip, records } = useTrip();
  const items = sortBy(rescheduled(records.item, trip, edited, fate), ['startAt']);
  const outside = items.filter((item) => isOutsideDates(edited, item));

  function renderRow(item: Item): ReactElement {
    const was = wallTimeAt((records.item[item.id] ?? item).startAt, trip.timeZone);
    const will = wallTimeAt(item.startAt, edited.timeZone);
    return (
      <ListRow
        leading={<MovedTile was={was.time} now={will.time} isUnknown={item.timing === 'unknown'} />}
        title={item.title}
        alert={outside.includes(item) ? 'Outside the dates' : undefined}
        detail={dotted(
          was.day === will.day
            ? formatDay(will.day)
            : `${formatDay(was.day)} → ${formatDay(will.day)}`,
          dayNumberOf(edited, will.day),
        )}
      />
    );
  }

  return (
    <LongList
      rows={items}
      keyOf={({ id }) => id}
      renderRow={renderRow}
      empty={<Callout title="Nothing is planned yet" />}
      header={
        <>
          {fateMatters(trip, edited) && (
            <SegmentBar segments={fates} value={fate} onChange={onChooseFate} />
          )}
          <Words variant="quiet">{meanings[fateMatters(trip, edited) ? fate : 'keep']}</Words>
          {outside.length > 0 && (
            <Callout
              tone="alarm"
              title={`${countOf(outside.length, 'item falls', 'items fall')} outside the dates`}
              detail="Nothing is deleted or hidden, and everything can still be edited."
            />
          )}
        </>
      }
    />
  );
}
