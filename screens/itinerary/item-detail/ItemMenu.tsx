import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Copy from 'lucide-react-native/icons/copy';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { type MenuAction, MenuSheet } from '@/components/sheets/MenuSheet';
import { fieldsOf } from '@/data/itinerary/fields';
import { itemsStartingOn } from '@/data/itinerary/order';
import { planSeenIn } from '@/data/itinerary/planMoves';
import type { Item } from '@/data/itinerary/records';
import { passesTo } from '@/data/passes/passes';
import { countOfPasses } from '@/data/passes/words';
import { countOf } from '@/data/text/plural';
import { formatDay } from '@/data/time/words';
import { dayAt } from '@/data/time/zoned';
import { useQueue } from '@/hooks/useQueue';
import type { Sheets } from '@/hooks/useSheets';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';

import { useHistoryAction } from '../../desk/history/useHistoryAction';
import { useGoBack } from '../../shared/useGoBack';
import { useReorder } from '../useReorder';
import { type DaysChoice, OtherDaysSheet } from './OtherDaysSheet';
import { useItemEdit } from './useItemEdit';

export type ItemSheet = 'menu' | 'move' | 'repeat';

type Props = {
  item: Item;
  sheets: Sheets<ItemSheet>;
  /** A fixture has its own ways to move, and to be called off or put back on. */
  onMove?: () => void;
  stateActions?: MenuAction[];
};

export function ItemMenu({
  item,
  sheets,
  onMove = () => sheets.open('move'),
  stateActions,
}: Props): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, trip, records } = useTrip();
  const [queue, toast, goBack, edit] = [useQueue(), useToast(), useGoBack(), useItemEdit(item)];
  const day = dayAt(item.startAt, trip.timeZone);
  const { stepsFor } = useReorder(day, itemsStartingOn(day, records.item, trip.timeZone));
  const { id: itemId, sortIndex, state, change, isOffWithFixture, edits } = item;
  const seen = planSeenIn(trip);
  const history = useHistoryAction(itemId);

  async function remove(): Promise<void> {
    const fields = fieldsOf(item, records.supplier[itemId]);
    const { length: passes } = passesTo(records, itemId);
    goBack();
    if (!(await queue({ name: 'item.delete', input: { itemId } }))) return;
    toast({
      message: `Deleted ${item.title}${passes > 0 ? `, with ${countOfPasses(passes)}` : ''}`,
      onUndo: () =>
        queue({
          name: 'item.restore',
          input: { itemId, fields, sortIndex, change, isOffWithFixture, edits, seen },
        }),
    });
  }

  function move({ days: [day], times: [times] }: DaysChoice): void {
    if (day && times) void edit(times, `Moved to ${formatDay(day)}`);
  }

  async function repeat({ days, pass }: DaysChoice): Promise<void> {
    const isTaken = await queue({ name: 'item.repeat', input: { itemId, days, pass, seen } });
    if (isTaken) toast({ message: `Repeated on ${countOf(days.length, 'more day')}` });
  }

  return (
    <>
      <MenuSheet
        {...sheets.props('menu')}
        title={item.title}
        actions={compact([
          {
            icon: Copy,
            label: 'Duplicate',
            onPress: () => navigate('ItemEditor', { tripId, copyOf: itemId }),
          },
          { icon: Repeat, label: 'Repeat on other days', onPress: () => sheets.open('repeat') },
          { icon: CalendarClock, label: 'Move to another day', onPress: onMove },
          ...stepsFor(itemId, (message) => toast({ message })),
          ...(stateActions ?? [
            state === 'published' && {
              icon: Ban,
              label: 'Cancel item',
              onPress: () =>
                edit({ state: 'cancelled', isPostponed: false }, 'Cancelled, and still shown'),
            },
            state === 'cancelled' && {
              icon: Undo,
              label: 'Put it back on',
              onPress: () => edit({ state: 'published', isPostponed: false }, 'Back on'),
            },
          ]),
          history,
          { icon: Trash, label: 'Delete', danger: true, onPress: remove },
        ])}
      />
      <OtherDaysSheet
        {...sheets.props('move')}
        item={item}
        title="Move to another day"
        confirmLabel="Move"
        onConfirm={move}
      />
      <OtherDaysSheet
        {...sheets.props('repeat')}
        item={item}
        title="Repeat on other days"
        confirmLabel="Repeat"
        many
        onConfirm={repeat}
      />
    </>
  );
}
