import Megaphone from 'lucide-react-native/icons/megaphone';
import { type ReactElement, useMemo } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { LoadFailed } from '@/components/ui/LoadFailed';
import { LoadingRows } from '@/components/ui/LoadingRows';
import { Page } from '@/components/ui/Page';
import { TitleBar } from '@/components/ui/TitleBar';
import { rosterOf } from '@/data/people/access';
import { describeAudience } from '@/data/people/audience';
import { byName, membersAmong } from '@/data/people/members';
import { dotted, listed } from '@/data/text/join';
import { MINUTE } from '@/data/time/instant';
import { formatDuration, formatMomentFrom } from '@/data/time/words';
import { countKindName } from '@/data/updates/counts';
import type { Headcount } from '@/data/updates/records';
import { missingFrom } from '@/data/updates/roll';
import { useNow } from '@/hooks/useNow';
import { useSheets } from '@/hooks/useSheets';
import { useAppDispatch } from '@/hooks/useStore';
import { useTrip } from '@/hooks/useTrip';
import { tryAgainNow } from '@/store/sync/connection';

import { ConfirmCommand } from '../../shared/ConfirmCommand';
import { useGoBack } from '../../shared/useGoBack';
import { useRoll } from '../useRoll';
import { ClosedFooter } from './ClosedFooter';
import { OpenFooter } from './OpenFooter';
import { RollList } from './RollList';
import { TallyBoard } from './TallyBoard';
import { useHeldRows } from './useHeldRows';

type Props = { headcount: Headcount; onRunAgain: (headcountId: string) => void };

export function CountBoard({ headcount, onRunAgain }: Props): ReactElement {
  const now = useNow();
  const { trip, records, canEdit } = useTrip();
  const roster = rosterOf(records);
  const sheets = useSheets<'ask'>();
  const { roll, tally, ...connection } = useRoll(headcount, { withNames: true });
  const held = useHeldRows(roll ?? []);
  const { id, audience, closedAt, startedAt, isRollCall } = headcount;
  const isOpen = closedAt === null;
  const who = useMemo(() => describeAudience(audience, roster), [audience, roster]);
  const state = isOpen
    ? `Open ${formatDuration(Math.max(MINUTE, now - startedAt))}`
    : `Closed ${formatMomentFrom(now, closedAt, trip.timeZone)}`;

  return (
    <Page
      scroll={!roll}
      header={
        <TitleBar
          eyebrow={dotted(countKindName(headcount), who, state)}
          title={headcount.label}
          trailing={
            isOpen &&
            isRollCall && (
              <ActionButton
                variant="quiet"
                compact
                icon={Megaphone}
                label="Ask everyone"
                onPress={() => sheets.open('ask')}
              />
            )
          }
          onBack={useGoBack()}
        />
      }
      footer={
        isOpen
          ? roll && <OpenFooter headcount={headcount} missing={missingFrom(roll)} {...connection} />
          : canEdit && <ClosedFooter headcount={headcount} onRunAgain={onRunAgain} />
      }
    >
      {roll && tally ? (
        <RollList headcount={headcount} held={held} tally={tally} />
      ) : (
        <RollToCome headcountId={id} isUnavailable={connection.isUnavailable} />
      )}
      <ConfirmCommand
        {...sheets.props('ask')}
        variant="lime"
        title="Ask them to answer?"
        consequence="Puts a card on their phones, to answer in one tap. Your ticks stay."
        confirmLabel="Ask everyone"
        order={{ name: 'headcount.ask', input: { headcountId: id } }}
      />
    </Page>
  );
}

/** A closed count's result is on the phone, though its roll is not. */
function RollToCome({
  headcountId,
  isUnavailable,
}: {
  headcountId: string;
  isUnavailable: boolean;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { records } = useTrip();
  const result = records.headcountResult[headcountId];
  const missing = byName(membersAmong(records, result?.missingIds ?? []));
  return (
    <>
      {result && <TallyBoard tally={result.tally} />}
      {isUnavailable && missing.length > 0 && (
        <Callout title="Missing" detail={listed(missing.map(({ name }) => name))} />
      )}
      {isUnavailable ? (
        <LoadFailed title="The full list did not load" onRetry={() => dispatch(tryAgainNow())} />
      ) : (
        <LoadingRows label="Loading the answers" />
      )}
    </>
  );
}
