import type { SourceAdvice } from '@/functions/src/providers/advice';

const USUAL = [
  'No warnings against travel are in force.',
  'Pickpockets work in crowds, above all around stations and stadiums. Keep your passport in the hotel safe and carry a copy.',
  'Expect road closures and bag searches at large sporting events, and leave extra time to get in.',
  'Take out travel insurance that covers all that you plan to do.',
];

/** What the stand-in says of any country, until the dev desk says otherwise. */
export const sampleAdvice: SourceAdvice = {
  summary: USUAL.join('\n\n'),
  source: 'Sample Foreign Office',
  url: 'https://example.com/travel-advice',
  updatedAt: '2026-12-14T10:00:00Z',
};

/** The desk's answer for a country. `down` breaks the source for that country alone. */
export type DeskAdvice = SourceAdvice | 'down';
