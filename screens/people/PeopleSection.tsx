import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useMemo, useState } from 'react';

import { MemberTag } from '@/components/cards/MemberTag';
import { SearchField } from '@/components/fields/SearchField';
import { Callout } from '@/components/ui/Callout';
import { ListRow } from '@/components/ui/ListRow';
import { LongList } from '@/components/ui/LongList';
import { Monogram } from '@/components/ui/Monogram';
import { NothingYet } from '@/components/ui/NothingYet';
import { TallyRow } from '@/components/ui/TallyRow';
import { TallyTile } from '@/components/ui/TallyTile';
import { byName, isAdmin, roleNames } from '@/data/people/members';
import type { Member } from '@/data/people/records';
import { dotted } from '@/data/text/join';
import { opening } from '@/data/text/opening';
import { searchBy } from '@/data/text/search';
import { useTrip } from '@/hooks/useTrip';

/** A party this small is read at a glance. */
const MOST_WITHOUT_SEARCH = 8;

export function PeopleSection(): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, records, me, canEdit } = useTrip();
  const [query, setQuery] = useState('');
  const roster = useMemo(() => byName(Object.values(records.member)), [records.member]);
  const dietOf = ({ id }: Member): string => records.stay[id]?.dietary ?? '';
  const admins = roster.filter(({ role }) => isAdmin(role)).length;
  const diets = roster.filter(dietOf).length;

  return (
    <LongList
      rows={searchBy(roster, query, (member) =>
        dotted(member.name, roleNames[member.role], dietOf(member)),
      )}
      keyOf={({ id }) => id}
      renderRow={(member) => (
        <ListRow
          leading={<Monogram name={member.name} />}
          title={member.name}
          detail={dotted(
            member.id === me.id && 'You',
            isAdmin(member.role) ? 'Organiser' : 'Traveller',
            opening(dietOf(member)),
          )}
          status={<MemberTag member={member} />}
          onPress={() => navigate('Traveller', { tripId, memberId: member.id })}
        />
      )}
      header={
        <>
          <TallyRow>
            <TallyTile
              value={roster.filter(({ rsvp }) => rsvp === 'joined').length}
              label="Joined"
            />
            <TallyTile value={admins} label={admins === 1 ? 'Organiser' : 'Organisers'} />
            <TallyTile value={diets} label={diets === 1 ? 'Diet' : 'Diets'} />
          </TallyRow>
          {roster.length > MOST_WITHOUT_SEARCH || query !== '' ? (
            <SearchField
              label="Search people"
              placeholder="Name, role or diet"
              value={query}
              onChange={setQuery}
            />
          ) : (
            canEdit && (
              <Callout
                icon={UserPlus}
                title="Bring in your group"
                detail="Share the code, and they appear here as they join."
                onPress={() => navigate('Invite', { tripId })}
              />
            )
          )}
        </>
      }
      empty={
        <NothingYet
          icon={SearchX}
          title="Nobody matches"
          detail="Check the spelling, or try fewer letters."
        />
      }
    />
  );
}
