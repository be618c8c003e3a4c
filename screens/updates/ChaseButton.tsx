import Bell from 'lucide-react-native/icons/bell';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import type { Order } from '@/data/frame/commands';
import { dotted } from '@/data/text/join';
import { countOf } from '@/data/text/plural';
import { MINUTE } from '@/data/time/instant';
import { clockAt } from '@/data/time/zoned';
import { describeChase } from '@/data/updates/chasing';
import type { Chase } from '@/data/updates/records';
import { useAttempt } from '@/hooks/useAttempt';
import { useNow } from '@/hooks/useNow';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';
import { askAfterOutbox } from '@/store/tripRequests';

import { TextSheet } from './TextSheet';

/** Within this time a second tap only opens the sheet, so that nobody is buzzed twice. */
const JUST_SENT = 2 * MINUTE;

type Props = Pick<ComponentProps<typeof ActionButton>, 'label' | 'variant'> &
  Pick<ComponentProps<typeof TextSheet>, 'title' | 'people' | 'text'> & {
    order: Order<'headcount.chase' | 'announcement.remind' | 'question.remind'>;
    last: Chase | undefined;
  };

/** Has the server reach some people, says how it did, and offers a text as well. */
export function ChaseButton({ label, variant, order, last, ...sheet }: Props): ReactElement {
  const { tripId, trip } = useTrip();
  const now = useNow();
  const sheets = useSheets<'text'>();
  const { run, busy, problem } = useAttempt((sent: Props['order'], id) =>
    askAfterOutbox(tripId, sent, id),
  );
  const send = (): void => void run(order);

  function chase(): void {
    sheets.open('text');
    if (!last || now - last.at >= JUST_SENT) send();
  }

  function outcome(): ReactNode {
    if (problem) {
      return (
        <Callout
          tone="alarm"
          title="Not sent"
          detail={problem.message}
          action={{ label: 'Try again', onPress: send }}
        />
      );
    }
    if (busy || !last)
      return <Callout icon={Bell} title="Sending…" detail="A text can go meanwhile." />;
    const wasSent = last.pushed + last.mailed > 0;
    return (
      <Callout
        icon={Bell}
        title={describeChase(last)}
        detail={dotted(
          `At ${clockAt(last.at, trip.timeZone)}`,
          wasSent &&
            last.missed > 0 &&
            `Only a text or a call can reach ${countOf(last.missed, 'other')}`,
        )}
        action={wasSent ? { label: 'Again', onPress: send } : undefined}
      />
    );
  }

  return (
    <>
      <ActionButton
        variant={variant}
        icon={Bell}
        label={label}
        disabled={sheet.people.length === 0}
        onPress={chase}
      />
      <TextSheet {...sheets.props('text')} {...sheet}>
        {outcome()}
      </TextSheet>
    </>
  );
}
