import { capitalize, noop } from 'es-toolkit';
import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';

import { SECOND } from '@/data/time/instant';

import { type DeskSource, type SourceChange, sourceHealths } from '../types';
import { desk } from './useDesk';

type Props<Answer> = {
  name: string;
  title: string;
  /** Draws the answers. Setting one to null takes it away. */
  children: (
    answers: Record<string, Answer>,
    setAnswer: (key: string, answer: Answer | null) => void,
  ) => ReactNode;
};

export function SourcePanel<Answer>({ name, title, children }: Props<Answer>): ReactElement {
  const [source, setSource] = useState<DeskSource<Answer>>();
  // The page says when the stack has stopped.
  const refresh = useCallback(() => desk.source<Answer>(name).read().then(setSource, noop), [name]);
  const change = (changes: SourceChange<Answer>): void =>
    void desk.source<Answer>(name).change(changes).then(refresh, noop);

  useEffect(() => {
    void refresh();
    const timer = setInterval(refresh, SECOND);
    return (): void => clearInterval(timer);
  }, [refresh]);

  return (
    <section aria-label={title}>
      <div className="line">
        <h2>{title}</h2>
        {sourceHealths.map((health) => (
          <button
            key={health}
            aria-pressed={source?.health === health}
            onClick={() => change({ health })}
          >
            {capitalize(health)}
          </button>
        ))}
      </div>
      {source && children(source.answers, (key, answer) => change({ answers: { [key]: answer } }))}
    </section>
  );
}
