import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { PeoplePickerSheet } from '@/components/sheets/PeoplePickerSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { TallyRow } from '@/components/ui/TallyRow';
import { TallyTile } from '@/components/ui/TallyTile';
import { toPackage } from '@/data/packages/giving';
import { type PackageList, packageLists, withoutPackage } from '@/data/packages/packages';
import { describeRoom } from '@/data/rooms/words';
import { countOfPeople } from '@/data/text/plural';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { EditOrDelete } from '../shared/EditOrDelete';
import { menuButton } from '../shared/menuButton';
import { PersonToPlace } from '../shared/PersonToPlace';
import { PlainPage } from '../shared/PlainPage';
import { GivePackageSheet } from './GivePackageSheet';
import { PackageCard } from './PackageCard';
import { PackageGone } from './PackageGone';
import { PassesAndPlaces } from './PassesAndPlaces';
import { usePackageMoves } from './usePackageMoves';

export function PackageScreen({ route }: ScreenProps<'Package'>): ReactElement {
  const { trip, records, me, amAdmin } = useTrip();
  const list = packageLists(records).find(({ id }) => id === route.params.packageId);
  if (!list) return <PackageGone />;
  if (amAdmin) return <PackagePage list={list} />;
  return (
    <PlainPage eyebrow={trip.name} title="Your package">
      <PackageCard held={list} eyebrow="What it includes" />
      <PassesAndPlaces member={me} />
    </PlainPage>
  );
}

function PackagePage({ list }: { list: PackageList }): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, records, canEdit } = useTrip();
  const move = usePackageMoves();
  const sheets = useSheets<'menu' | 'people' | 'delete'>();
  const [changingIds, setChangingIds] = useState<string[]>([]);
  const { id, name, people, bought } = list;
  const left = bought - people.length;
  const without = withoutPackage(records);

  return (
    <PlainPage
      eyebrow="Package"
      title={name}
      scroll={false}
      action={canEdit ? menuButton(sheets) : undefined}
      footer={
        canEdit &&
        left > 0 &&
        without.length > 0 && (
          <ActionButton icon={Users} label="Add people" onPress={() => sheets.open('people')} />
        )
      }
    >
      <LongList
        rows={people}
        keyOf={(member) => member.id}
        renderRow={(member) => (
          <PersonToPlace
            member={member}
            detail={describeRoom(records, member.id)}
            verb="Change"
            onPlace={() => setChangingIds([member.id])}
          />
        )}
        header={
          <>
            <TallyRow>
              <TallyTile value={bought} label="Bought" />
              <TallyTile value={people.length} label="Given" />
              <TallyTile value={left} label="Left" />
            </TallyRow>
            <PackageCard held={list} eyebrow="What its people see" />
          </>
        }
        empty={
          <NothingYet
            icon={Users}
            title="Nobody has it yet"
            detail="Add people who have no package, or change someone’s from their own page."
          />
        }
      />
      <GivePackageSheet
        visible={changingIds.length > 0}
        memberIds={changingIds}
        onClose={() => setChangingIds([])}
      />
      <PeoplePickerSheet
        {...sheets.props('people')}
        eyebrow={name}
        title="People with no package"
        roster={records}
        people={without}
        most={left}
        value={[]}
        onChange={(_audience, chosen) => chosen.length > 0 && move(toPackage(id, chosen))}
      />
      <EditOrDelete
        sheets={sheets}
        what="package"
        name={name}
        consequence={`Leaves ${countOfPeople(people.length)} with no package. They keep their passes, places and itinerary, and its seats become open to all.`}
        order={{ name: 'package.delete', input: { id } }}
        onEdit={() => navigate('PackageEditor', { tripId, packageId: id })}
      />
    </PlainPage>
  );
}
