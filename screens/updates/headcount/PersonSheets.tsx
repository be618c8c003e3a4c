import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';

import { type MenuAction, MenuSheet } from '@/components/sheets/MenuSheet';
import type { RollEntry } from '@/data/updates/roll';
import { describeSighting } from '@/data/updates/whereabouts';
import type { Sheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { ExcuseSheet } from './ExcuseSheet';
import { useMarking } from './useMarking';

export type PersonSheet = 'menu' | 'excuse';

type Props = RollEntry & { headcountId: string; sheets: Sheets<PersonSheet> };

/** All that an admin can do about one person in an open count. */
export function PersonSheets({
  member,
  sighting,
  isMark,
  headcountId,
  sheets,
}: Props): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, records, me } = useTrip();
  const { mark, undo } = useMarking(headcountId);
  const presence = sighting?.presence;

  const actions: MenuAction[] = compact([
    presence !== 'here' && { icon: Check, label: 'Tick off', onPress: () => mark(member, 'here') },
    presence !== 'away' && {
      icon: MapPinOff,
      label: 'Mark as away',
      onPress: () => mark(member, 'away'),
    },
    presence !== 'excused' && {
      icon: UserMinus,
      label: 'Excuse',
      detail: 'Nobody waits for them',
      onPress: () => sheets.open('excuse'),
    },
    isMark &&
      sighting && {
        icon: Undo2,
        label: 'Undo',
        detail: describeSighting({ sighting, isMark }, records.member, me.id),
        onPress: () => undo(member, sighting),
      },
    {
      icon: User,
      label: 'See their details',
      onPress: () => navigate('Traveller', { tripId, memberId: member.id }),
    },
  ]);

  return (
    <>
      <MenuSheet {...sheets.props('menu')} title={member.name} actions={actions} />
      <ExcuseSheet
        key={member.id}
        {...sheets.props('excuse')}
        headcountId={headcountId}
        member={member}
      />
    </>
  );
}
