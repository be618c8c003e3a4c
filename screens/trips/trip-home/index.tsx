import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useEffect, useState } from 'react';

import { sportArt } from '@/components/art/sportArt';
import { HeaderBand } from '@/components/ui/HeaderBand';
import { Page } from '@/components/ui/Page';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { organisationOf } from '@/data/clients/booking';
import { dotted } from '@/data/text/join';
import type { Day } from '@/data/time/day';
import { clockAt } from '@/data/time/zoned';
import { describeProgress, isOver } from '@/data/trips/status';
import { useNow } from '@/hooks/useNow';
import { useSheets } from '@/hooks/useSheets';
import { useAppDispatch } from '@/hooks/useStore';
import { useTrip } from '@/hooks/useTrip';
import { useUpdates } from '@/hooks/useUpdates';
import type { ScreenProps } from '@/navigation/routes';
import { registerForPushes } from '@/store/accountRequests';
import { viewedAs } from '@/store/viewAsSlice';
import { useShortWindow } from '@/theme';

import { SyncLine } from '../../desk/SyncLine';
import { FlightsSection } from '../../flights/section';
import { ItinerarySection } from '../../itinerary/day-list';
import { MapSection } from '../../map';
import { PeopleSection } from '../../people/PeopleSection';
import { PendingCount } from '../../updates/PendingCount';
import { UpdatesSection } from '../../updates/UpdatesSection';
import { AdminBar } from './AdminBar';
import { TripMenu } from './menu';
import type { TripSheet } from './menu/sheets';
import { ReadOnlyNote } from './ReadOnlyNote';

const sections = [
  { value: 'itinerary', label: 'Itinerary', band: 'tall', Body: ItinerarySection },
  { value: 'people', label: 'People', band: 'compact', Body: PeopleSection },
  { value: 'flights', label: 'Flights', band: 'compact', Body: FlightsSection },
  { value: 'updates', label: 'Updates', band: 'compact', Body: UpdatesSection },
  { value: 'map', label: 'Map', band: 'compact', Body: MapSection },
] as const;

export function TripHomeScreen({ navigation, route }: ScreenProps<'TripHome'>): ReactElement {
  const dispatch = useAppDispatch();
  const now = useNow();
  const { tripId, trip, records, canEdit, isViewingAs } = useTrip();
  const { unread } = useUpdates();
  const section = sections.find(({ value }) => value === route.params.section) ?? sections[0];

  const isShortWindow = useShortWindow();
  const sheets = useSheets<TripSheet>();
  const [dayInView, setDayInView] = useState<Day>();
  const isReadOnly = isViewingAs || trip.status === 'archived';

  // Being on a trip is the first reason to want notifications.
  useEffect(() => void dispatch(registerForPushes()), [dispatch]);
  useEffect(() => () => void dispatch(viewedAs(null)), [dispatch]);

  return (
    <Page
      scroll={false}
      header={
        <HeaderBand
          form={isShortWindow ? 'compact' : section.band}
          art={sportArt[trip.sport]}
          eyebrow={dotted(organisationOf(records), trip.eventName)}
          title={trip.name}
          tag={describeProgress(trip, now)}
          tagTone={isOver(trip, now) ? 'white' : 'lime'}
          detail={dotted(trip.city, `${clockAt(now, trip.timeZone)} local`)}
          action={{ icon: Ellipsis, label: 'Trip menu', onPress: () => sheets.open('menu') }}
          onBack={navigation.goBack}
        />
      }
      pinned={
        <>
          <SegmentBar
            segments={sections.map(({ value, label }) => ({
              value,
              label,
              count: value === 'updates' ? unread.length : 0,
            }))}
            value={section.value}
            onChange={(value) => navigation.setParams({ section: value })}
          />
          <SyncLine tripId={tripId} />
          {section.value !== 'itinerary' && section.value !== 'updates' && <PendingCount />}
        </>
      }
      footer={
        canEdit ? (
          <AdminBar day={dayInView} section={section.value} />
        ) : (
          isReadOnly && <ReadOnlyNote onRestore={() => sheets.open('restore')} />
        )
      }
    >
      <section.Body day={route.params.day} onDayInView={setDayInView} />
      <TripMenu sheets={sheets} />
    </Page>
  );
}
