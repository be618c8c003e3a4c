import type { SignedInUser } from '../account/signIn';
import type { Instant } from '../time/instant';

export const admitsChoices = ['anyone', 'approved', 'roster'] as const;

export type Admits = (typeof admitsChoices)[number];

/** Someone who was sent away, by the mark of their address, with the code that stood at the time. */
type Bar = { mark: number; code: string };

/** Who may come in. It outlasts each code. */
export type Door = { kind: 'door'; id: 'door'; admits: Admits; bars: Bar[] };

export type JoinRequest = SignedInUser & {
  kind: 'joinRequest';
  id: string;
  name: string;
  phoneE164: string;
  askedAt: Instant;
};

export type JoiningRecord = Door | JoinRequest;

export const noJoiningRecords = { door: {}, joinRequest: {} };
