import { format, formatDistanceStrict } from 'date-fns';
import { type ReactElement, useActionState } from 'react';

import { DAY, HOUR, MINUTE } from '@/data/time/instant';

import type { DeskStatus } from '../types';
import { desk } from './useDesk';

const MOVES = {
  '+5 min': 5 * MINUTE,
  '+30 min': 30 * MINUTE,
  '+3 hours': 3 * HOUR,
  '+1 day': DAY,
  '+1 week': 7 * DAY,
  'Run timed jobs': 0,
};

/** Gives what went wrong, if anything did. */
const tryMove = (_lastFailure: string, by: number): Promise<string> =>
  desk.moveClock(by).then(() => '', String);

export function ClockPanel({ status }: { status: DeskStatus }): ReactElement {
  const [failure, move, moving] = useActionState(tryMove, '');
  const { now, clockLead, clockMoves } = status;

  return (
    <form className="clock" aria-label="Clock">
      <div>
        <p className="capitals">
          {clockLead > 0 ? `${formatDistanceStrict(clockLead, 0)} ahead` : 'Real time'}
        </p>
        <time>{format(now, 'EEE d MMM, HH:mm:ss')}</time>
      </div>
      {clockMoves &&
        Object.entries(MOVES).map(([label, by]) => (
          <button key={label} disabled={moving} formAction={() => move(by)}>
            {label}
          </button>
        ))}
      {failure && (
        <p className="alarm" role="alert">
          {failure}
        </p>
      )}
    </form>
  );
}
