import type { NoticeWords } from '../notices/wording';
import { countryName } from '../trips/countries';

export const describeAdviceChange = ({
  countryCode,
  excerpt,
}: {
  countryCode: string;
  excerpt: string;
}): NoticeWords => ({
  title: `Travel advice for ${countryName(countryCode)} has changed`,
  detail: excerpt,
  typed: [],
});
