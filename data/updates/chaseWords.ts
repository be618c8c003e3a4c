import type { NoticeSetting, NoticeWords } from '../notices/wording';
import type { Member } from '../people/records';
import type { Headcount } from './records';

export const chaseText = ({ label }: Headcount, chaser: Member): string =>
  `${label}: we are counting the group and waiting for you. Please come now, or tell me where you are. ${chaser.name}`;

export const describeChased = (
  { label }: { label: string },
  { author }: NoticeSetting,
): NoticeWords => ({
  title: 'The group was waiting for you',
  detail: `${author} could not find you in the count “${label}”.`,
  typed: [],
});
