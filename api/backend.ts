import type { Device } from '@/data/account/device';
import type { Profile } from '@/data/account/profile';
import type { CodeAttempt, CodeRequest } from '@/data/account/signIn';
import type { NotificationKind } from '@/data/account/topics';
import type { LogEntry, LogQuery } from '@/data/desk/history/log';
import type { CheckTimes, RefreshCall } from '@/data/flights/watch';
import type { RecordDocument } from '@/data/frame/copy';
import type { Key } from '@/data/frame/keys';
import type { CommandCall, Outcome } from '@/data/frame/protocol';
import type { StoredInvitation } from '@/data/joining/invitations';
import type { InviteCall } from '@/data/joining/mails';
import type { Ping } from '@/data/map/pings';
import type { Access } from '@/data/people/access';
import type { JoinCall, Joined } from '@/data/trips/invite';
import type { Answer, ReadMarker, Reply, RollLine } from '@/data/updates/records';

export type Stop = () => void;

/** Hears only what the server has confirmed. After `onError` it hears no more. */
export type Listener<T> = {
  onValue: (value: T) => void;
  onOffline?: () => void;
  onError: (error: Error) => void;
};

export type AccountBackend = {
  watchUser(onUser: (uid: string | undefined) => void): Stop;
  verifiedEmail(): Promise<string>;
  requestSignInCode(request: CodeRequest): Promise<void>;
  signIn(attempt: CodeAttempt): Promise<void>;
  signOut(): Promise<void>;
  watchProfile(uid: string, listener: Listener<Profile | null>): Stop;
  saveProfile(uid: string, profile: Profile): Promise<void>;
  watchMuted(uid: string, listener: Listener<NotificationKind[]>): Stop;
  saveMuted(uid: string, muted: NotificationKind[]): Promise<void>;
  registerDevice(device: Device): Promise<void>;
  unregisterDevice(device: Device): Promise<void>;
  /** All that is held about the user, as JSON. */
  exportAccount(): Promise<string>;
  deleteAccount(): Promise<void>;
};

export type TripsBackend = {
  watchAccess(uid: string, listener: Listener<Record<string, Access>>): Stop;
  /** The trip's own record alone, which is enough for its card. */
  fetchCover(tripId: string): Promise<RecordDocument>;
  fetchRecords(tripId: string, keys: Key[]): Promise<RecordDocument[]>;
  watchRecords(
    tripId: string,
    keys: Key[],
    cursor: number,
    listener: Listener<RecordDocument[]>,
  ): Stop;
  runCommands(call: CommandCall): Promise<Outcome[]>;
  refreshAdvice(tripId: string): Promise<void>;
  joinTrip(call: JoinCall): Promise<Joined>;
  sendInvitations(call: InviteCall): Promise<{ visibleAt: number }>;
  sendItineraries(call: InviteCall): Promise<{ visibleAt: number }>;
  watchInvitations(email: string, listener: Listener<StoredInvitation[]>): Stop;
  refreshFlights(call: RefreshCall): Promise<CheckTimes>;
  /** Cuts short Firestore's own wait, of up to a minute, before it next tries to connect. */
  reconnect(): Promise<void>;
};

export type CountRef = { tripId: string; headcountId: string };

export type AnswerRef = { headcountId: string; memberId: string };

export type UpdatesBackend = {
  watchSeen(tripId: string, uid: string, listener: Listener<ReadMarker | null>): Stop;
  saveSeen(tripId: string, uid: string, seen: ReadMarker): Promise<void>;
  watchReadMarkers(tripId: string, listener: Listener<ReadMarker[]>): Stop;
  watchClosedRoll(count: CountRef, listener: Listener<RollLine[]>): Stop;
  watchAnswers(count: CountRef, listener: Listener<Answer[]>): Stop;
  watchOwnAnswer(count: CountRef, uid: string, listener: Listener<Answer | null>): Stop;
  watchAnswersOf(tripId: string, wanted: AnswerRef[], listener: Listener<Answer[]>): Stop;
  /** An answer's id is its writer's uid, with a dot and a member id if it is for one of their party. */
  saveAnswer(
    count: CountRef,
    answerId: string,
    answer: { memberId: string; answer: Reply },
  ): Promise<void>;
};

export type MapBackend = {
  watchPings(tripId: string, listener: Listener<Ping[]>, onlyOf?: string): Stop;
  savePing(tripId: string, uid: string, ping: Omit<Ping, 'at'>): Promise<void>;
};

export type DeskBackend = {
  /** One page of a trip's history, newest first. */
  fetchLog(query: LogQuery): Promise<LogEntry[]>;
};

/** All that the app asks of the server. */
export type Backend = AccountBackend & DeskBackend & MapBackend & TripsBackend & UpdatesBackend;
