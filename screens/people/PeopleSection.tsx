import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { MemberTag } from '@/components/cards/MemberTag';
import { Callout } from '@/components/ui/Callout';
import { ListRow } from '@/components/ui/ListRow';
import { Monogram } from '@/components/ui/Monogram';
import { StateTag } from '@/components/ui/StateTag';
import { isDiscreet } from '@/data/clients/booking';
import { carerIdOf } from '@/data/parties/parties';
import { useTrip } from '@/hooks/useTrip';
import { useShortWindow } from '@/theme';

import { WaitingMark } from '../desk/WaitingMark';
import { YourParty } from '../parties/YourParty';
import { RosterList } from './roster/RosterList';
import { RosterNotices } from './roster/RosterNotices';
import { RosterSearch } from './roster/RosterSearch';
import { RosterTallies } from './roster/RosterTallies';
import { RosterTools } from './roster/RosterTools';
import { useRoster } from './roster/useRoster';

export function PeopleSection(): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, records, amAdmin, canEdit } = useTrip();
  const hasHotel = Object.keys(records.hotel).length > 0;
  const canSeeDetails = amAdmin || !isDiscreet(records);
  // In a short window the filter chips show these counts, which leaves room for rows.
  const showsTallies = !useShortWindow();
  const tallied = showsTallies
    ? ['joined', 'invited', amAdmin && hasHotel ? 'noRoom' : 'diet']
    : [];
  const view = useRoster();
  const select = (memberId?: string): void =>
    navigate('SelectPeople', { tripId, filter: view.filterId, query: view.query, memberId });

  return (
    <RosterList
      view={view}
      header={
        <>
          {canSeeDetails && showsTallies && <RosterTallies view={view} tallied={tallied} />}
          {!canSeeDetails && (
            <Callout
              icon={EyeOff}
              title="This trip is discreet"
              detail="The group sees only each other’s names."
              onPress={() => navigate('Booking', { tripId })}
            />
          )}
          {amAdmin && <RosterTools onSelect={select} />}
          {canEdit && <RosterNotices />}
          {!amAdmin && <YourParty />}
          <RosterSearch view={view} tallied={tallied} namesOnly={!canSeeDetails} />
        </>
      }
      renderRow={(row) => (
        <ListRow
          {...view.wordsOf(row)}
          leading={<Monogram name={row.member.name} />}
          status={
            row.member.rsvp === 'invited' && carerIdOf(records, row.member.id) ? (
              <StateTag label="In a party" />
            ) : (
              <MemberTag member={row.member} />
            )
          }
          onPress={() => navigate('Traveller', { tripId, memberId: row.member.id })}
          onLongPress={canEdit ? () => select(row.member.id) : undefined}
        >
          <WaitingMark id={row.member.id} />
        </ListRow>
      )}
    />
  );
}
