import { difference, partition } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Bus from 'lucide-react-native/icons/bus';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import Route from 'lucide-react-native/icons/route';
import Scale from 'lucide-react-native/icons/scale';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { FactRow } from '@/components/ui/FactRow';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { StateTag } from '@/components/ui/StateTag';
import { changesSinceSent, outOfDateLists, tripLists } from '@/data/lists/tables/lists';
import type { ListType, TripList } from '@/data/lists/tables/table';
import { dotted } from '@/data/text/join';
import { countOf } from '@/data/text/plural';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { PlainPage } from '../shared/PlainPage';
import { SentTag } from './SentTag';

const icons: Record<ListType, LucideIcon> = {
  rooming: BedDouble,
  arrivals: PlaneLanding,
  departures: PlaneTakeoff,
  transfers: Route,
  coaches: Bus,
  dietary: Utensils,
  passes: Ticket,
  answers: ListChecks,
  register: Scale,
  emergency: HeartPulse,
  roster: Users,
};

export function ListsScreen({ navigation }: ScreenProps<'Lists'>): ReactElement {
  const { tripId, trip, records, canEdit } = useTrip();
  const lists = tripLists(records);
  const stale = outOfDateLists(records).map(({ list }) => list);
  const [sent, unsent] = partition(difference(lists, stale), ({ id }) => id in records.sentList);

  function tagOf(list: TripList): ReactNode {
    const [{ length }, sentAt] = [
      changesSinceSent(records, list),
      records.sentList[list.id]?.sentAt,
    ];
    if (length > 0) return <StateTag tone="alarm" label={countOf(length, 'change')} />;
    return sentAt && <SentTag sentAt={sentAt} />;
  }

  const block = (label: string, some: TripList[]): ReactNode =>
    some.length > 0 && (
      <View>
        <GroupLabel label={label} />
        {some.map((list) => (
          <FactRow
            key={list.id}
            icon={icons[list.type]}
            title={list.title}
            detail={dotted(list.subject?.name ?? `For ${list.reader}`, countOf(list.size, 'row'))}
            status={tagOf(list)}
            hairline={list !== some.at(-1)}
            onPress={() => navigation.navigate('List', { tripId, listId: list.id })}
          />
        ))}
      </View>
    );

  return (
    <PlainPage
      eyebrow={trip.name}
      title="Lists"
      detail="Each holds only what its reader needs."
      footer={
        canEdit && (
          <ActionButton
            icon={FileUp}
            label="Import a guest list"
            onPress={() => navigation.navigate('ImportList', { tripId })}
          />
        )
      }
    >
      {block('Out of date', stale)}
      {block('Up to date', sent)}
      {block('Ready to send', unsent)}
      <Callout
        icon={FileText}
        title="Personal itineraries"
        detail="For guests who have no app"
        onPress={() => navigation.navigate('Itineraries', { tripId })}
      />
    </PlainPage>
  );
}
