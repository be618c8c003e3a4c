import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import { offWord } from '@/data/itinerary/words';
import { fixturesOf } from '@/data/sport/fixtures/fixtures';
import { fixtureAtHand } from '@/data/sport/fixtures/matchDay';
import { describeStart } from '@/data/sport/fixtures/words';
import { dotted } from '@/data/text/join';
import { formatDay } from '@/data/time/words';
import { dayAt } from '@/data/time/zoned';
import { sportWords } from '@/data/trips/sports';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';

/** Trip home's way in to the fixture at hand: one tap to Match day, or to the fixture for an admin. */
export function MatchDayLink(): ReactElement | null {
  const { navigate } = useNavigation();
  const { tripId, trip, records, me, canEdit } = useTrip();
  const now = useNow();
  const fixture = fixtureAtHand(records, now);
  if (!fixture) return null;

  const params = { tripId, fixtureId: fixture.id };
  const matchDay = {
    label: sportWords[trip.sport].day,
    onPress: () => navigate('MatchDay', params),
  };
  const start = offWord(fixture) ?? describeStart(fixture, trip);
  const which = dotted(
    fixturesOf(records).length > 1 && fixture.title,
    formatDay(dayAt(fixture.startAt, trip.timeZone)),
  );

  return canEdit ? (
    <Callout
      icon={Trophy}
      title={upperFirst(start)}
      detail={which}
      action={matchDay}
      onPress={() => navigate('Fixture', params)}
    />
  ) : (
    <Callout
      icon={Ticket}
      title={matchDay.label}
      detail={dotted(which, start)}
      onPress={matchDay.onPress}
    />
  );
}
