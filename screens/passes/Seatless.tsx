import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import { packageLists, packageOf } from '@/data/packages/packages';
import { getMemberNames } from '@/data/people/memberNames';
import { listedBriefly } from '@/data/text/join';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { GivePackageSheet } from '../packages/GivePackageSheet';

/** Who a proposal has no seat for, with the way to mend that: a package if they lack one, or else more seats. */
export function Seatless({
  fixtureId,
  memberIds,
}: {
  fixtureId: string;
  memberIds: string[];
}): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, records } = useTrip();
  const sheets = useSheets<'package'>();
  const hasPackageLeft = packageLists(records).some(({ people, bought }) => people.length < bought);
  const [wantPackage, wantSeats] = partition(
    memberIds,
    (id) => hasPackageLeft && !packageOf(records, id),
  );
  const formatTitle = (ids: string[]): string =>
    `No seat for ${listedBriefly(getMemberNames(records, ids))}`;

  return (
    <>
      {wantPackage.length > 0 && (
        <Callout
          tone="alarm"
          title={formatTitle(wantPackage)}
          detail="They have no package yet. Give them one."
          onPress={() => sheets.open('package')}
        />
      )}
      {wantSeats.length > 0 && (
        <Callout
          tone="alarm"
          title={formatTitle(wantSeats)}
          detail="Add seats for their package or for anyone, or give them one by hand."
          onPress={() => navigate('SeatsEditor', { tripId, fixtureId })}
        />
      )}
      <GivePackageSheet {...sheets.props('package')} memberIds={wantPackage} />
    </>
  );
}
