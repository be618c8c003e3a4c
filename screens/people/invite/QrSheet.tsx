import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { sportArt } from '@/components/art/sportArt';
import { Sheet } from '@/components/sheets/Sheet';
import { Panel } from '@/components/ui/Panel';
import { Words } from '@/components/ui/Words';
import type { SheetState } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';
import { brand, corner, space } from '@/theme';

export function QrSheet({
  code,
  link,
  ...sheet
}: SheetState & { code: string; link: string }): ReactElement {
  const { trip } = useTrip();

  return (
    <Sheet {...sheet} eyebrow={trip.name} title="Scan to join">
      <Panel variant="navy" art={sportArt[trip.sport]} style={styles.panel}>
        <View accessible role="img" aria-label="QR code of the invite link" style={styles.plate}>
          <QRCode value={link} size={200} color={brand.midnight} />
        </View>
        <Words variant="quiet">Or choose “Join with code” and enter</Words>
        <Words variant="title" style={styles.code}>
          {code}
        </Words>
      </Panel>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', paddingVertical: space.lg },
  // Scanners need dark on light, with a margin.
  plate: {
    padding: space.lg,
    marginBottom: space.sm,
    borderRadius: corner.card,
    backgroundColor: brand.white,
  },
  code: { letterSpacing: space.xs },
});
