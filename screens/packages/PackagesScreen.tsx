import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import Gem from 'lucide-react-native/icons/gem';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { QuotaRow } from '@/components/cards/QuotaRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { TallyRow } from '@/components/ui/TallyRow';
import { TallyTile } from '@/components/ui/TallyTile';
import { packageLists, withoutPackage } from '@/data/packages/packages';
import { inclusionsOf } from '@/data/packages/words';
import { roleNames } from '@/data/people/members';
import { dotted } from '@/data/text/join';
import { opening } from '@/data/text/opening';
import { useTrip } from '@/hooks/useTrip';

import { PersonToPlace } from '../shared/PersonToPlace';
import { PlainPage } from '../shared/PlainPage';
import { GivePackageSheet } from './GivePackageSheet';

export function PackagesScreen(): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, trip, records, canEdit } = useTrip();
  const [givingIds, setGivingIds] = useState<string[]>([]);
  const [lists, without] = [packageLists(records), withoutPackage(records)];

  const overview = (
    <>
      <TallyRow>
        <TallyTile value={sumBy(lists, ({ bought }) => bought)} label="Bought" />
        <TallyTile value={sumBy(lists, ({ people }) => people.length)} label="Given" />
        <TallyTile value={without.length} label="With none" />
      </TallyRow>
      <View>
        {lists.map((list) => (
          <QuotaRow
            key={list.id}
            title={list.name}
            detail={opening(dotted(...inclusionsOf(list)))}
            taken={list.people.length}
            total={list.bought}
            onPress={() => navigate('Package', { tripId, packageId: list.id })}
          />
        ))}
      </View>
      {without.length > 0 && <GroupLabel label="Without a package" />}
    </>
  );

  return (
    <PlainPage
      eyebrow={trip.name}
      title="Packages"
      scroll={false}
      footer={
        canEdit && (
          <ActionButton
            icon={Plus}
            label="New package"
            onPress={() => navigate('PackageEditor', { tripId })}
          />
        )
      }
    >
      <LongList
        rows={without}
        keyOf={({ id }) => id}
        renderRow={(member) => (
          <PersonToPlace
            member={member}
            detail={roleNames[member.role]}
            verb="Give package"
            onPlace={() => setGivingIds([member.id])}
          />
        )}
        header={
          lists.length > 0 ? (
            overview
          ) : (
            <NothingYet
              icon={Gem}
              title="No packages yet"
              detail="Add what was bought, such as Platinum and Gold. Then plan for a package, seat it or tell it by name."
            />
          )
        }
      />
      <GivePackageSheet
        visible={givingIds.length > 0}
        memberIds={givingIds}
        onClose={() => setGivingIds([])}
      />
    </PlainPage>
  );
}
