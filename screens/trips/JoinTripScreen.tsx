import Eye from 'lucide-react-native/icons/eye';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { CodeField } from '@/components/fields/CodeField';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { isDiscreet } from '@/data/clients/booking';
import type { StoredInvitation } from '@/data/joining/invitations';
import { INVITE_CODE_LENGTH, inviteCodeSchema } from '@/data/trips/invite';
import { useAttempt } from '@/hooks/useAttempt';
import { useAppState, useAppStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import type { ScreenProps } from '@/navigation/routes';
import { joinTrip } from '@/store/tripRequests';
import { selectRecords } from '@/store/tripView';

import { PlainPage } from '../shared/PlainPage';
import { useGoBack } from '../shared/useGoBack';
import { InvitationCard } from './trip-list/InvitationCard';

export function JoinTripScreen({ navigation, route }: ScreenProps<'JoinTrip'>): ReactElement {
  const goBack = useGoBack();
  const linked = inviteCodeSchema.safeParse(route.params?.code).data ?? '';
  // What was typed gives way to a link that arrives later.
  const [typed, setTyped] = useState({ code: linked, linked });
  const code = typed.linked === linked ? typed.code : linked;
  const [pending, setPending] = useState<StoredInvitation>();

  const [store, toast] = [useAppStore(), useToast()];

  function open({ tripId }: { tripId: string }): void {
    const records = selectRecords(store.getState(), tripId);
    navigation.replace('TripHome', { tripId });
    if (records && isDiscreet(records))
      toast({ message: 'This trip is discreet: the group sees only your name' });
  }
  const joining = useAttempt(joinTrip, {
    onDone: (joined) => (joined.invitation ? setPending(joined.invitation) : open(joined)),
  });
  const isIn = useAppState(({ trips }) => pending !== undefined && pending.tripId in trips);
  const openPending = useEffectEvent(() => pending && open(pending));
  useEffect(() => {
    if (isIn) openPending();
  }, [isIn]);

  function type(text: string): void {
    setTyped({ code: text, linked });
    joining.clear();
  }

  if (pending) {
    const words =
      pending.rows.length > 0
        ? {
            title: 'Who are you?',
            detail: 'Several people on this trip share your e-mail address.',
          }
        : { title: 'Request sent', detail: 'You will get an e-mail when an organiser answers.' };
    return (
      <PlainPage
        eyebrow="Join with code"
        {...words}
        footer={<ActionButton variant="outline" label="Back to Trips" onPress={goBack} />}
      >
        <InvitationCard invitation={pending} onLeft={goBack} />
      </PlainPage>
    );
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
        detail="Your name, number, e-mail, room and diet, or on a discreet trip just your name. Only organisers see your emergency contact."
      />
    </PlainPage>
  );
}
