import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InviteCard } from '@/components/cards/InviteCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { FactRow } from '@/components/ui/FactRow';
import { SideBySide } from '@/components/ui/SideBySide';
import { hasExpired } from '@/data/trips/invite';
import { inviteOf } from '@/data/trips/trip';
import { useAttempt } from '@/hooks/useAttempt';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { askServer } from '@/store/tripRequests';

import { PlainPage } from '../../shared/PlainPage';
import { useGoBack } from '../../shared/useGoBack';

export function NewCodeScreen({ navigation }: ScreenProps<'NewCode'>): ReactElement {
  const { tripId, trip, records } = useTrip();
  const [goBack, now] = [useGoBack(), useNow()];
  const invite = inviteOf(records);
  const renewing = useAttempt(
    (_: void, id) => askServer(tripId, { name: 'invite.renew', input: {} }, id),
    {
      onDone: () => navigation.replace('Invite', { tripId }),
    },
  );

  return (
    <PlainPage
      eyebrow={trip.name}
      title="Make a new code?"
      footer={
        <>
          {renewing.problem && <Callout tone="alarm" title={renewing.problem.message} />}
          <SideBySide>
            <ActionButton variant="outline" label="Keep this code" onPress={goBack} />
            <ActionButton label="Make new code" busy={renewing.busy} onPress={renewing.run} />
          </SideBySide>
        </>
      }
    >
      {invite && <InviteCard trip={trip} invite={invite} isExpired={hasExpired(invite, now)} />}
      <View>
        <FactRow
          icon={ShieldCheck}
          title="It will not let them back in"
          detail="But they could pass it on, or use it with another e-mail address."
        />
        <FactRow
          icon={RefreshCw}
          title="A new code ends this one"
          detail="Its link and QR code too. Everyone who has joined or is on the roster keeps their place."
          hairline={false}
        />
      </View>
    </PlainPage>
  );
}
