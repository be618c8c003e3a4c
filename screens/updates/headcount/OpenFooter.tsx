import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { SideBySide } from '@/components/ui/SideBySide';
import type { Member } from '@/data/people/records';
import { listed } from '@/data/text/join';
import { countOf } from '@/data/text/plural';
import { clockAt } from '@/data/time/zoned';
import { chaseText } from '@/data/updates/chaseWords';
import type { Headcount } from '@/data/updates/records';
import type { Live } from '@/hooks/useLive';
import { useQueue } from '@/hooks/useQueue';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { SyncLine } from '../../desk/SyncLine';
import { ChaseButton } from '../ChaseButton';

const MOST_NAMED = 30;

type Props = Omit<Live<unknown>, 'value'> & { headcount: Headcount; missing: Member[] };

function describeClosing(missing: Member[]): string {
  const names = missing.slice(0, MOST_NAMED).map(({ name }) => name);
  const others = missing.length > MOST_NAMED ? [countOf(missing.length - MOST_NAMED, 'other')] : [];
  const state =
    names.length > 0 ? `Still missing: ${listed([...names, ...others])}.` : 'Nobody is missing.';
  return `${state}\n\nNobody can answer once it is closed, and the result stays in Updates.`;
}

/** News of the signal goes here, below the roll, where its coming and going moves no row. */
export function OpenFooter({ headcount, missing, staleSince, isUnavailable }: Props): ReactElement {
  const { tripId, trip, records, me } = useTrip();
  const queue = useQueue();
  const sheets = useSheets<'close'>();
  const closing = sheets.props('close');
  const input = { headcountId: headcount.id };
  const others = missing.filter(({ id }) => id !== me.id);

  function close(): void {
    closing.onClose();
    void queue({ name: 'headcount.close', input });
  }

  function signalNote(): ReactElement {
    if (!isUnavailable && !staleSince) return <SyncLine tripId={tripId} />;
    return (
      <Callout
        tone="alarm"
        icon={CloudOff}
        title={
          staleSince && !isUnavailable
            ? `As of ${clockAt(staleSince, trip.timeZone)}`
            : 'Answers are not shown'
        }
        detail="You have no signal. You can still tick people off."
      />
    );
  }

  return (
    <>
      {signalNote()}
      <SideBySide>
        <ChaseButton
          variant="outline"
          label={others.length > 0 ? `Chase ${others.length}` : 'Chase'}
          title="Chase the missing"
          people={others}
          text={chaseText(headcount, me)}
          order={{ name: 'headcount.chase', input }}
          last={records.chase[headcount.id]}
        />
        <ActionButton label="Close count" onPress={() => sheets.open('close')} />
      </SideBySide>
      <ConfirmSheet
        {...closing}
        variant={missing.length > 0 ? 'danger' : 'lime'}
        title={missing.length > 0 ? `Close with ${missing.length} missing?` : 'Close this count?'}
        consequence={describeClosing(missing)}
        confirmLabel="Close count"
        cancelLabel="Keep counting"
        onConfirm={close}
      />
    </>
  );
}
