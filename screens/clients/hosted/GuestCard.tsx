import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import Salad from 'lucide-react-native/icons/salad';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Panel } from '@/components/ui/Panel';
import { StateTag } from '@/components/ui/StateTag';
import { Words } from '@/components/ui/Words';
import { describeLanding, describeSeats } from '@/data/clients/hostView';
import { describeRoom } from '@/data/rooms/words';
import { dotted } from '@/data/text/join';
import { formatMomentFrom } from '@/data/time/words';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import { space } from '@/theme';

import { CallButton } from '../../shared/CallButton';
import { PersonRow } from '../../shared/PersonRow';
import type { HostedGuest } from './useHostedGuests';

export function GuestCard({ member, brief, standing }: HostedGuest): ReactElement {
  const { trip, records } = useTrip();
  const now = useNow();
  const { landing, count, lastCountedAt: countedAt } = brief;
  const lastCounted = countedAt
    ? `Last counted ${formatMomentFrom(now, countedAt, trip.timeZone)}`
    : 'Not counted yet';

  return (
    <Panel rows style={styles.card}>
      <PersonRow
        member={member}
        detail={dotted(brief.jobTitle, brief.company)}
        status={brief.isVip && <StateTag label="VIP" tone="lime" />}
        trailing={<CallButton member={member} />}
      />
      <View style={styles.facts}>
        <Fact
          icon={ListChecks}
          text={standing ? dotted(standing.label, count?.label) : lastCounted}
          isAlarm={standing?.isMissing}
        />
        <Fact
          icon={PlaneLanding}
          text={describeLanding(landing)}
          isAlarm={landing?.status === 'cancelled' || landing?.status === 'diverted'}
        />
        <Fact icon={BedDouble} text={describeRoom(records, member.id) || 'No room yet'} />
        <Fact icon={Ticket} text={describeSeats(records, member.id) || 'No pass yet'} />
        <Fact icon={Salad} text={records.stay[member.id]?.dietary || 'No dietary notes'} />
      </View>
    </Panel>
  );
}

const Fact = ({
  icon,
  text,
  isAlarm,
}: {
  icon: LucideIcon;
  text: string;
  isAlarm?: boolean;
}): ReactElement => (
  <View style={styles.fact}>
    <Glyph icon={icon} size="small" tone={isAlarm ? 'alarm' : 'accent'} />
    <Words tone={isAlarm ? 'alarm' : 'text'} style={styles.words}>
      {text}
    </Words>
  </View>
);

const styles = StyleSheet.create({
  card: { marginBottom: space.md },
  facts: { gap: space.sm, paddingVertical: space.md },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
