import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatMoment } from '@/data/time/words';
import type { Invite, Trip } from '@/data/trips/records';
import { space } from '@/theme';

import { sportArt } from '../art/sportArt';
import { Panel } from '../ui/Panel';
import { StateTag } from '../ui/StateTag';
import { Words } from '../ui/Words';

type Props = { trip: Trip; invite: Invite; isExpired: boolean };

export function InviteCard({ trip, invite, isExpired }: Props): ReactElement {
  const expiry = `${formatMoment(invite.expiresAt, trip.timeZone)}, ${trip.city} time`;
  return (
    <Panel variant="navy" art={sportArt[trip.sport]}>
      <View style={styles.tag}>
        {isExpired ? (
          <StateTag label="Expired" tone="alarm" />
        ) : (
          <StateTag label="Open" tone="lime" />
        )}
      </View>
      <Words variant="capitals" tone="accent">
        Invite code
      </Words>
      <Words variant="display" selectable struck={isExpired} style={styles.code}>
        {invite.code}
      </Words>
      <Words variant="quiet">{isExpired ? `Ran out ${expiry}` : `Works until ${expiry}`}</Words>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tag: { alignItems: 'flex-start', paddingBottom: space.lg },
  code: { letterSpacing: space.sm },
});
