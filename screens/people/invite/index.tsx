import Copy from 'lucide-react-native/icons/copy';
import Link2 from 'lucide-react-native/icons/link-2';
import Mail from 'lucide-react-native/icons/mail';
import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { InviteCard } from '@/components/cards/InviteCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { LoadingRows } from '@/components/ui/LoadingRows';
import { QuietLine } from '@/components/ui/QuietLine';
import { SideBySide } from '@/components/ui/SideBySide';
import { invitable } from '@/data/joining/mails';
import { countOf } from '@/data/text/plural';
import { hasExpired, invitationText } from '@/data/trips/invite';
import { inviteOf } from '@/data/trips/trip';
import { copyText } from '@/device/clipboard';
import { shareText } from '@/device/sharing';
import { useNow } from '@/hooks/useNow';
import { useSheets } from '@/hooks/useSheets';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { ConfirmCommand } from '../../shared/ConfirmCommand';
import { PlainPage } from '../../shared/PlainPage';
import { ToolPanel } from '../ToolPanel';
import { AdmitsChoice } from './AdmitsChoice';
import { InviteSheet } from './InviteSheet';
import { joinLink } from './joinLink';
import { QrSheet } from './QrSheet';

export function InviteScreen({ navigation }: ScreenProps<'Invite'>): ReactElement {
  const { tripId, trip, records } = useTrip();
  const [now, toast] = [useNow(), useToast()];
  const sheets = useSheets<'renew' | 'mail' | 'qr'>();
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
  const link = joinLink(invite.code);
  const waiting = Object.values(records.member).filter(({ rsvp }) => rsvp === 'invited');
  const joined = Object.values(records.member).filter(({ rsvp }) => rsvp === 'joined').length;
  const reachable = invitable(
    records,
    waiting.map(({ id }) => id),
  ).length;

  const copy = (text: string, message: string): Promise<void> =>
    copyText(text).then(() => toast({ message }));
  const share = async (): Promise<void> => {
    const outcome = await shareText(invitationText(records, invite.code, link));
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
            <ActionButton
              variant="outline"
              icon={Copy}
              label="Copy code"
              onPress={() => copy(invite.code, 'Code copied')}
            />
            <ActionButton icon={Share} label="Share code" onPress={share} />
          </SideBySide>
        )
      }
    >
      <InviteCard trip={trip} invite={invite} isExpired={isExpired} />
      <QuietLine icon={Users} label={`${countOf(joined, 'person has', 'people have')} joined`} />
      {!isExpired && (
        <ToolPanel
          label="More ways to invite"
          actions={[
            { icon: QrCode, label: 'QR code', onPress: () => sheets.open('qr') },
            { icon: Link2, label: 'Copy link', onPress: () => copy(link, 'Link copied') },
            { icon: RefreshCw, label: 'New code', onPress: () => sheets.open('renew') },
          ]}
        />
      )}
      {reachable > 0 ? (
        <Callout
          icon={Mail}
          title={`${countOf(waiting.length, 'person has', 'people have')} not joined`}
          detail="Invite or remind them."
          action={{ label: 'Send e-mail', onPress: () => sheets.open('mail') }}
        />
      ) : (
        <Callout
          icon={Mail}
          title="Invite by e-mail"
          detail="Add people with their addresses first."
          onPress={() => navigation.navigate('PersonEditor', { tripId })}
        />
      )}
      <AdmitsChoice />

      <QrSheet {...sheets.props('qr')} code={invite.code} link={link} />
      <InviteSheet {...sheets.props('mail')} members={waiting} />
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
