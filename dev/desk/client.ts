import type { DeskMail, DeskPush, DeskSource, DeskStatus, SentPush, SourceChange } from './types';

type SourceClient<Answer> = {
  read: () => Promise<DeskSource<Answer>>;
  change: (change: SourceChange<Answer>) => Promise<void>;
  /** As the source itself would be asked, so it may be slow or fail. */
  ask: (key: string, signal?: AbortSignal) => Promise<Answer | null>;
};

export type DeskClient = {
  status: () => Promise<DeskStatus>;
  /** Newest first: everyone's, or that of one address. */
  mail: (to?: string) => Promise<DeskMail[]>;
  pushes: (to?: string) => Promise<DeskPush[]>;
  addPush: (push: SentPush) => Promise<void>;
  /** Moves the clock on by so many milliseconds, then runs the timed jobs. */
  moveClock: (by: number) => Promise<void>;
  source: <Answer>(name: string) => SourceClient<Answer>;
};

export function deskClient(deskUrl: string): DeskClient {
  async function request(path: string, options?: RequestInit): Promise<Response> {
    const response = await fetch(`${deskUrl}/api/${path}`, options);
    if (!response.ok) throw new Error(await response.text());
    return response;
  }

  async function get<Reply>(path: string, to?: string): Promise<Reply> {
    const response = await request(to ? `${path}?${new URLSearchParams({ to })}` : path);
    return (await response.json()) as Reply;
  }

  async function post(path: string, body: object): Promise<void> {
    const headers = { 'content-type': 'application/json' };
    await request(path, { method: 'POST', headers, body: JSON.stringify(body) });
  }

  return {
    status: () => get('status'),
    mail: (to) => get('mail', to),
    pushes: (to) => get('pushes', to),
    addPush: (push) => post('pushes', push),
    moveClock: (by) => post('clock', { by }),
    source: (name) => ({
      read: () => get(`sources/${name}`),
      change: (change) => post(`sources/${name}`, change),
      ask: async (key, signal) =>
        (await request(`sources/${name}/${encodeURIComponent(key)}`, { signal })).json(),
    }),
  };
}
