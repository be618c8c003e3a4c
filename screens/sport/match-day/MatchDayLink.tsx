import { useNavigation } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import { offWord } from '@/data/itinerary/words';
import { fixturesOf } from '@/data/sport/fixtures/fixtures';
import { fixtureAtHand } from '@/data/sport/fixtures/matchDay';
import { describeStart } from '@/data/sport/fixtures/words';
import { dotted } from '@/data/text/join';
import { formatDay } from '@/data/time/words';
import { dayAt } from '@/data/time/zoned';
import { fixtureWords } from '@/data/trips/sports';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';

export function MatchDayLink(): ReactElement | null {
  const { navigate } = useNavigation();
  const { tripId, trip, records } = useTrip();
  const fixture = fixtureAtHand(records, useNow());
  if (!fixture) return null;

  return (
    <Callout
      icon={Ticket}
      title={fixtureWords(trip.sport, fixture).day}
      detail={dotted(
        fixturesOf(records).length > 1 && fixture.title,
        formatDay(dayAt(fixture.startAt, trip.timeZone)),
        offWord(fixture) ?? describeStart(fixture, trip),
      )}
      onPress={() => navigate('MatchDay', { tripId, fixtureId: fixture.id })}
    />
  );
}
