import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { LoadFailed } from '@/components/ui/LoadFailed';
import { LoadingRows } from '@/components/ui/LoadingRows';
import { dotted, listedBriefly } from '@/data/text/join';
import { formatDuration, formatMomentFrom } from '@/data/time/words';
import { clockAt } from '@/data/time/zoned';
import type { Headcount } from '@/data/updates/records';
import { type RollEntry, splitRoll } from '@/data/updates/roll';
import { useNow } from '@/hooks/useNow';
import { useSheets } from '@/hooks/useSheets';
import { useAppDispatch } from '@/hooks/useStore';
import { useTrip } from '@/hooks/useTrip';
import { tryAgainNow } from '@/store/sync/connection';

import { ConfirmCommand } from '../../shared/ConfirmCommand';
import { PlainPage } from '../../shared/PlainPage';
import { useRoll } from '../useRoll';
import { RollList } from './RollList';
import { TallyBoard } from './TallyBoard';

function describeClosing(roll: RollEntry[] = []): string {
  const names = splitRoll(roll).missing.map(({ member }) => member.name);
  const missing = names.length > 0 ? `Still missing: ${listedBriefly(names)}. ` : '';
  return `${missing}Nobody can answer once it is closed, and the result stays in Updates.`;
}

export function CountBoard({ headcount }: { headcount: Headcount }): ReactElement {
  const dispatch = useAppDispatch();
  const now = useNow();
  const { timeZone } = useTrip().trip;
  const sheets = useSheets<'close'>();
  const { roll, tally, staleSince, isUnavailable } = useRoll(headcount, { withNames: true });
  const { closedAt, createdAt } = headcount;
  const state =
    closedAt === null
      ? `Open ${formatDuration(Math.max(0, now - createdAt))}`
      : `Closed ${formatMomentFrom(now, closedAt, timeZone)}`;
  const board = tally && <TallyBoard tally={tally} />;

  return (
    <PlainPage
      eyebrow={dotted('Headcount', state)}
      title={headcount.label}
      scroll={!roll}
      footer={
        closedAt === null && (
          <ActionButton label="Close count" onPress={() => sheets.open('close')} />
        )
      }
    >
      {roll ? (
        <RollList roll={roll}>
          {closedAt === null && staleSince !== undefined && (
            <Callout
              tone="alarm"
              icon={CloudOff}
              title={`As of ${clockAt(staleSince, timeZone)}`}
              detail="You have no signal. The count catches up when it is back."
            />
          )}
          {board}
        </RollList>
      ) : (
        <>
          {board}
          {isUnavailable ? (
            <LoadFailed title="The answers did not load" onRetry={() => dispatch(tryAgainNow())} />
          ) : (
            <LoadingRows label="Loading the answers" />
          )}
        </>
      )}
      <ConfirmCommand
        {...sheets.props('close')}
        variant="lime"
        title="Close this count?"
        consequence={describeClosing(roll)}
        confirmLabel="Close count"
        cancelLabel="Keep counting"
        order={{ name: 'headcount.close', input: { headcountId: headcount.id } }}
      />
    </PlainPage>
  );
}
