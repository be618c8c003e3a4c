import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Handshake from 'lucide-react-native/icons/handshake';

import type { Action } from '@/components/ui/ActionButton';
import { guestsHostedBy } from '@/data/clients/hosts';
import { answersOwedBy, isOverdue } from '@/data/questions/questions';
import { describeDue } from '@/data/questions/words';
import { countOf, countOfPeople } from '@/data/text/plural';
import { isOver } from '@/data/trips/status';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';

type PersonalLink = Action & { detail: string; isOverdue?: boolean };

/** Links to the current member's unanswered questions and hosted guests, if they have any. */
export function usePersonalLinks(): PersonalLink[] {
  const { navigate } = useNavigation();
  const { tripId, trip, records, me } = useTrip();
  const now = useNow();
  const unanswered = isOver(trip, now) ? [] : answersOwedBy(records, me);
  const guests = guestsHostedBy(records, me.id).filter(({ rsvp }) => rsvp !== 'declined');

  return compact([
    unanswered[0] && {
      icon: ClipboardList,
      label: `${countOf(unanswered.length, 'answer')} to give`,
      detail: describeDue(unanswered[0].question, trip, now),
      isOverdue: isOverdue(unanswered[0].question, trip, now),
      onPress: () => navigate('Answers', { tripId }),
    },
    guests.length > 0 && {
      icon: Handshake,
      label: 'My guests',
      detail: `${countOfPeople(guests.length)} to look after`,
      onPress: () => navigate('HostedGuests', { tripId }),
    },
  ]);
}
