import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';

import { CardHead } from '@/components/cards/CardHead';
import { TypedLines } from '@/components/cards/TypedLines';
import { ActionButton } from '@/components/ui/ActionButton';
import { SideBySide } from '@/components/ui/SideBySide';
import { NothingYet } from '@/components/ui/NothingYet';
import { Panel } from '@/components/ui/Panel';
import { StateTag } from '@/components/ui/StateTag';
import { Words } from '@/components/ui/Words';
import { formatAge } from '@/data/time/words';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppState } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { discarded, retried } from '@/store/outbox/outboxSlice';
import type { OutboxEntry } from '@/store/state';
import { tryAgainNow } from '@/store/sync/connection';

import { PlainPage } from '../shared/PlainPage';

export function UnsentChangesScreen({ route }: ScreenProps<'UnsentChanges'>): ReactElement {
  const dispatch = useAppDispatch();
  const entries = useAppState(({ outbox }) => outbox).filter(
    ({ tripId, status }) => tripId === route.params.tripId && status !== 'accepted',
  );
  const isWaiting = entries.some(({ status }) => status === 'waiting');

  return (
    <PlainPage
      title="Unsent changes"
      detail={
        isWaiting
          ? 'These are safe on this phone, and go by themselves when it has a signal.'
          : undefined
      }
      footer={
        isWaiting && (
          <ActionButton label="Try sending now" onPress={() => dispatch(tryAgainNow())} />
        )
      }
    >
      {entries.map((entry) => (
        <UnsentChange key={entry.operation.id} entry={entry} />
      ))}
      {entries.length === 0 && (
        <NothingYet
          icon={CloudCheck}
          title="Nothing is waiting"
          detail="Changes that you make with no signal are listed here until they are sent."
        />
      )}
    </PlainPage>
  );
}

function UnsentChange({ entry }: { entry: OutboxEntry }): ReactElement {
  const dispatch = useAppDispatch();
  const { operation, description, status, reason } = entry;
  const isWaiting = status === 'waiting';
  return (
    <Panel>
      <CardHead title={description.title} detail={`Made ${formatAge(operation.madeAt, useNow())}`}>
        {isWaiting ? <StateTag label="Waiting" /> : <StateTag label="Not saved" tone="alarm" />}
      </CardHead>
      {!isWaiting && <Words tone="alarm">{reason}</Words>}
      <TypedLines typed={description.typed} />
      {!isWaiting && (
        <SideBySide>
          <ActionButton
            variant="outline"
            compact
            label="Discard"
            onPress={() => dispatch(discarded(operation.id))}
          />
          {status === 'setAside' && (
            <ActionButton
              compact
              label="Send again"
              onPress={() => dispatch(retried(operation.id))}
            />
          )}
        </SideBySide>
      )}
    </Panel>
  );
}
