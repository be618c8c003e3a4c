/** `summary` is plain text, `updatedAt` is ISO 8601 with an offset, and `url` starts with https. */
export type SourceAdvice = { summary: string; source: string; url?: string; updatedAt: string };

export interface AdviceSource {
  /** Takes an ISO 3166 code, such as IT. `signal` aborts once the answer is too late. */
  lookUp(countryCode: string, signal: AbortSignal): Promise<SourceAdvice>;
}
