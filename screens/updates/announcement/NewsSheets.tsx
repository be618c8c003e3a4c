import { compact } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { type MenuAction, MenuSheet } from '@/components/sheets/MenuSheet';
import { countOfPeople } from '@/data/text/plural';
import { recipientsOf } from '@/data/updates/recipients';
import type { Announcement, Scheduled } from '@/data/updates/records';
import { useAttempt } from '@/hooks/useAttempt';
import type { Sheets } from '@/hooks/useSheets';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';
import { askServer } from '@/store/tripRequests';

import { ConfirmCommand } from '../../shared/ConfirmCommand';
import { CorrectSheet } from './CorrectSheet';

export type NewsSheet = 'menu' | 'correct' | 'withdraw' | 'sendNow';

type Props = { news: Announcement | Scheduled; sheets: Sheets<NewsSheet>; onWithdrawn: () => void };

export function NewsSheets({ news, sheets, onWithdrawn }: Props): ReactElement {
  const { tripId, records } = useTrip();
  const toast = useToast();
  const input = { announcementId: news.id };
  const isSent = news.kind === 'announcement';

  const pinning = useAttempt(
    (isPinned: boolean, id) =>
      askServer(tripId, { name: 'announcement.pin', input: { ...input, isPinned } }, id),
    {
      onDone: (_id, isPinned) =>
        toast({ message: isPinned ? 'Pinned to the top of Updates' : 'Unpinned' }),
      onProblem: toast,
    },
  );

  const actions: MenuAction[] = compact([
    isSent && {
      icon: news.isPinned ? PinOff : Pin,
      label: news.isPinned ? 'Unpin' : 'Pin',
      onPress: () => void pinning.run(!news.isPinned),
    },
    { icon: Pencil, label: 'Correct', onPress: () => sheets.open('correct') },
    { icon: Trash2, label: 'Withdraw', danger: true, onPress: () => sheets.open('withdraw') },
  ]);

  return (
    <>
      <MenuSheet {...sheets.props('menu')} title="Announcement" actions={actions} />
      <CorrectSheet {...sheets.props('correct')} news={news} />
      <ConfirmCommand
        {...sheets.props('withdraw')}
        title="Withdraw this announcement?"
        consequence={
          isSent
            ? 'It leaves everyone’s Updates. Alerts that have gone out cannot be called back.'
            : 'It will not be sent.'
        }
        confirmLabel="Withdraw"
        order={{ name: 'announcement.withdraw', input }}
        onDone={onWithdrawn}
      />
      <ConfirmCommand
        {...sheets.props('sendNow')}
        variant="lime"
        title="Send it now?"
        consequence={`It goes to ${countOfPeople(recipientsOf(news, records).length)} now, and not again later.`}
        confirmLabel="Send now"
        order={{ name: 'announcement.sendNow', input }}
      />
    </>
  );
}
