import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { sportArt } from '@/components/art/sportArt';
import { ActionButton } from '@/components/ui/ActionButton';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { HeaderBand } from '@/components/ui/HeaderBand';
import { Page } from '@/components/ui/Page';
import { SideBySide } from '@/components/ui/SideBySide';
import { Words } from '@/components/ui/Words';
import { VenueMap } from '@/components/venue-map';
import { standingOf } from '@/data/itinerary/entryWords';
import type { Item, ItemState } from '@/data/itinerary/records';
import { itemTypeNames } from '@/data/itinerary/words';
import { dotted } from '@/data/text/join';
import { formatDay } from '@/data/time/words';
import { wallTimeAt } from '@/data/time/zoned';
import { dayNumberOf } from '@/data/trips/status';
import { useNow } from '@/hooks/useNow';
import { useReach } from '@/hooks/useReach';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { SyncLine } from '../../desk/SyncLine';
import { useGoBack } from '../../shared/useGoBack';
import { ItemFacts } from './ItemFacts';
import { ItemMenu, type ItemSheet } from './ItemMenu';
import { ItemNews } from './ItemNews';
import { SupplierPanel } from './SupplierPanel';

const tagTones = {
  published: 'lime',
  draft: 'white',
  cancelled: 'alarm',
} as const satisfies Record<ItemState, string>;

export function ItemPage({ item }: { item: Item }): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, trip, records, canEdit } = useTrip();
  const [now, reach, goBack, sheets] = [useNow(), useReach(), useGoBack(), useSheets<ItemSheet>()];
  const start = wallTimeAt(item.startAt, trip.timeZone);
  const supplier = records.supplier[item.id];
  const venue = { name: item.venueName || item.title, place: item.place };

  return (
    <Page
      header={
        <HeaderBand
          art={sportArt[trip.sport]}
          eyebrow={dotted(itemTypeNames[item.type], formatDay(start.day))}
          title={item.title}
          tag={
            standingOf(item, trip.timeZone, now) ?? (item.timing === 'unknown' ? 'TBC' : start.time)
          }
          tagTone={tagTones[item.state]}
          detail={dayNumberOf(trip, start.day)}
          onBack={goBack}
        />
      }
      footer={
        canEdit && (
          <SideBySide>
            <ActionButton
              variant="outline"
              icon={Ellipsis}
              label="Actions"
              onPress={() => sheets.open('menu')}
            />
            <ActionButton
              icon={Pencil}
              label="Edit"
              onPress={() => navigate('ItemEditor', { tripId, itemId: item.id })}
            />
          </SideBySide>
        )
      }
    >
      <SyncLine tripId={tripId} />
      <ItemNews item={item} />
      <ItemFacts item={item} trip={trip} roster={records} />
      {item.place && (
        <VenueMap form="small" countryCode={trip.countryCode} venues={[venue]} chosen={venue} />
      )}
      {item.notes !== '' && (
        <>
          <GroupLabel label="Notes" />
          <Words selectable>{item.notes}</Words>
        </>
      )}
      {supplier && <SupplierPanel supplier={supplier} onCall={reach.call} />}
      {canEdit && <ItemMenu item={item} sheets={sheets} />}
    </Page>
  );
}
