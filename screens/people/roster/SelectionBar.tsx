import BedDouble from 'lucide-react-native/icons/bed-double';
import Bus from 'lucide-react-native/icons/bus';
import Gem from 'lucide-react-native/icons/gem';
import Mail from 'lucide-react-native/icons/mail';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';

import { ActionBar } from '@/components/ui/ActionBar';
import { invitable, NOBODY_TO_INVITE } from '@/data/joining/mails';
import { packageLists } from '@/data/packages/packages';
import type { Member } from '@/data/people/records';
import { useSheets } from '@/hooks/useSheets';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';

import { PutInGroupSheet } from '../../groups/PutInGroupSheet';
import { GivePackageSheet } from '../../packages/GivePackageSheet';
import { PutInRoomSheet } from '../../rooms/PutInRoomSheet';
import { InviteSheet } from '../invite/InviteSheet';
import { RemoveSheet } from '../leaving/RemoveSheet';

const actions = [
  { sheet: 'group', icon: Bus, label: 'Group' },
  { sheet: 'room', icon: BedDouble, label: 'Room' },
  { sheet: 'package', icon: Gem, label: 'Package' },
  { sheet: 'invite', icon: Mail, label: 'Invite' },
  { sheet: 'remove', icon: UserMinus, label: 'Remove' },
] as const;

type SheetName = (typeof actions)[number]['sheet'];

export function SelectionBar({
  members,
  onDone,
}: {
  members: Member[];
  onDone: () => void;
}): ReactElement {
  const { records, me } = useTrip();
  const toast = useToast();
  const sheets = useSheets<SheetName>();
  const memberIds = members.filter(({ rsvp }) => rsvp !== 'declined').map(({ id }) => id);
  const removable = members.filter(({ id, role }) => role !== 'owner' && id !== me.id);

  function obstacleTo(sheet: SheetName): string | false {
    if (members.length === 0) return 'Select someone first';
    if (sheet === 'remove')
      return removable.length === 0 && 'You cannot remove yourself or the owner';
    if (sheet === 'invite') return invitable(records, memberIds).length === 0 && NOBODY_TO_INVITE;
    return memberIds.length === 0 && 'They have declined';
  }

  function open(sheet: SheetName): void {
    const message = obstacleTo(sheet);
    if (message) toast({ message });
    else sheets.open(sheet);
  }

  return (
    <>
      <ActionBar
        label="For those selected"
        actions={actions
          .filter(({ sheet }) => sheet !== 'package' || packageLists(records).length > 0)
          .map(({ sheet, ...action }) => ({ ...action, onPress: () => open(sheet) }))}
      />
      <PutInGroupSheet {...sheets.props('group')} memberIds={memberIds} onDone={onDone} />
      <PutInRoomSheet {...sheets.props('room')} memberIds={memberIds} onDone={onDone} />
      <GivePackageSheet {...sheets.props('package')} memberIds={memberIds} onDone={onDone} />
      <InviteSheet {...sheets.props('invite')} members={members} onDone={onDone} />
      <RemoveSheet {...sheets.props('remove')} members={removable} />
    </>
  );
}
