import { type Guidance, guidanceSchema } from '@/data/advice/records';

import type { AdviceSource } from '../providers/advice';
import { inTime } from '../providers/inTime';

/** Rejects if `source` times out, fails or returns an invalid response. */
export async function fetchGuidance(source: AdviceSource, countryCode: string): Promise<Guidance> {
  const response = await inTime((signal) => source.lookUp(countryCode, signal));
  return guidanceSchema.parse({
    ...response,
    url: response.url ?? null,
    updatedAt: Date.parse(response.updatedAt),
  });
}
