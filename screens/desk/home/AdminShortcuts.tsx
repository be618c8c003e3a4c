import { useNavigation } from '@react-navigation/native';
import { compact, upperFirst } from 'es-toolkit';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import type { Action } from '@/components/ui/ActionButton';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { isCorporate } from '@/data/clients/booking';
import type { Item } from '@/data/itinerary/records';
import { offWord } from '@/data/itinerary/words';
import { describeAudience } from '@/data/people/audience';
import { fixtureAtHand } from '@/data/sport/fixtures/matchDay';
import { describeStart } from '@/data/sport/fixtures/words';
import { dotted } from '@/data/text/join';
import { formatDay } from '@/data/time/words';
import { dayAt } from '@/data/time/zoned';
import { fixtureWords } from '@/data/trips/sports';
import { isOver } from '@/data/trips/status';
import { countKindName } from '@/data/updates/counts';
import type { Headcount } from '@/data/updates/records';
import { isOpenCount } from '@/data/updates/timeline';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import { useUpdates } from '@/hooks/useUpdates';

import { usePersonalLinks } from '../../clients/usePersonalLinks';
import { useOwnFacts } from './useOwnFacts';

/** One row of chips replaces a traveller's cards, so that the itinerary stays in the viewport. */
export function AdminShortcuts(): ReactElement | null {
  const { navigate } = useNavigation();
  const { tripId, trip, records } = useTrip();
  const now = useNow();
  const { room, pass, flight } = useOwnFacts();
  const personalLinks = usePersonalLinks();
  const openCounts = useUpdates().timeline.filter(isOpenCount);
  const fixture = fixtureAtHand(records, now);

  const buildCountShortcut = (count: Headcount): Action => ({
    icon: ListChecks,
    label: dotted(
      countKindName(count),
      openCounts.length > 1 && describeAudience(count.audience, records),
    ),
    onPress: () => navigate('Headcount', { tripId, headcountId: count.id }),
  });

  function buildFixtureShortcuts(item: Item): Action[] {
    const params = { tripId, fixtureId: item.id };
    const day = dayAt(item.startAt, trip.timeZone);
    const start = upperFirst(offWord(item) ?? describeStart(item, trip));
    return [
      {
        icon: Trophy,
        label: dotted(start, day !== dayAt(now, trip.timeZone) && formatDay(day, 'weekdayAndDate')),
        onPress: () => navigate('Fixture', params),
      },
      {
        icon: Ticket,
        label: pass ? 'Pass' : fixtureWords(trip.sport, item).day,
        onPress: () => navigate('MatchDay', params),
      },
    ];
  }

  const reportShortcut: Action = {
    icon: ChartColumn,
    label: 'Trip report',
    onPress: () => navigate('TripReport', { tripId }),
  };

  const shortcuts = compact([
    ...openCounts.map(buildCountShortcut),
    ...(fixture ? buildFixtureShortcuts(fixture) : []),
    isCorporate(records) && isOver(trip, now) && reportShortcut,
    ...personalLinks,
    room && { ...room, label: /\d/.test(room.value) ? `Room ${room.value}` : room.value },
    flight && { ...flight, label: dotted(flight.value, flight.alert) },
  ]);
  if (shortcuts.length === 0) return null;

  return (
    <ChipRow label="At hand">
      {shortcuts.map((shortcut, index) => (
        <Chip key={index} {...shortcut} />
      ))}
    </ChipRow>
  );
}
