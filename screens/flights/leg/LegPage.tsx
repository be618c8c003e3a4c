import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { LongList } from '@/components/ui/LongList';
import { isMet } from '@/data/flights/boards';
import { isDisrupted } from '@/data/flights/facts';
import { connectionsOf } from '@/data/flights/journeys';
import { type Leg, sides } from '@/data/flights/records';
import { ridesOf } from '@/data/flights/transfers';
import {
  directionNames,
  journeyWords,
  legDetailWords,
  legName,
  provenanceWords,
} from '@/data/flights/words';
import { speaksFor } from '@/data/parties/parties';
import { byName, membersAmong } from '@/data/people/members';
import { dotted } from '@/data/text/join';
import { countOfPeople } from '@/data/text/plural';
import { formatDay } from '@/data/time/words';
import { useNow } from '@/hooks/useNow';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { LostEdit } from '../../desk/LostEdit';
import { SyncLine } from '../../desk/SyncLine';
import { MenuAndEditButtons } from '../../shared/MenuAndEditButtons';
import { PersonRow } from '../../shared/PersonRow';
import { PlainPage } from '../../shared/PlainPage';
import { LegCard } from '../parts/LegCard';
import { RideRow } from '../parts/RideRow';
import { useFreshStatus } from '../useFreshStatus';
import { useLegActions } from '../useLegActions';
import { Consequences } from './Consequences';
import { LegMenu, type LegSheet } from './LegMenu';
import { TwoAccounts } from './TwoAccounts';

export function LegPage({ leg }: { leg: Leg }): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, trip, records, me, amAdmin, canEdit } = useTrip();
  const [now, sheets, actions] = [useNow(), useSheets<LegSheet>(), useLegActions()(leg)];
  const { checked, isChecking } = useFreshStatus([leg]);
  const travellers = amAdmin ? byName(membersAmong(records, leg.travellerIds)) : [];

  const header = (
    <>
      <SyncLine tripId={tripId} />
      <LostEdit subjectId={leg.id} />
      <LegCard
        leg={leg}
        isChecking={isChecking}
        detail={legDetailWords(leg)}
        provenance={provenanceWords(leg, now, checked[leg.id])}
        actions={actions}
      />
      {!amAdmin && isDisrupted(leg) && (
        <Callout
          title="Your organisers have been told"
          detail="If they change your flight or transfer, it will appear in Flights."
        />
      )}
      {amAdmin && <Consequences leg={leg} />}
      {ridesOf(
        leg,
        records,
        leg.travellerIds.filter((id) => speaksFor(records, me, id)),
      ).map(({ item, itemId, memberIds }) => (
        <RideRow
          key={itemId}
          item={item}
          zone={trip.timeZone}
          note={amAdmin ? countOfPeople(memberIds.length) : undefined}
          onPress={() => navigate('ItemDetail', { tripId, itemId })}
        />
      ))}
      {amAdmin && <TwoAccounts leg={leg} now={now} checkedAt={checked[leg.id]} />}
      {amAdmin && <GroupLabel label="On this flight" note={countOfPeople(travellers.length)} />}
      {canEdit && (
        <ActionButton
          variant="outline"
          compact
          icon={Users}
          label="Choose people"
          onPress={() => sheets.open('people')}
        />
      )}
    </>
  );

  return (
    <PlainPage
      scroll={false}
      eyebrow={dotted(directionNames[leg.direction], formatDay(leg.date))}
      title={journeyWords([leg]) || legName(leg)}
      footer={
        canEdit && (
          <MenuAndEditButtons
            editVariant={actions ? 'outline' : 'lime'}
            onOpenMenu={() => sheets.open('menu')}
            onEdit={() => navigate('LegEditor', { tripId, legId: leg.id })}
          />
        )
      }
    >
      <LongList
        rows={travellers}
        keyOf={({ id }) => id}
        header={header}
        renderRow={(member) => {
          const memberId = member.id;
          const { before, after } = connectionsOf(records, leg, memberId);
          return (
            <PersonRow
              member={member}
              detail={dotted(
                sides.some((side) => isMet(records, { leg, memberId }, side)) && 'Met',
                before.length > 0 && `Comes from ${legName(before.at(-1))}`,
                after.length > 0 && `Goes on by ${legName(after[0])}`,
              )}
            />
          );
        }}
      />
      {canEdit && <LegMenu leg={leg} sheets={sheets} />}
    </PlainPage>
  );
}
