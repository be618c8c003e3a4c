import { useNavigation } from '@react-navigation/native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Plane from 'lucide-react-native/icons/plane';
import Ticket from 'lucide-react-native/icons/ticket';

import type { Action } from '@/components/ui/ActionButton';
import { describeEntrance, getNextLeg, getNextPass, getNextRoom } from '@/data/desk/ownFacts';
import { isDisrupted } from '@/data/flights/facts';
import { directionNames, legName, statusWords } from '@/data/flights/words';
import { roomTypeName } from '@/data/rooms/words';
import { dayAt } from '@/data/time/zoned';
import { fixtureWords } from '@/data/trips/sports';
import { isOver } from '@/data/trips/status';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';

/** `spoken` says in full what the short `label` stands for. */
export type OwnFact = Required<Action> & { spoken: string; value: string; alert?: string };

/** A person's room, pass and next flight, for whichever of them they have. */
export function useOwnFacts(): Partial<Record<'room' | 'pass' | 'flight', OwnFact>> {
  const { navigate } = useNavigation();
  const { tripId, trip, records, me } = useTrip();
  const now = useNow();
  const room = isOver(trip, now)
    ? undefined
    : getNextRoom(records, me.id, dayAt(now, trip.timeZone));
  const pass = getNextPass(records, me.id, now);
  const fixture = pass && records.item[pass.itemId];
  const leg = getNextLeg(records, me.id, now);

  return {
    room: room && {
      icon: BedDouble,
      label: 'Room',
      spoken: 'Your room',
      value: room.number || roomTypeName(room.type),
      onPress: () => navigate('Traveller', { tripId, memberId: me.id }),
    },
    pass: pass &&
      fixture && {
        icon: Ticket,
        label: 'Pass',
        spoken: `${fixtureWords(trip.sport, fixture).day} pass`,
        value: describeEntrance(pass),
        onPress: () => navigate('MatchDay', { tripId, fixtureId: pass.itemId }),
      },
    flight: leg && {
      icon: Plane,
      label: leg.direction === 'home' ? 'Home' : 'Flight',
      spoken: directionNames[leg.direction],
      value: legName(leg),
      alert: isDisrupted(leg) ? statusWords(leg) : undefined,
      onPress: () => navigate('Leg', { tripId, legId: leg.id }),
    },
  };
}
