import type { DeskMail, DeskPush, DeskStatus, SentPush } from './types';

export type DeskClient = {
  status: () => Promise<DeskStatus>;
  /** Newest first: everyone's, or that of one address. */
  mail: (to?: string) => Promise<DeskMail[]>;
  pushes: (to?: string) => Promise<DeskPush[]>;
  addPush: (push: SentPush) => Promise<void>;
  /** Moves the clock on by so many milliseconds, then runs the timed jobs. */
  moveClock: (by: number) => Promise<void>;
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
  };
}
