import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InviteCard } from '@/components/cards/InviteCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { FactRow } from '@/components/ui/FactRow';
import { LoadingRows } from '@/components/ui/LoadingRows';
import { SideBySide } from '@/components/ui/SideBySide';
import { MAX_MEMBERS } from '@/data/people/members';
import { countOfPeople } from '@/data/text/plural';
import { hasExpired, invitationText } from '@/data/trips/invite';
import { inviteOf } from '@/data/trips/trip';
import { copyText } from '@/device/clipboard';
import { shareText } from '@/device/sharing';
import { useNow } from '@/hooks/useNow';
import { useSheets } from '@/hooks/useSheets';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';

import { ConfirmCommand } from '../shared/ConfirmCommand';
import { PlainPage } from '../shared/PlainPage';
import { joinLink } from './invite/joinLink';

export function InviteScreen(): ReactElement {
  const { trip, records } = useTrip();
  const [now, toast] = [useNow(), useToast()];
  const sheets = useSheets<'renew'>();
  const invite = inviteOf(records);
  const words = { eyebrow: trip.name, title: 'Invite your group' };

  // A new co-admin has the role a moment before the records that come with it.
  if (!invite)
    return (
      <PlainPage {...words}>
        <LoadingRows label="Loading the code" count={2} />
      </PlainPage>
    );

  const isExpired = hasExpired(invite, now);
  const copy = (): Promise<void> =>
    copyText(invite.code).then(() => toast({ message: 'Code copied' }));
  const share = async (): Promise<void> => {
    const outcome = await shareText(invitationText(trip, invite.code, joinLink(invite.code)));
    if (outcome === 'copied') toast({ message: 'Invitation copied, ready to paste' });
  };

  return (
    <PlainPage
      {...words}
      footer={
        isExpired ? (
          <ActionButton
            icon={RefreshCw}
            label="Make a new code"
            onPress={() => sheets.open('renew')}
          />
        ) : (
          <SideBySide>
            <ActionButton variant="outline" icon={Copy} label="Copy code" onPress={copy} />
            <ActionButton icon={Share} label="Share code" onPress={share} />
          </SideBySide>
        )
      }
    >
      <InviteCard trip={trip} invite={invite} isExpired={isExpired} />
      <View>
        {!isExpired && (
          <FactRow
            icon={KeyRound}
            title="Anyone with the code can join"
            detail="They sign in to Awayside and choose “Join with code”."
          />
        )}
        <FactRow
          icon={Users}
          title={`${countOfPeople(Object.keys(records.member).length)} so far`}
          detail={`A trip takes up to ${MAX_MEMBERS}.`}
        />
        {!isExpired && (
          <FactRow
            icon={RefreshCw}
            title="Make a new code"
            detail="If this one has reached the wrong people."
            hairline={false}
            onPress={() => sheets.open('renew')}
          />
        )}
      </View>
      <ConfirmCommand
        {...sheets.props('renew')}
        variant="lime"
        title="Make a new code?"
        consequence="The old code stops working at once. Everyone who has joined stays on the trip."
        confirmLabel="Make new code"
        order={{ name: 'invite.renew', input: {} }}
      />
    </PlainPage>
  );
}
