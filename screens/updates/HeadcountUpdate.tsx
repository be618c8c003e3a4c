import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CardHead } from '@/components/cards/CardHead';
import { ActionButton } from '@/components/ui/ActionButton';
import { Panel } from '@/components/ui/Panel';
import { StateTag } from '@/components/ui/StateTag';
import { selfAndWards } from '@/data/parties/parties';
import { describeAudience, isForEveryone } from '@/data/people/audience';
import { dotted } from '@/data/text/join';
import { formatMomentFrom } from '@/data/time/words';
import { clockAt } from '@/data/time/zoned';
import { countKindName } from '@/data/updates/counts';
import { isAsked } from '@/data/updates/recipients';
import type { Headcount } from '@/data/updates/records';
import { describeTally, expectedIn } from '@/data/updates/roll';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';

import { PartyAnswers } from '../parties/PartyAnswers';
import { AnswerButtons } from './AnswerButtons';
import { ProgressRow } from './ProgressRow';
import { useRoll } from './useRoll';

type Props = {
  headcount: Headcount;
  /** A live tally reads every answer, which is too dear for the screen that the app opens on. */
  withTally?: boolean;
};

/** A headcount's card: buttons for those it asks, and the live count for admins. */
export function HeadcountUpdate({ headcount, withTally }: Props): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, trip, records, me, amAdmin } = useTrip();
  const openCount = (): void => navigate('Headcount', { tripId, headcountId: headcount.id });
  const now = useNow();
  const { audience, label, createdAt, closedAt, isRollCall } = headcount;
  const isOpen = closedAt === null;
  const asked = selfAndWards(records, me).filter((member) => isAsked(headcount, member, records));

  return (
    <Panel>
      <CardHead
        eyebrow={dotted(
          countKindName(headcount),
          withTally
            ? clockAt(createdAt, trip.timeZone)
            : formatMomentFrom(now, createdAt, trip.timeZone),
        )}
        title={label}
        detail={
          amAdmin && !isForEveryone(audience) ? describeAudience(audience, records) : undefined
        }
      >
        {!isOpen && <StateTag label="Closed" />}
        {isOpen &&
          amAdmin &&
          (withTally ? (
            <StateTag label="Open" tone="lime" />
          ) : (
            <ActionButton
              variant="outline"
              compact
              label={isRollCall ? 'Carry on' : 'See answers'}
              onPress={openCount}
            />
          ))}
      </CardHead>
      {amAdmin && withTally && <CountSoFar headcount={headcount} onPress={openCount} />}
      {asked.some((member) => member !== me) ? (
        <PartyAnswers key={headcount.id} headcountId={headcount.id} people={asked} />
      ) : (
        asked.length > 0 && <AnswerButtons key={headcount.id} headcountId={headcount.id} />
      )}
    </Panel>
  );
}

function CountSoFar({ headcount, onPress }: Props & { onPress: () => void }): ReactElement {
  const { tally: known, staleSince, isUnavailable } = useRoll(headcount, { withNames: false });
  const tally = isUnavailable ? undefined : known;
  const waiting = isUnavailable ? 'Answers need a connection' : 'Counting…';
  return (
    <ProgressRow
      title={tally ? describeTally(tally) : waiting}
      share={tally && { label: 'Here', value: tally.here, total: expectedIn(tally) }}
      staleSince={staleSince}
      onPress={onPress}
    />
  );
}
