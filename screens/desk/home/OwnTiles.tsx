import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { SideBySide } from '@/components/ui/SideBySide';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';
import { dotted } from '@/data/text/join';
import { corner, space, themedStyles } from '@/theme';

import { MatchDayLink } from '../../sport/match-day/MatchDayLink';
import { type OwnFact, useOwnFacts } from './useOwnFacts';

/** Until a traveller has a pass, Match day is reached by a link of its own. */
export function OwnTiles(): ReactElement {
  const { room, pass, flight } = useOwnFacts();
  const facts = compact([room, pass, flight]);
  return (
    <>
      {facts.length > 0 && (
        <SideBySide>
          {facts.map((fact) => (
            <Tile key={fact.label} {...fact} />
          ))}
        </SideBySide>
      )}
      {!pass && <MatchDayLink />}
    </>
  );
}

function Tile({ icon, label, spoken, value, alert, onPress }: OwnFact): ReactElement {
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
