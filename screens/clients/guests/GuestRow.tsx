import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';

import { StateTag } from '@/components/ui/StateTag';
import { Words } from '@/components/ui/Words';
import type { GuestView } from '@/data/clients/guestLists';
import { affiliationOf, hostOf } from '@/data/clients/hosts';
import { formatMoney } from '@/data/clients/money';
import { registerLineOf, registerTermsOf } from '@/data/clients/register';
import { registerStanding } from '@/data/clients/words';
import type { Member } from '@/data/people/records';
import { dotted } from '@/data/text/join';
import { useTrip } from '@/hooks/useTrip';

import { PersonRow } from '../../shared/PersonRow';
import { PersonToPlace } from '../../shared/PersonToPlace';

type Props = { member: Member; view: GuestView; onChooseHost: (guestId: string) => void };

export function GuestRow({ member, view, onChooseHost }: Props): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, records } = useTrip();
  const { company, jobTitle, isVip } = affiliationOf(records, member.id);
  const [host, line] = [hostOf(records, member.id), registerLineOf(records, member.id)];
  const hosted = host && `host ${host.name}`;
  const role = jobTitle || (line && line.member !== member && `With ${line.member.name}`);

  if (view === 'register' && line) {
    return (
      <PersonRow
        member={member}
        detail={upperFirst(dotted(company, line.owed ?? hosted))}
        status={
          line.owed ? (
            <Words variant="strong">
              {formatMoney(line.value, registerTermsOf(records).currency)}
            </Words>
          ) : (
            <StateTag
              label={registerStanding(line)}
              tone={line.grants.length > 0 ? 'lime' : 'plain'}
            />
          )
        }
        onPress={() => navigate('RegisterEntry', { tripId, memberId: member.id })}
      />
    );
  }
  if (view === 'hosts' && !host) {
    return (
      <PersonToPlace
        member={member}
        detail={dotted(isVip && 'VIP', company, role)}
        verb="Give host"
        onPlace={() => onChooseHost(member.id)}
      />
    );
  }
  return (
    <PersonRow
      member={member}
      detail={upperFirst(view === 'hosts' ? dotted(company, role) : dotted(role, hosted))}
      status={isVip && <StateTag label="VIP" tone="lime" />}
    />
  );
}
