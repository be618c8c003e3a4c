import Handshake from 'lucide-react-native/icons/handshake';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Scale from 'lucide-react-native/icons/scale';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { MenuSheet } from '@/components/sheets/MenuSheet';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { QuietLine } from '@/components/ui/QuietLine';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { SideBySide } from '@/components/ui/SideBySide';
import { TallyRow } from '@/components/ui/TallyRow';
import { TallyTile } from '@/components/ui/TallyTile';
import { isCorporate, organisationOf } from '@/data/clients/booking';
import { type GuestView, listAttendingStaff } from '@/data/clients/guestLists';
import { guestsByHost } from '@/data/clients/hosts';
import { approvalsOwed, registerTermsOf } from '@/data/clients/register';
import { describeLimit } from '@/data/clients/words';
import { getParticipants } from '@/data/people/participants';
import { dotted } from '@/data/text/join';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { menuButton } from '../../shared/menuButton';
import { PlainPage } from '../../shared/PlainPage';
import { hostOptions, HostSheet } from '../HostSheet';
import { NotCorporate } from '../NotCorporate';
import { GuestRow } from './GuestRow';
import { SectionHeading } from './SectionHeading';
import { useGuestRows } from './useGuestRows';

const segments = [
  { value: 'hosts', label: 'Hosts' },
  { value: 'companies', label: 'Companies' },
  { value: 'register', label: 'Register' },
] as const;

export function GuestsScreen({
  navigation,
  route: { params },
}: ScreenProps<'Guests'>): ReactElement {
  const { tripId, records, canEdit } = useTrip();
  const sheets = useSheets<'menu' | 'host' | 'pickHost'>();
  const [guestId, setGuestId] = useState('');
  const view = (segments.find(({ value }) => value === params.section) ?? segments[0]).value;
  const rows = useGuestRows(view, params.people);
  if (!isCorporate(records)) return <NotCorporate />;

  const guestCount = getParticipants(records).length - listAttendingStaff(records).length;
  const hostCount = Object.keys(guestsByHost(records)).length;
  const owed = approvalsOwed(records).length;
  const show = (section: GuestView): void => navigation.setParams({ section, people: undefined });
  const editTerms = (): void => navigation.navigate('RegisterTerms', { tripId });

  function chooseHostFor(id: string): void {
    setGuestId(id);
    sheets.open('host');
  }

  const header = (
    <>
      <TallyRow>
        <TallyTile value={guestCount} label={guestCount === 1 ? 'Guest' : 'Guests'} />
        <TallyTile value={hostCount} label={hostCount === 1 ? 'Host' : 'Hosts'} />
        <TallyTile
          value={owed}
          label="To approve"
          alarm={owed > 0}
          onPress={() => show('register')}
        />
      </TallyRow>
      <SegmentBar segments={segments} value={view} onChange={show} />
      {params.people ? (
        <QuietLine
          icon={ListFilter}
          label="Showing some guests. Show all"
          onPress={() => show(view)}
        />
      ) : null}
      {view === 'register' && canEdit && !records.registerTerms.registerTerms && (
        <Callout
          icon={Scale}
          title="Set the values and the limit"
          detail="Until then, only public officials need approval."
          onPress={editTerms}
        />
      )}
    </>
  );

  return (
    <PlainPage
      eyebrow={dotted('Corporate', organisationOf(records))}
      title="Guests and hosts"
      scroll={false}
      action={canEdit ? menuButton(sheets) : undefined}
      footer={
        <SideBySide>
          <ActionButton
            variant="outline"
            label="Trip report"
            onPress={() => navigation.navigate('TripReport', { tripId })}
          />
          <ActionButton
            icon={Share}
            label="Send register"
            onPress={() => navigation.navigate('List', { tripId, listId: 'register' })}
          />
        </SideBySide>
      }
    >
      <LongList
        rows={rows}
        keyOf={(row) => ('people' in row ? `heading ${row.id}` : row.id)}
        typeOf={(row) => ('people' in row ? 'heading' : 'person')}
        renderRow={(row) =>
          'people' in row ? (
            <SectionHeading section={row} />
          ) : (
            <GuestRow member={row} view={view} onChooseHost={chooseHostFor} />
          )
        }
        header={header}
        empty={
          <NothingYet
            icon={Users}
            title="No guests yet"
            detail="Add or invite people, then give each a company and a host."
          />
        }
      />
      <HostSheet {...sheets.props('host')} guestId={guestId} />
      <OptionSheet
        {...sheets.props('pickHost')}
        title="Whose guests?"
        options={hostOptions(records)}
        onChoose={(hostId) => navigation.navigate('HostedGuests', { tripId, hostId })}
      />
      <MenuSheet
        {...sheets.props('menu')}
        title="Guests and hosts"
        actions={[
          {
            icon: Handshake,
            label: 'Choose a host’s guests',
            detail: 'Any member of staff can host',
            onPress: () => sheets.open('pickHost'),
          },
          {
            icon: Scale,
            label: 'Values and limit',
            detail: describeLimit(registerTermsOf(records)),
            onPress: editTerms,
          },
        ]}
      />
    </PlainPage>
  );
}
