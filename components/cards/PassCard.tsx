import { inRange } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Line, Svg } from 'react-native-svg';

import type { Pass } from '@/data/passes/records';
import { areaName } from '@/data/passes/words';
import { brand, corner, space, Surface, usePalette } from '@/theme';

import { StateTag } from '../ui/StateTag';
import { Words } from '../ui/Words';
import { CardHead } from './CardHead';

type Props = { pass: Pass; holder: string; packageName?: string };

const QR_SIZE = 132;
const LONGEST_TAG = 10;
const LONGEST_FIGURE = 10;

/** Tells someone where they sit. It has a code only if an organiser entered the ticket's reference. */
export function PassCard({ pass, holder, packageName = '' }: Props): ReactElement {
  const { hairline } = usePalette('white');
  // A longer tag would leave the name a syllable to a line.
  const fitsTag = inRange(packageName.length, 1, LONGEST_TAG + 1);
  const hasSeat = pass.admission === 'seats';
  const figures = Object.entries({
    Gate: pass.gate,
    Block: pass.block,
    Row: pass.row,
    ...(hasSeat ? { Seat: String(pass.number) } : { Where: areaName(pass) }),
  }).filter(([, value]) => value !== '');

  return (
    <Surface name="white" style={styles.card}>
      <CardHead
        eyebrow={fitsTag ? undefined : packageName}
        title={holder}
        detail={hasSeat ? pass.area : 'No numbered seat'}
      >
        {fitsTag && <StateTag label={packageName} tone="lime" />}
      </CardHead>
      <View style={styles.figures}>
        {figures.map(([label, value]) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label} ${value}`}
            style={styles.figure}
          >
            <Words variant="capitals">{label}</Words>
            <Words variant={value.length > LONGEST_FIGURE ? 'heading' : 'title'}>{value}</Words>
          </View>
        ))}
      </View>
      {/* Drawn, because phones dash a border only when it runs all the way round. */}
      <Svg height={2} width="100%">
        <Line
          x1={0}
          x2="100%"
          y1={1}
          y2={1}
          stroke={hairline}
          strokeWidth={2}
          strokeDasharray="4 3"
        />
      </Svg>
      <View style={styles.stub}>
        {pass.reference !== '' && (
          <>
            <View
              accessible
              role="img"
              aria-label="QR code of the ticket reference"
              style={styles.code}
            >
              <QRCode value={pass.reference} size={QR_SIZE} color={brand.midnight} />
            </View>
            <Words variant="quiet" centred selectable>{`Ticket reference ${pass.reference}`}</Words>
          </>
        )}
        {pass.isHandedOver && (
          <Words variant="label" centred>
            Ticket or wristband handed over
          </Words>
        )}
        <Words variant="small" tone="quiet" centred>
          From your organiser. This is not the venue’s ticket.
        </Words>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.gutter, borderRadius: corner.hero },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: { flexGrow: 1, flexShrink: 1, minWidth: 48 },
  stub: { alignItems: 'center', gap: space.xs },
  code: { paddingVertical: space.xs },
});
