import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import { guestsHostedBy } from '@/data/clients/hosts';
import { answersOwedBy, isOverdue } from '@/data/questions/questions';
import { describeDue } from '@/data/questions/words';
import { countOf, countOfPeople } from '@/data/text/plural';
import { isOver } from '@/data/trips/status';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';

/** What one person has to look after: answers that they owe, and their guests. */
export function ForYou(): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, trip, records, me } = useTrip();
  const now = useNow();
  const owed = isOver(trip, now) ? [] : answersOwedBy(records, me);
  const hosted = guestsHostedBy(records, me.id).filter(({ rsvp }) => rsvp !== 'declined');

  return (
    <>
      {owed[0] && (
        <Callout
          tone={isOverdue(owed[0].question, trip, now) ? 'alarm' : 'calm'}
          icon={ClipboardList}
          title={`${countOf(owed.length, 'answer')} to give`}
          detail={describeDue(owed[0].question, trip, now)}
          onPress={() => navigate('Answers', { tripId })}
        />
      )}
      {hosted.length > 0 && (
        <Callout
          icon={Handshake}
          title="My guests"
          detail={`${countOfPeople(hosted.length)} to look after`}
          onPress={() => navigate('HostedGuests', { tripId })}
        />
      )}
    </>
  );
}
