import Plane from 'lucide-react-native/icons/plane';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Glyph } from '@/components/ui/Glyph';
import { Words } from '@/components/ui/Words';
import { endOf, factsOf } from '@/data/flights/facts';
import type { Leg, Side } from '@/data/flights/records';
import { clockAtAirport } from '@/data/flights/words';
import { space, usePalette } from '@/theme';

function Dashes(): ReactElement {
  const { quiet } = usePalette();
  // iOS cannot dash one side of a border.
  return (
    <View style={styles.dashes}>
      <Svg width="100%" height={2}>
        <Line x1={0} x2="100%" y1={1} y2={1} stroke={quiet} strokeDasharray="3 2" />
      </Svg>
    </View>
  );
}

function RouteEnd({ leg, side }: { leg: Leg; side: Side }): ReactElement {
  const { airport, scheduledAt, at } = endOf(leg, side);
  const [was, now] = [scheduledAt, at].map((instant) => clockAtAirport(instant, airport, leg.date));
  const hasMoved = was !== '' && was !== now;
  const isRight = side === 'arrival';
  return (
    <View style={[styles.end, isRight && styles.right]}>
      <Words variant="heading" tone={airport ? 'text' : 'quiet'}>
        {airport?.code ?? '—'}
      </Words>
      <View style={[styles.times, isRight && styles.rightTimes]}>
        {hasMoved && (
          <Words variant="quiet" struck aria-label={`was ${was}`}>
            {was}
          </Words>
        )}
        <Words
          variant="quiet"
          tone={hasMoved ? 'text' : 'quiet'}
          struck={now !== '' && factsOf(leg).status === 'cancelled'}
        >
          {now || 'No time yet'}
        </Words>
      </View>
    </View>
  );
}

/** Both ends of a leg, each on its own airport's clock. */
export function RouteLine({ leg }: { leg: Leg }): ReactElement | null {
  const { origin, destination } = factsOf(leg);
  if (!origin && !destination) return null;
  return (
    <View style={styles.line}>
      <RouteEnd leg={leg} side="departure" />
      <View aria-hidden style={styles.path}>
        <Dashes />
        <Glyph icon={Plane} tone="quiet" size="small" />
        <Dashes />
      </View>
      <RouteEnd leg={leg} side="arrival" />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  end: { flexShrink: 1 },
  right: { alignItems: 'flex-end' },
  times: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  rightTimes: { justifyContent: 'flex-end' },
  path: { flex: 1, minWidth: 32, flexDirection: 'row', alignItems: 'center', gap: 6 },
  dashes: { flex: 1 },
});
