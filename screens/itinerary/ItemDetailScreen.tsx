import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Shirt from 'lucide-react-native/icons/shirt';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sportArt } from '@/components/art/sportArt';
import { ActionButton } from '@/components/ui/ActionButton';
import { SideBySide } from '@/components/ui/SideBySide';
import { FactRow } from '@/components/ui/FactRow';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { HeaderBand } from '@/components/ui/HeaderBand';
import { Page } from '@/components/ui/Page';
import { Words } from '@/components/ui/Words';
import { fieldsOf } from '@/data/itinerary/form';
import type { Item } from '@/data/itinerary/records';
import { isOnNow } from '@/data/itinerary/schedule';
import { describeSpan, itemTypeNames } from '@/data/itinerary/words';
import { describeAudience, namesIn } from '@/data/people/audience';
import { dotted } from '@/data/text/join';
import { formatDay, formatDuration } from '@/data/time/words';
import { wallTimeAt } from '@/data/time/zoned';
import { dayNumberOf } from '@/data/trips/status';
import { useNow } from '@/hooks/useNow';
import { useQueue } from '@/hooks/useQueue';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { SyncLine } from '../desk/SyncLine';
import { useGoBack } from '../shared/useGoBack';
import { ItemGone } from './ItemGone';

export function ItemDetailScreen({ navigation, route }: ScreenProps<'ItemDetail'>): ReactElement {
  const { itemId } = route.params;
  const { tripId, trip, records, amAdmin } = useTrip();
  const [now, goBack, queue, toast] = [useNow(), useGoBack(), useQueue(), useToast()];
  const item = records.item[itemId];
  if (!item) return <ItemGone />;
  const start = wallTimeAt(item.startAt, trip.timeZone);

  async function remove(gone: Item): Promise<void> {
    goBack();
    if (!(await queue({ name: 'item.delete', input: { itemId } }))) return;
    toast({
      message: `Deleted ${gone.title}`,
      onUndo: () => queue({ name: 'item.restore', input: { itemId, fields: fieldsOf(gone) } }),
    });
  }

  return (
    <Page
      header={
        <HeaderBand
          art={sportArt[trip.sport]}
          eyebrow={dotted(itemTypeNames[item.type], formatDay(start.day))}
          title={item.title}
          tag={isOnNow(item, now) ? 'On now' : start.time}
          detail={dayNumberOf(trip, start.day)}
          onBack={goBack}
        />
      }
      footer={
        amAdmin && (
          <SideBySide>
            <ActionButton
              variant="outline"
              icon={Trash}
              label="Delete"
              onPress={() => remove(item)}
            />
            <ActionButton
              icon={Pencil}
              label="Edit"
              onPress={() => navigation.navigate('ItemEditor', { tripId, itemId })}
            />
          </SideBySide>
        )
      }
    >
      <SyncLine tripId={tripId} />
      <View>
        <FactRow
          icon={Clock}
          title={describeSpan(item, trip.timeZone)}
          detail={dotted(
            `${trip.city} time`,
            item.endAt !== null && formatDuration(item.endAt - item.startAt),
          )}
        />
        {item.venueName !== '' && <FactRow icon={MapPin} title={item.venueName} detail="Venue" />}
        {item.dressCode !== '' && (
          <FactRow icon={Shirt} title={item.dressCode} detail="Dress code" />
        )}
        <FactRow
          icon={Users}
          title={describeAudience(item.audience, records.member)}
          detail={namesIn(item.audience, records.member)}
        />
      </View>
      {item.notes !== '' && (
        <>
          <GroupLabel label="Notes" />
          <Words selectable>{item.notes}</Words>
        </>
      )}
    </Page>
  );
}
