import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CardHead } from '@/components/cards/CardHead';
import { ActionButton } from '@/components/ui/ActionButton';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { ProgressLine } from '@/components/ui/ProgressLine';
import { StateTag } from '@/components/ui/StateTag';
import { dotted } from '@/data/text/join';
import { formatMomentFrom } from '@/data/time/words';
import { clockAt } from '@/data/time/zoned';
import { isAsked } from '@/data/updates/recipients';
import type { Headcount } from '@/data/updates/records';
import { describeTally, totalOf } from '@/data/updates/roll';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';

import { AnswerButtons } from './AnswerButtons';
import { useRoll } from './useRoll';

type Props = {
  headcount: Headcount;
  /** A live tally reads every answer, which is too dear for the screen that the app opens on. */
  withTally?: boolean;
};

/** A headcount's card: buttons for those it asks, and the live count for admins. */
export function HeadcountUpdate({ headcount, withTally }: Props): ReactElement {
  const navigation = useNavigation();
  const { tripId, trip, records, me, amAdmin } = useTrip();
  const openCount = (): void =>
    navigation.navigate('Headcount', { tripId, headcountId: headcount.id });
  const now = useNow();
  const isOpen = headcount.closedAt === null;
  return (
    <Panel>
      <CardHead
        eyebrow={dotted('Headcount', formatMomentFrom(now, headcount.createdAt, trip.timeZone))}
        title={headcount.label}
      >
        {!isOpen && <StateTag label="Closed" />}
        {isOpen &&
          amAdmin &&
          (withTally ? (
            <StateTag label="Open" tone="lime" />
          ) : (
            <ActionButton variant="outline" compact label="See answers" onPress={openCount} />
          ))}
      </CardHead>
      {amAdmin && withTally && <CountSoFar headcount={headcount} onPress={openCount} />}
      {isAsked(headcount, me, records) && (
        <AnswerButtons key={headcount.id} headcountId={headcount.id} />
      )}
    </Panel>
  );
}

function CountSoFar({ headcount, onPress }: Props & { onPress: () => void }): ReactElement {
  const { trip } = useTrip();
  const { tally, staleSince, isUnavailable } = useRoll(headcount, { withNames: false });
  const waiting = isUnavailable ? 'Answers need a connection' : 'Counting…';
  return (
    <Panel variant="well" rows>
      <ListRow
        title={tally ? describeTally(tally) : waiting}
        alert={tally && staleSince ? `As of ${clockAt(staleSince, trip.timeZone)}` : undefined}
        hairline={false}
        onPress={onPress}
      >
        {tally && <ProgressLine label="Here" value={tally.here} total={totalOf(tally)} />}
      </ListRow>
    </Panel>
  );
}
