import { compact, xor } from 'es-toolkit';
import Handshake from 'lucide-react-native/icons/handshake';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { PeoplePickerSheet } from '@/components/sheets/PeoplePickerSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { QuietLine } from '@/components/ui/QuietLine';
import { TallyRow } from '@/components/ui/TallyRow';
import { TallyTile } from '@/components/ui/TallyTile';
import { isCorporate, organisationOf } from '@/data/clients/booking';
import { adultGuests, companyOf, NO_HOST } from '@/data/clients/guestLists';
import { hostOf } from '@/data/clients/hosts';
import { memberKey } from '@/data/frame/keys';
import { nameOf } from '@/data/people/members';
import { dotted } from '@/data/text/join';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { PlainPage } from '../../shared/PlainPage';
import { NotCorporate } from '../NotCorporate';
import { useHostMoves } from '../useHostMoves';
import { GuestCard } from './GuestCard';
import { useHostedGuests } from './useHostedGuests';

/** A host's own guests. An admin can open any host's, and choose who they are. */
export function HostedGuestsScreen({
  route: { params },
}: ScreenProps<'HostedGuests'>): ReactElement {
  const { records, me, amAdmin, canEdit } = useTrip();
  const [sheets, assign] = [useSheets<'guests'>(), useHostMoves()];
  const hostId = (amAdmin && params.hostId) || me.id;
  const { guests, asOf } = useHostedGuests(hostId);
  if (!isCorporate(records)) return <NotCorporate />;

  const guestIds = guests.map(({ member }) => member.id);
  const counting = compact(guests.map(({ standing }) => standing));
  const missing = counting.filter((standing) => standing.isMissing).length;
  const choose = (chosen: string[]): void =>
    assign(
      xor(chosen, guestIds).map((memberId) => ({
        memberId,
        hostId: chosen.includes(memberId) ? hostId : null,
      })),
    );

  return (
    <PlainPage
      eyebrow={hostId === me.id ? organisationOf(records) : 'Host'}
      title={hostId === me.id ? 'My guests' : nameOf(records, hostId)}
      scroll={false}
      footer={
        canEdit && (
          <ActionButton icon={Users} label="Choose guests" onPress={() => sheets.open('guests')} />
        )
      }
    >
      <LongList
        rows={guests}
        keyOf={({ member }) => member.id}
        renderRow={(guest) => <GuestCard {...guest} />}
        header={
          <>
            <TallyRow>
              <TallyTile value={guests.length} label={guests.length === 1 ? 'Guest' : 'Guests'} />
              <TallyTile
                value={guests.filter(({ brief }) => brief.landing?.status === 'landed').length}
                label="Landed"
              />
              {counting.length > 0 && (
                <TallyTile value={missing} label="Missing" alarm={missing > 0} />
              )}
            </TallyRow>
            {asOf ? <QuietLine icon={WifiOff} label={asOf} /> : null}
          </>
        }
        empty={
          <NothingYet
            icon={Handshake}
            title="No guests yet"
            detail="They appear here once an organiser chooses them."
          />
        }
      />
      {canEdit && (
        <PeoplePickerSheet
          {...sheets.props('guests')}
          title="Choose guests"
          roster={records}
          people={adultGuests(records).map(({ id, name }) => ({
            id,
            name,
            detail: dotted(companyOf(records, id), hostOf(records, id)?.name ?? NO_HOST),
          }))}
          value={guestIds.map(memberKey)}
          onChange={(_audience, chosen) => choose(chosen)}
        />
      )}
    </PlainPage>
  );
}
