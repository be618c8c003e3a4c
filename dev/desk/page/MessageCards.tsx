import { format } from 'date-fns';
import type { ReactElement } from 'react';

import type { Instant } from '@/data/time/instant';

import type { DeskMail, DeskPush } from '../types';
import { CopyButton } from './CopyButton';

const MOST_LISTED_OPENLY = 3;

const when = (at: Instant): string => format(at, 'EEE d MMM, HH:mm');

export function MailCard({ mail }: { mail: DeskMail }): ReactElement {
  return (
    <article>
      <p className="quiet">
        {when(mail.at)} · to <b>{mail.to}</b>
      </p>
      <h3>{mail.subject}</h3>
      <p className="written">{mail.text}</p>
      {mail.signInCode && <CopyButton className="code" text={mail.signInCode} />}
    </article>
  );
}

export function PushCard({ push }: { push: DeskPush }): ReactElement {
  return (
    <article>
      <p className="quiet">
        {when(push.at)} {push.urgent && <span className="capitals alarm">Urgent</span>}
      </p>
      <h3>{push.title}</h3>
      <p className="written">{push.body}</p>
      <details open={push.recipients.length <= MOST_LISTED_OPENLY}>
        <summary>Sent to {push.recipients.length}</summary>
        {push.recipients.map(({ uid, name, email }) => (
          <p key={uid} className="quiet">
            <b>{name}</b> {email ?? uid}
          </p>
        ))}
      </details>
    </article>
  );
}
