import type { Posted } from '../updates/records';
import type { topics } from './topics';

type Topics = typeof topics;

/** A topic and the fields that it stores. */
export type NoticeContent = {
  [Topic in keyof Topics]: { topic: Topic } & Parameters<Topics[Topic]>[0];
}[keyof Topics];

/** Something that one member should know. It holds ids, and is put into words when shown. */
export type Notice = Posted & { kind: 'notice'; memberId: string } & NoticeContent;
