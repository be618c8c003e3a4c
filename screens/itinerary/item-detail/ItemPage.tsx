import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { sportArt } from '@/components/art/sportArt';
import { HeaderBand } from '@/components/ui/HeaderBand';
import { Page } from '@/components/ui/Page';
import { isSurprise } from '@/data/experiences/claims';
import { standingOf } from '@/data/itinerary/entryWords';
import type { Item, ItemState } from '@/data/itinerary/records';
import { itemTypeNames } from '@/data/itinerary/words';
import { dotted } from '@/data/text/join';
import { formatDay } from '@/data/time/words';
import { wallTimeAt } from '@/data/time/zoned';
import { dayNumberOf } from '@/data/trips/status';
import { useNow } from '@/hooks/useNow';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { SyncLine } from '../../desk/SyncLine';
import { ClaimButton } from '../../experiences/ClaimButton';
import { PlacesPanel } from '../../experiences/PlacesPanel';
import { MenuAndEditButtons } from '../../shared/MenuAndEditButtons';
import { useGoBack } from '../../shared/useGoBack';
import { TiedTo } from '../../sport/fixture/TiedTo';
import { ItemAbout } from './ItemAbout';
import { ItemMenu, type ItemSheet } from './ItemMenu';
import { ItemNews } from './ItemNews';

const tagTones = {
  published: 'lime',
  draft: 'white',
  cancelled: 'alarm',
} as const satisfies Record<ItemState, string>;

export function ItemPage({ item }: { item: Item }): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, trip, records, amAdmin, canEdit } = useTrip();
  const experience = records.experience[item.id];
  const [now, goBack, sheets] = [useNow(), useGoBack(), useSheets<ItemSheet>()];
  const start = wallTimeAt(item.startAt, trip.timeZone);
  const standing = isSurprise(records, item.id) ? 'Surprise' : standingOf(item, trip.timeZone, now);

  return (
    <Page
      header={
        <HeaderBand
          art={sportArt[trip.sport]}
          eyebrow={dotted(itemTypeNames[item.type], formatDay(start.day))}
          title={item.title}
          tag={standing ?? (item.timing === 'unknown' ? 'TBC' : start.time)}
          tagTone={tagTones[item.state]}
          detail={dayNumberOf(trip, start.day)}
          onBack={goBack}
        />
      }
      footer={
        experience && !amAdmin ? (
          <ClaimButton item={item} experience={experience} />
        ) : (
          canEdit && (
            <MenuAndEditButtons
              onOpenMenu={() => sheets.open('menu')}
              onEdit={() => navigate('ItemEditor', { tripId, itemId: item.id })}
            />
          )
        )
      }
    >
      <SyncLine tripId={tripId} />
      <ItemNews item={item} />
      <PlacesPanel item={item} />
      <ItemAbout item={item}>
        <TiedTo item={item} />
      </ItemAbout>
      {canEdit && <ItemMenu item={item} sheets={sheets} />}
    </Page>
  );
}
