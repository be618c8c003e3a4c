import Eye from 'lucide-react-native/icons/eye';
import { type ReactElement, useState } from 'react';

import { CodeField } from '@/components/fields/CodeField';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { INVITE_CODE_LENGTH } from '@/data/trips/invite';
import { useAttempt } from '@/hooks/useAttempt';
import type { ScreenProps } from '@/navigation/routes';
import { joinTrip } from '@/store/tripRequests';

import { PlainPage } from '../shared/PlainPage';

export function JoinTripScreen({ navigation }: ScreenProps<'JoinTrip'>): ReactElement {
  const [code, setCode] = useState('');
  const joining = useAttempt(joinTrip, {
    onDone: ({ tripId }) => navigation.replace('TripHome', { tripId }),
  });

  function type(typed: string): void {
    setCode(typed);
    joining.clear();
  }

  return (
    <PlainPage
      eyebrow="Join with code"
      title="Find your group"
      detail={`Enter the ${INVITE_CODE_LENGTH} characters that your organiser sent.`}
      footer={
        <ActionButton label="Join trip" busy={joining.busy} onPress={() => joining.run(code)} />
      }
    >
      <CodeField
        label="Invite code"
        kind="letters"
        length={INVITE_CODE_LENGTH}
        value={code}
        error={joining.problem?.message}
        autoFocus
        onChange={type}
      />
      <Callout
        icon={Eye}
        title="What the group will see"
        detail="Your name, number, e-mail and diet. Only organisers see your emergency contact."
      />
    </PlainPage>
  );
}
