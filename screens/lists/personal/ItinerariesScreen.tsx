import { partition } from 'es-toolkit';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useMemo, useState } from 'react';

import { SearchField } from '@/components/fields/SearchField';
import { PeoplePickerSheet } from '@/components/sheets/PeoplePickerSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { memberKey } from '@/data/frame/keys';
import { itineraryAddress } from '@/data/lists/personal/mailCommand';
import { rosterOf } from '@/data/people/access';
import { membersAmong } from '@/data/people/members';
import { getParticipants } from '@/data/people/participants';
import type { Member } from '@/data/people/records';
import { dotted } from '@/data/text/join';
import { searchBy } from '@/data/text/search';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { PersonRow } from '../../shared/PersonRow';
import { PlainPage } from '../../shared/PlainPage';
import { SentTag } from '../SentTag';
import { ConfirmMail } from './ConfirmMail';

export function ItinerariesScreen({ navigation }: ScreenProps<'Itineraries'>): ReactElement {
  const { tripId, trip, records, canEdit } = useTrip();
  const sheets = useSheets<'choose' | 'confirm'>();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<Member[]>([]);
  const people = useMemo(
    () => partition(getParticipants(records), ({ uid }) => uid === null).flat(),
    [records],
  );
  const reachable = useMemo(
    () => people.filter((member) => itineraryAddress(records, member)),
    [people, records],
  );

  function choose(): void {
    setChosen([]);
    sheets.open('choose');
  }

  function renderRow(member: Member): ReactElement {
    const sentAt = records.itineraryMail[member.id]?.sentAt;
    return (
      <PersonRow
        member={member}
        detail={dotted(
          member.uid ? 'Has the app' : 'Not on the app',
          !itineraryAddress(records, member) && 'No e-mail',
        )}
        status={sentAt && <SentTag sentAt={sentAt} />}
        onPress={() => navigation.navigate('PersonalItinerary', { tripId, memberId: member.id })}
      />
    );
  }

  return (
    <PlainPage
      eyebrow={trip.name}
      title="Personal itineraries"
      detail="Each person’s own days, flights, room and seat."
      scroll={false}
      footer={canEdit && <ActionButton icon={Mail} label="E-mail itineraries" onPress={choose} />}
    >
      <LongList
        rows={searchBy(people, query, ({ name }) => name)}
        keyOf={({ id }) => id}
        renderRow={renderRow}
        header={<SearchField value={query} onChange={setQuery} />}
        empty={<NothingYet title="Nobody by that name" detail="Try fewer letters." />}
      />
      <PeoplePickerSheet
        {...sheets.props('choose')}
        title="Who gets theirs?"
        roster={rosterOf(records)}
        people={reachable}
        value={reachable.filter(({ uid }) => uid === null).map(({ id }) => memberKey(id))}
        onChange={(_audience, ids) => setChosen(membersAmong(records, ids))}
        onGone={() => chosen.length > 0 && sheets.open('confirm')}
      />
      <ConfirmMail {...sheets.props('confirm')} members={chosen} />
    </PlainPage>
  );
}
