import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MemberTag } from '@/components/cards/MemberTag';
import { ListRow } from '@/components/ui/ListRow';
import { Monogram } from '@/components/ui/Monogram';
import { useTrip } from '@/hooks/useTrip';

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
  const tallied = ['joined', 'invited', amAdmin && hasHotel ? 'noRoom' : 'diet'];
  const view = useRoster();
  const select = (memberId?: string): void =>
    navigate('SelectPeople', { tripId, filter: view.filterId, query: view.query, memberId });

  return (
    <RosterList
      view={view}
      header={
        <>
          <RosterTallies view={view} tallied={tallied} />
          {amAdmin && <RosterTools onSelect={select} />}
          {canEdit && <RosterNotices />}
          <RosterSearch view={view} tallied={tallied} />
        </>
      }
      renderRow={(row) => (
        <ListRow
          {...view.wordsOf(row)}
          leading={<Monogram name={row.member.name} />}
          status={<MemberTag member={row.member} />}
          onPress={() => navigate('Traveller', { tripId, memberId: row.member.id })}
          onLongPress={canEdit ? () => select(row.member.id) : undefined}
        />
      )}
    />
  );
}
