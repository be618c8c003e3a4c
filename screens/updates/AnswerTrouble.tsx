import type { ReactNode } from 'react';

import { Words } from '@/components/ui/Words';
import type { Problem } from '@/hooks/useAttempt';

type Props = { problem: Problem | undefined; isUnavailable: boolean };

export function AnswerTrouble({ problem, isUnavailable }: Props): ReactNode {
  if (problem) {
    return (
      <Words role="alert" variant="label" tone="alarm">
        Your answer was not sent. {problem.message}
      </Words>
    );
  }
  return (
    isUnavailable && (
      <Words variant="quiet">
        Answering needs a connection. Any answer that you gave still stands.
      </Words>
    )
  );
}
