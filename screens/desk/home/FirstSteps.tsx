import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { FactRow } from '@/components/ui/FactRow';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { ProgressLine } from '@/components/ui/ProgressLine';
import { tripStartsAt } from '@/data/desk/concern';
import { FIRST_STEPS, type FirstStep } from '@/data/desk/firstSteps';
import { useTrip } from '@/hooks/useTrip';
import { useUndoable } from '@/hooks/useUndoable';

import { useFollow } from '../useFollow';

export function FirstSteps({ steps }: { steps: FirstStep[] }): ReactElement {
  const { records } = useTrip();
  const [follow, undoable] = [useFollow(), useUndoable()];
  const done = steps.filter(({ isDone }) => isDone).length;

  const hide = (): Promise<boolean> =>
    undoable(
      { name: 'concern.snooze', input: { ...FIRST_STEPS, until: tripStartsAt(records) } },
      'First steps hidden',
      { name: 'concern.wake', input: FIRST_STEPS },
    );

  return (
    <Panel rows>
      <ListRow
        title="First steps"
        detail={`${done} of ${steps.length} done`}
        hairline={false}
        trailing={<IconButton icon={X} label="Hide first steps" onPress={hide} />}
      />
      <ProgressLine label="First steps done" value={done} total={steps.length} />
      {steps.map(({ title, isDone, to }, index) => (
        <FactRow
          key={title}
          icon={isDone ? CircleCheck : Circle}
          title={title}
          tone={isDone ? 'quiet' : undefined}
          label={isDone ? `${title}, done` : title}
          struck={isDone}
          hairline={index < steps.length - 1}
          onPress={() => follow(to)}
        />
      ))}
    </Panel>
  );
}
