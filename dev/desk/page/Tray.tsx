import type { ReactElement } from 'react';

type Props = { title: string; whenEmpty: string; children: ReactElement[] };

const MOST_SHOWN = 40;

export function Tray({ title, whenEmpty, children }: Props): ReactElement {
  const hidden = children.length - MOST_SHOWN;
  return (
    <section aria-label={title}>
      <h2>
        {title} <span className="quiet">{children.length}</span>
      </h2>
      {children.length === 0 && <p className="empty">{whenEmpty}</p>}
      {children.slice(0, MOST_SHOWN)}
      {hidden > 0 && <p className="empty">{hidden} more. Find a person to see theirs.</p>}
    </section>
  );
}
