import type { Instant } from '@/data/time/instant';
import type { Mail } from '@/functions/src/providers/mail';

export type SampleLogin = { name: string; email: string; about: string };

export type Arrival = { id: string; at: Instant };

export type DeskMail = Mail & Arrival & { signInCode?: string };

export type Recipient = { uid: string; name?: string; email?: string };

type PushText = { title: string; body: string; urgent: boolean; path: string };
export type SentPush = PushText & { userIds: string[] };
export type DeskPush = PushText & Arrival & { recipients: Recipient[] };

export const sourceHealths = ['working', 'slow', 'dead'] as const;

/** What a stand-in source answers, by key, and how well. */
export type DeskSource<Answer = unknown> = {
  health: (typeof sourceHealths)[number];
  answers: Record<string, Answer>;
};

/** Answers that it leaves out stay, and null takes one away. */
export type SourceChange<Answer> = Partial<DeskSource<Answer | null>>;

/** What the desk keeps across a restart. The lists have the newest first. */
export type DeskContents = {
  mail: DeskMail[];
  pushes: DeskPush[];
  sources: Record<string, DeskSource>;
  clockLead: number;
};

export type DeskStatus = {
  folder: string;
  now: Instant;
  clockLead: number;
  clockMoves: boolean;
  sampleLogins: readonly SampleLogin[];
};
