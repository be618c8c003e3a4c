import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Monogram } from '@/components/ui/Monogram';
import { Words } from '@/components/ui/Words';
import { dotted } from '@/data/text/join';
import { clockAt } from '@/data/time/zoned';
import { isMissing, type RollEntry } from '@/data/updates/roll';
import { describeSighting } from '@/data/updates/whereabouts';
import { useTrip } from '@/hooks/useTrip';
import { corner, size, Surface } from '@/theme';

import { CallButton } from '../../shared/CallButton';
import type { Clues } from './useClues';
import type { Marking } from './useMarking';

type Props = RollEntry & {
  clues: Clues;
  /** Only while the count is open. */
  marking?: Marking;
  onPress: () => void;
};

export function RollRow({
  member,
  sighting,
  isMark,
  clues,
  marking,
  onPress,
}: Props): ReactElement {
  const { trip, records, me } = useTrip();
  const isFound = !isMissing({ sighting });
  const status = sighting
    ? dotted(
        describeSighting({ sighting, isMark }, records.member, me.id),
        clockAt(sighting.at, trip.timeZone),
      )
    : clues.status;

  // Another admin's tick may land just before the thumb does, so it gets no button here.
  function control(): ReactNode {
    if (!marking) return null;
    if (!sighting || !isFound) {
      return (
        <IconButton
          variant="lime"
          icon={Check}
          label={`Tick off ${member.name}`}
          onPress={() => marking.mark(member, 'here')}
        />
      );
    }
    if (!isMark || sighting.by !== me.id) return <View style={styles.slot} />;
    return (
      <IconButton
        variant="outline"
        icon={Undo2}
        label={`Undo ${member.name}`}
        onPress={() => marking.undo(member, sighting)}
      />
    );
  }

  return (
    <ListRow
      leading={sighting?.presence === 'here' ? <HereMark /> : <Monogram name={member.name} />}
      title={member.name}
      trailing={
        <>
          <View style={styles.slot}>{!isFound && <CallButton member={member} />}</View>
          {control()}
        </>
      }
      onPress={onPress}
    >
      <Words
        variant="quiet"
        tone={sighting?.presence === 'away' ? 'alarm' : 'quiet'}
        numberOfLines={1}
      >
        {status}
      </Words>
      {sighting?.reason || clues.more ? (
        <Words variant="quiet">{sighting?.reason ?? clues.more}</Words>
      ) : null}
    </ListRow>
  );
}

const HereMark = (): ReactElement => (
  <Surface name="inverse" style={styles.disc}>
    <Glyph icon={Check} size="medium" />
  </Surface>
);

const styles = StyleSheet.create({
  slot: { width: size.touch },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
  },
});
