import Gem from 'lucide-react-native/icons/gem';
import type { ReactNode } from 'react';

import { FactRow } from '@/components/ui/FactRow';
import { Panel } from '@/components/ui/Panel';
import { packageLists, packageOf } from '@/data/packages/packages';
import { speaksFor } from '@/data/parties/parties';
import type { Member } from '@/data/people/records';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { GivePackageSheet } from './GivePackageSheet';
import { PackageCard } from './PackageCard';
import { PassesAndPlaces } from './PassesAndPlaces';

/** A person's package, passes and places, for them, their party's lead and admins. */
export function PackagePanel({ member }: { member: Member }): ReactNode {
  const { records, me, canEdit } = useTrip();
  const sheets = useSheets<'package'>();
  if (!speaksFor(records, me, member.id)) return null;
  const held = packageOf(records, member.id);
  const canChange = canEdit && member.rsvp !== 'declined' && packageLists(records).length > 0;

  return (
    <>
      {canChange ? (
        <Panel rows>
          <FactRow
            icon={Gem}
            title={held?.name ?? 'None yet'}
            detail="Package"
            hairline={false}
            onPress={() => sheets.open('package')}
          />
          <GivePackageSheet {...sheets.props('package')} memberIds={[member.id]} />
        </Panel>
      ) : (
        held && <PackageCard held={held} eyebrow="Package" />
      )}
      <PassesAndPlaces member={member} />
    </>
  );
}
