import { useNavigation } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { OptionSheet } from '@/components/sheets/OptionSheet';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { QuietLine } from '@/components/ui/QuietLine';
import { useCanDrawMap } from '@/components/venue-map/settings';
import { TripMap } from '@/components/venue-map/TripMap';
import { tileOf } from '@/data/itinerary/entryWords';
import { describeLocation, type SharedLocation } from '@/data/map/pings';
import type { Venue } from '@/data/map/place';
import { isSameVenue, venueLabel } from '@/data/map/venues';
import { dotted, listedBriefly } from '@/data/text/join';
import { countOfPeople } from '@/data/text/plural';
import { formatDay } from '@/data/time/words';
import { dayAt } from '@/data/time/zoned';
import { locationPermission } from '@/device/location';
import { useLastPings } from '@/hooks/useLastPings';
import { useNow } from '@/hooks/useNow';
import { usePermission } from '@/hooks/usePermission';
import { useTrip } from '@/hooks/useTrip';

import { MapListRow } from './MapListRow';
import { SharingPanel } from './SharingPanel';
import { useMapSection } from './useMapSection';
import { usePinChoice } from './usePinChoice';

export function MapSection(): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, trip, me, canEdit } = useTrip();
  const now = useNow();
  const canDrawMap = useCanDrawMap();
  const permission = usePermission(locationPermission);
  const { pings, staleSince } = useLastPings(permission.state === 'granted');
  const { days, day, chooseDay, visits, venues, next, locations, rows } = useMapSection(pings, now);
  const { offer, sheet } = usePinChoice();
  const openItem = (itemId: string): void => navigate('ItemDetail', { tripId, itemId });
  const openPerson = (memberId: string): void => navigate('Traveller', { tripId, memberId });

  function openVenues(tapped: Venue[]): void {
    const there = visits.filter(({ venue }) => tapped.some((each) => isSameVenue(each, venue)));
    offer({
      title: listedBriefly(tapped.map(venueLabel)),
      options: uniqBy(there, ({ entry }) => entry.item).map(({ entry }) => ({
        value: entry.item.id,
        label: entry.item.title,
        detail: dotted(formatDay(entry.day), tileOf(entry, trip.timeZone).top),
      })),
      open: openItem,
    });
  }

  const openPeople = (tapped: SharedLocation[]): void =>
    offer({
      title: `${countOfPeople(tapped.length)} here`,
      options: tapped.map((location) => ({
        value: location.member.id,
        label: location.member.name,
        detail: describeLocation(location, pings[me.id], now),
      })),
      open: openPerson,
    });

  const header = (
    <>
      {days.length > 1 && (
        <ChipRow label="Days">
          <Chip label="All days" selected={day === null} onPress={() => chooseDay(null)} />
          {days.map((each) => (
            <Chip
              key={each}
              label={
                each === dayAt(now, trip.timeZone) ? 'Today' : formatDay(each, 'weekdayAndDate')
              }
              selected={each === day}
              onPress={() => chooseDay(each)}
            />
          ))}
        </ChipRow>
      )}
      {canDrawMap ? (
        <TripMap
          // A map reads its frame once, and each day opens on its own venues.
          key={day}
          destination={trip}
          venues={venues}
          next={next?.venue}
          locations={locations}
          onOpenVenues={openVenues}
          onOpenPeople={openPeople}
        />
      ) : (
        <QuietLine icon={MapPinOff} label="This version of the app has no map" />
      )}
      <SharingPanel permission={permission} />
      {staleSince !== undefined && (
        <QuietLine icon={CloudOff} label="Locations will update when there is a signal" />
      )}
    </>
  );

  return (
    <>
      <LongList
        rows={rows}
        keyOf={({ key }) => key}
        typeOf={({ type }) => type}
        renderRow={(row) => (
          <MapListRow
            row={row}
            next={next}
            ownPing={pings[me.id]}
            zone={trip.timeZone}
            now={now}
            onOpenItem={openItem}
            onOpenPerson={openPerson}
          />
        )}
        header={header}
        empty={
          <NothingYet
            icon={MapPin}
            title="No venues yet"
            detail={
              canEdit
                ? 'Give an itinerary item a venue and a pin, and it will show here.'
                : 'Your venues will show here as your organiser adds them.'
            }
          />
        }
      />
      <OptionSheet {...sheet} />
    </>
  );
}
