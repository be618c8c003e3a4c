import { compact } from 'es-toolkit';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { TimeTile } from '@/components/ui/TimeTile';
import { Words } from '@/components/ui/Words';
import { isMet, type Movement } from '@/data/flights/boards';
import { endOf, isBroken } from '@/data/flights/facts';
import type { Side } from '@/data/flights/records';
import { clockAtAirport, legName, terminalWords, travellerNames } from '@/data/flights/words';
import { dotted } from '@/data/text/join';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';
import { space } from '@/theme';

import { StatusTag } from '../parts/StatusTag';
import { useFlightEdits } from '../useFlightEdits';

type Props = {
  movement: Movement;
  side: Side;
  isChecking: boolean;
  provenance?: string;
  isOpen: boolean;
  onToggle: () => void;
};

export function MovementRow({
  movement: { legs, end, day, passengers },
  side,
  isChecking,
  provenance,
  isOpen,
  onToggle,
}: Props): ReactElement {
  const { records, canEdit } = useTrip();
  const [{ markMet }, toast] = [useFlightEdits(), useToast()];
  const [leg] = legs;
  const farEnd = endOf(leg, side === 'arrival' ? 'departure' : 'arrival').airport;
  const awaited = passengers.filter((passenger) => !isMet(records, passenger, side));
  const [now, was] = [end.at, end.scheduledAt].map((instant) =>
    clockAtAirport(instant, end.airport, day),
  );

  async function meetAll(): Promise<void> {
    if (!(await markMet(awaited, side, true))) return;
    toast({
      message: `Met everyone on ${legName(leg)}`,
      onUndo: () => markMet(awaited, side, false),
    });
  }

  return (
    <ListRow
      leading={<TimeTile top={now || 'TBC'} bottom={was === now ? undefined : was} moved />}
      title={compact([
        legName(leg),
        farEnd && (side === 'arrival' ? 'from' : 'to'),
        farEnd?.city,
      ]).join(' ')}
      detail={dotted(
        terminalWords(end.terminal),
        travellerNames(
          passengers.map(({ memberId }) => memberId),
          records,
        ),
      )}
      aria-expanded={isOpen}
      onPress={onToggle}
      chevron={false}
      trailing={
        canEdit &&
        !isBroken(leg) &&
        awaited.length > 0 && (
          <IconButton
            variant="lime"
            icon={CheckCheck}
            label={`Mark everyone on ${legName(leg)} as met`}
            onPress={meetAll}
          />
        )
      }
    >
      <View style={styles.tags}>
        <StatusTag leg={leg} isChecking={isChecking} />
        <View style={styles.count}>
          <Words variant="label">
            {isBroken(leg)
              ? `${passengers.length} to rebook`
              : `${passengers.length - awaited.length} of ${passengers.length} met`}
          </Words>
          <Glyph icon={isOpen ? ChevronUp : ChevronDown} tone="quiet" size="small" />
        </View>
      </View>
      {provenance ? (
        <Words variant="small" tone="quiet">
          {provenance}
        </Words>
      ) : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingVertical: 2,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
