import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { SideBySide } from '@/components/ui/SideBySide';
import type { Headcount } from '@/data/updates/records';

import { useStartCount } from '../useStartCount';

type Props = { headcount: Headcount; onRunAgain: (headcountId: string) => void };

export function ClosedFooter({ headcount, onRunAgain }: Props): ReactElement {
  const { start, busy, problem } = useStartCount(onRunAgain);
  return (
    <>
      {problem && <Callout tone="alarm" title={problem.message} />}
      <SideBySide>
        <ActionButton
          variant="outline"
          label="Roll call again"
          onPress={() => start({ ...headcount, isRollCall: true })}
        />
        <ActionButton
          label="Ask again"
          busy={busy}
          onPress={() => start({ ...headcount, isRollCall: false })}
        />
      </SideBySide>
    </>
  );
}
