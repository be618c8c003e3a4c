import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Monogram } from '@/components/ui/Monogram';
import { isMet, type Passenger } from '@/data/flights/boards';
import type { Side } from '@/data/flights/records';
import { ridesOf, ridesWords } from '@/data/flights/transfers';
import { legName, operatorWords } from '@/data/flights/words';
import type { Member } from '@/data/people/records';
import { dotted } from '@/data/text/join';
import { useTrip } from '@/hooks/useTrip';

import { CallButton } from '../../shared/CallButton';
import { useFlightEdits } from '../useFlightEdits';

export function PassengerRow({
  passenger,
  side,
}: {
  passenger: Passenger & Member;
  side: Side;
}): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, trip, records, canEdit } = useTrip();
  const { markMet } = useFlightEdits();
  const { memberId, name, leg } = passenger;
  const wasMet = isMet(records, passenger, side);
  const rides = ridesOf(leg, records, [memberId]).filter((ride) => ride.side === side);

  return (
    <ListRow
      leading={
        <View style={styles.underTime}>
          <Monogram name={name} />
        </View>
      }
      title={name}
      detail={dotted(
        wasMet && 'Met',
        operatorWords(leg) && `Booked as ${legName(leg)}`,
        upperFirst(ridesWords(rides, trip.timeZone)),
      )}
      onPress={() => navigate('Traveller', { tripId, memberId })}
      trailing={
        <>
          {!wasMet && <CallButton member={passenger} />}
          {canEdit && (
            <IconButton
              variant={wasMet ? 'outline' : 'lime'}
              icon={wasMet ? Undo : Check}
              label={`Mark ${name} as ${wasMet ? 'not met' : 'met'}`}
              onPress={() => markMet([passenger], side, !wasMet)}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ underTime: { width: 58, alignItems: 'flex-end' } });
