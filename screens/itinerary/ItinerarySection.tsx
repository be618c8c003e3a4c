import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useMemo } from 'react';

import { ItemRow } from '@/components/cards/ItemRow';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import type { Item } from '@/data/itinerary/records';
import { isOnNow, plannedDays } from '@/data/itinerary/schedule';
import { itemTypeNames } from '@/data/itinerary/words';
import { describeAudience, isForEveryone } from '@/data/people/audience';
import { dotted } from '@/data/text/join';
import type { Day } from '@/data/time/day';
import { formatDayFrom } from '@/data/time/words';
import { dayAt } from '@/data/time/zoned';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';

import { Spotlight } from '../desk/Spotlight';

type Row = { day: Day; item?: Item; isLastOfDay?: boolean };

export function ItinerarySection(): ReactElement {
  const { navigate } = useNavigation();
  const now = useNow();
  const { tripId, trip, records, amAdmin } = useTrip();
  const rows = useMemo(
    () =>
      plannedDays(records.item, trip.timeZone).flatMap(({ day, items }): Row[] => [
        { day },
        ...items.map((item) => ({ day, item, isLastOfDay: item === items.at(-1) })),
      ]),
    [records.item, trip.timeZone],
  );

  const renderRow = ({ day, item, isLastOfDay }: Row): ReactElement =>
    item ? (
      <ItemRow
        item={item}
        zone={trip.timeZone}
        isOn={isOnNow(item, now)}
        detail={dotted(
          item.venueName || itemTypeNames[item.type],
          !isForEveryone(item.audience) && describeAudience(item.audience, records.member),
        )}
        hairline={!isLastOfDay}
        onPress={() => navigate('ItemDetail', { tripId, itemId: item.id })}
      />
    ) : (
      <GroupLabel
        label={formatDayFrom(dayAt(now, trip.timeZone), day)}
        note={`${trip.city} time`}
      />
    );

  return (
    <LongList
      rows={rows}
      keyOf={({ day, item }) => item?.id ?? day}
      typeOf={({ item }) => (item ? 'item' : 'day')}
      renderRow={renderRow}
      header={<Spotlight />}
      empty={
        <NothingYet
          icon={CalendarDays}
          title="Nothing planned yet"
          detail={
            amAdmin
              ? 'Start with the main event, then add the transfers and meals around it.'
              : 'The plan will appear here as your organiser adds to it.'
          }
          action={
            amAdmin
              ? { label: 'Add the first item', onPress: () => navigate('ItemEditor', { tripId }) }
              : undefined
          }
        />
      }
    />
  );
}
