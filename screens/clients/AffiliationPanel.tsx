import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import Handshake from 'lucide-react-native/icons/handshake';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';

import { FactRow } from '@/components/ui/FactRow';
import { Panel } from '@/components/ui/Panel';
import { StateTag } from '@/components/ui/StateTag';
import { isCorporate } from '@/data/clients/booking';
import { affiliationOf, guestsHostedBy, hostOf } from '@/data/clients/hosts';
import { formatMoney } from '@/data/clients/money';
import { registerLineOf, registerTermsOf } from '@/data/clients/register';
import { registerStanding } from '@/data/clients/words';
import { isChild } from '@/data/parties/parties';
import type { Member } from '@/data/people/records';
import { dotted } from '@/data/text/join';
import { countOf } from '@/data/text/plural';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { CallButton } from '../shared/CallButton';
import { PersonRow } from '../shared/PersonRow';
import { HostSheet } from './HostSheet';

/** A person's company, host and value, for their detail screen. A guest sees only who their own host is. */
export function AffiliationPanel({
  member: { id: memberId, rsvp },
}: {
  member: Member;
}): ReactNode {
  const { navigate } = useNavigation();
  const { tripId, records, me, amAdmin, canEdit } = useTrip();
  const sheets = useSheets<'host'>();
  const host = hostOf(records, memberId);
  if (!isCorporate(records)) return null;
  if (!amAdmin) {
    return (
      host &&
      memberId === me.id && (
        <Panel rows>
          <PersonRow
            member={host}
            detail="Your host"
            hairline={false}
            trailing={<CallButton member={host} />}
          />
        </Panel>
      )
    );
  }

  const { isStaff, company, jobTitle, costCentre, isVip } = affiliationOf(records, memberId);
  const [line, hosted] = [
    registerLineOf(records, memberId),
    guestsHostedBy(records, memberId).length,
  ];

  return (
    <>
      <Panel rows>
        {isStaff && rsvp !== 'declined' && (
          <FactRow
            icon={Handshake}
            title={hosted > 0 ? countOf(hosted, 'guest') : 'Nobody yet'}
            detail="Hosting"
            onPress={() => navigate('HostedGuests', { tripId, hostId: memberId })}
          />
        )}
        {!isStaff && !isChild(records, memberId) && (
          <FactRow
            icon={Handshake}
            title={host?.name ?? 'None yet'}
            detail="Host"
            onPress={canEdit ? () => sheets.open('host') : undefined}
          />
        )}
        {line && (
          <FactRow
            icon={Scale}
            title={formatMoney(line.value, registerTermsOf(records).currency)}
            detail={line.member.id === memberId ? 'Hospitality' : `With ${line.member.name}`}
            status={
              <StateTag label={registerStanding(line)} tone={line.owed ? 'alarm' : 'plain'} />
            }
            onPress={() => navigate('RegisterEntry', { tripId, memberId })}
          />
        )}
        <FactRow
          icon={Building2}
          title={dotted(jobTitle, company) || 'No company'}
          detail={dotted(isStaff ? 'Staff' : 'Guest', costCentre)}
          status={isVip && <StateTag label="VIP" tone="lime" />}
          hairline={false}
          onPress={canEdit ? () => navigate('AffiliationEditor', { tripId, memberId }) : undefined}
        />
      </Panel>
      <HostSheet {...sheets.props('host')} guestId={memberId} />
    </>
  );
}
