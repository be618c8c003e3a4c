import { useNavigation } from '@react-navigation/native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Plane from 'lucide-react-native/icons/plane';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Action } from '@/components/ui/ActionButton';
import { Glyph } from '@/components/ui/Glyph';
import { SideBySide } from '@/components/ui/SideBySide';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';
import { describeWayIn, nextLegOf, passAtHand, roomTonight } from '@/data/desk/now';
import { isDisrupted } from '@/data/flights/facts';
import { directionNames, legName, statusWords } from '@/data/flights/words';
import { roomTypeName } from '@/data/rooms/words';
import { dotted } from '@/data/text/join';
import { dayAt } from '@/data/time/zoned';
import { sportWords } from '@/data/trips/sports';
import { isOver } from '@/data/trips/status';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import { corner, space, themedStyles } from '@/theme';

/** A person's room, pass and next flight, for whichever of them they have. */
export function OwnTiles(): ReactElement | null {
  const { navigate } = useNavigation();
  const { tripId, trip, records, me } = useTrip();
  const now = useNow();
  const room = !isOver(trip, now) && roomTonight(records, me.id, dayAt(now, trip.timeZone));
  const pass = passAtHand(records, me.id, now);
  const leg = nextLegOf(records, me.id, now);
  if (!room && !pass && !leg) return null;

  return (
    <SideBySide>
      {room && (
        <Tile
          icon={BedDouble}
          label="Room"
          spoken="Your room"
          value={room.number || roomTypeName(room.type)}
          onPress={() => navigate('Traveller', { tripId, memberId: me.id })}
        />
      )}
      {pass && (
        <Tile
          icon={Ticket}
          label="Pass"
          spoken={`${sportWords[trip.sport].day} pass`}
          value={describeWayIn(pass)}
          onPress={() => navigate('MatchDay', { tripId, fixtureId: pass.itemId })}
        />
      )}
      {leg && (
        <Tile
          icon={Plane}
          label={leg.direction === 'home' ? 'Home' : 'Flight'}
          spoken={directionNames[leg.direction]}
          value={legName(leg)}
          alert={isDisrupted(leg) ? statusWords(leg) : undefined}
          onPress={() => navigate('Leg', { tripId, legId: leg.id })}
        />
      )}
    </SideBySide>
  );
}

type TileProps = Required<Action> & { spoken: string; value: string; alert?: string };

function Tile({ icon, label, spoken, value, alert, onPress }: TileProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable label={dotted(spoken, value, alert)} onPress={() => onPress()} style={styles.tile}>
      <View style={styles.label}>
        <Glyph icon={icon} tone="quiet" size="small" />
        <Words variant="tag" tone="quiet">
          {label}
        </Words>
      </View>
      <Words variant="strong">{value}</Words>
      {alert ? (
        <Words variant="small" tone="alarm">
          {alert}
        </Words>
      ) : null}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    paddingVertical: 10,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: corner.card,
    backgroundColor: palette.well,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
