import { type ReactElement, useState } from 'react';

import { AdvicePanel } from './AdvicePanel';
import { ClockPanel } from './ClockPanel';
import { CopyButton } from './CopyButton';
import { FlightsPanel } from './FlightsPanel';
import { MailCard, PushCard } from './MessageCards';
import { Tray } from './Tray';
import { useDesk } from './useDesk';

export function Desk(): ReactElement {
  const { view, stopped } = useDesk();
  const [search, setSearch] = useState('');

  const sought = search.trim().toLowerCase();
  const isSought = ({ name, email }: { name?: string; email?: string }): boolean =>
    [name, email].join(' ').toLowerCase().includes(sought);
  const noMatch = sought && 'Nothing for that name or address.';

  const logins = view?.status.sampleLogins.filter(isSought) ?? [];
  const mail = (view?.mail ?? []).filter(
    ({ to }) => isSought({ email: to }) || logins.some(({ email }) => email === to),
  );
  const pushes = (view?.pushes ?? [])
    .map((push) => ({ ...push, recipients: push.recipients.filter(isSought) }))
    .filter(({ recipients }) => recipients.length > 0);

  return (
    <>
      <header>
        <div>
          <p className="capitals">Awayside</p>
          <h1>Dev desk</h1>
        </div>
        {view && <ClockPanel status={view.status} />}
      </header>
      <main>
        {stopped && (
          <p className="alarm" role="alert">
            The stack has stopped. This page carries on when it is back.
          </p>
        )}
        <input
          type="search"
          aria-label="Find by name or address"
          placeholder="Find by name or address"
          value={search}
          onChange={(event) => setSearch(event.target.value)}
        />
        <div className="trays">
          <Tray title="Sample logins" whenEmpty={noMatch || 'Sign in with any address.'}>
            {logins.map(({ name, email, about }) => (
              <article key={email}>
                <h3>{name}</h3>
                <p className="quiet">{about}</p>
                <CopyButton text={email} />
              </article>
            ))}
          </Tray>
          <Tray title="Mailbox" whenEmpty={noMatch || 'Ask for a code in the app. It lands here.'}>
            {mail.map((each) => (
              <MailCard key={each.id} mail={each} />
            ))}
          </Tray>
          <Tray title="Pushes" whenEmpty={noMatch || 'Send an urgent update to see its push.'}>
            {pushes.map((push) => (
              <PushCard key={push.id} push={push} />
            ))}
          </Tray>
        </div>
        <FlightsPanel />
        <AdvicePanel />
      </main>
    </>
  );
}
