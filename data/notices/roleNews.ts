import type { Role } from '../people/records';
import type { NoticeSetting, NoticeWords } from './wording';

const news: Record<Role, { title: string; deed: string }> = {
  owner: { title: 'You now own this trip', deed: 'handed it over to you' },
  coadmin: { title: 'You are now a co-admin', deed: 'asked you to help run this trip' },
  traveller: { title: 'You are no longer a co-admin', deed: 'changed your role' },
};

export function describeRoleNews({ role }: { role: Role }, { author }: NoticeSetting): NoticeWords {
  const { title, deed } = news[role];
  return { title, detail: `${author} ${deed}.`, typed: [] };
}
