import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import FileText from 'lucide-react-native/icons/file-text';
import Merge from 'lucide-react-native/icons/merge';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { type MenuAction, MenuSheet } from '@/components/sheets/MenuSheet';
import { describeChildrenLeft } from '@/data/parties/settling';
import { mergeableWith } from '@/data/people/duplicates';
import type { Member } from '@/data/people/records';
import { describePlaces } from '@/data/people/removal';
import { useQueue } from '@/hooks/useQueue';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { useHistoryAction } from '../../desk/history/useHistoryAction';
import { ConfirmCommand } from '../../shared/ConfirmCommand';
import { MenuAndEditButtons } from '../../shared/MenuAndEditButtons';
import { RemoveSheet } from '../leaving/RemoveSheet';
import { type HandOverSheet, HandOverSheets } from './HandOverSheets';

type Props = { member: Member; onMerged: (keptId: string) => void };

type SheetName = 'menu' | 'promote' | 'demote' | 'decline' | 'remove' | HandOverSheet;

export function MemberActions({ member, onMerged }: Props): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, records, me } = useTrip();
  const queue = useQueue();
  const sheets = useSheets<SheetName>();
  const { id: memberId, name, role, rsvp } = member;
  const canGo = role !== 'owner' && memberId !== me.id;
  const places = sheets.props('decline').visible && describePlaces(records, [member]);

  const opening = (
    sheet: SheetName,
    icon: LucideIcon,
    label: string,
    detail?: string,
  ): MenuAction => ({
    icon,
    label,
    detail,
    danger: sheet === 'remove',
    onPress: () => sheets.open(sheet),
  });
  const actions = compact([
    rsvp !== 'declined' && {
      icon: FileText,
      label: 'Personal itinerary',
      detail: 'As a PDF or an e-mail',
      onPress: () => navigate('PersonalItinerary', { tripId, memberId }),
    },
    rsvp === 'joined' && role === 'traveller' && opening('promote', ShieldCheck, 'Make co-admin'),
    canGo && role === 'coadmin' && opening('demote', ShieldOff, 'Make traveller'),
    rsvp === 'invited' && opening('decline', CalendarX, 'Mark as declined'),
    canGo &&
      rsvp !== 'declined' &&
      opening('chooseSubstitute', ArrowLeftRight, 'Replace', 'Give their place to a substitute'),
    mergeableWith(records, member).length > 0 &&
      opening('chooseDouble', Merge, 'Merge', 'If they are on the roster twice'),
    useHistoryAction(memberId),
    canGo && opening('remove', UserMinus, 'Remove'),
  ]);

  function decline(): void {
    sheets.props('decline').onClose();
    void queue({ name: 'member.setRsvp', input: { memberId, rsvp: 'declined' } });
  }

  return (
    <>
      <MenuAndEditButtons
        menuLabel="More"
        editLabel="Edit details"
        onOpenMenu={() => sheets.open('menu')}
        onEdit={() => navigate('PersonEditor', { tripId, memberId })}
      />
      <MenuSheet {...sheets.props('menu')} title={name} actions={actions} />
      <HandOverSheets member={member} sheets={sheets} onMerged={onMerged} />
      <ConfirmSheet
        {...sheets.props('decline')}
        title={`${name} is not coming?`}
        consequence={`They stay on the roster, and are left out of counts.${places ? ` They come out of ${places}.` : ''} ${describeChildrenLeft(records, [member])}`.trim()}
        confirmLabel="Mark as declined"
        onConfirm={decline}
      />
      <ConfirmCommand
        {...sheets.props('promote')}
        variant="lime"
        title={`Make ${name} a co-admin?`}
        consequence="They can change the plan, announce, count and remove people, and see everyone’s emergency contacts."
        confirmLabel="Make co-admin"
        order={{ name: 'member.setRole', input: { memberId, role: 'coadmin' } }}
      />
      <ConfirmCommand
        {...sheets.props('demote')}
        title={`Make ${name} a traveller?`}
        consequence="They stay on the trip. What only organisers see comes off their phone, and any edits still waiting there are refused."
        confirmLabel="Make traveller"
        order={{ name: 'member.setRole', input: { memberId, role: 'traveller' } }}
      />
      <RemoveSheet {...sheets.props('remove')} members={[member]} />
    </>
  );
}
