import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sportArt } from '@/components/art/sportArt';
import { Glyph } from '@/components/ui/Glyph';
import { Headline } from '@/components/ui/Headline';
import { Panel } from '@/components/ui/Panel';
import { Words } from '@/components/ui/Words';
import type { PackageFields } from '@/data/packages/records';
import { inclusionsOf } from '@/data/packages/words';
import { useTrip } from '@/hooks/useTrip';
import { space } from '@/theme';

/** What a package includes. */
export function PackageCard({
  held,
  eyebrow,
}: {
  held: Pick<PackageFields, 'name' | 'includes'>;
  eyebrow: string;
}): ReactElement {
  const { trip } = useTrip();
  const inclusions = inclusionsOf(held);
  return (
    <Panel variant="navy" art={sportArt[trip.sport]}>
      <Headline variant="heading" eyebrow={eyebrow} title={held.name} />
      {inclusions.map((line) => (
        <View key={line} style={styles.line}>
          <Glyph icon={Check} tone="accent" />
          <Words style={styles.words}>{line}</Words>
        </View>
      ))}
      {inclusions.length === 0 && (
        <Words variant="quiet">What it includes has not been listed yet.</Words>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
