import type { AdviceSource } from '@/functions/src/providers/advice';

import { deskClient } from '../desk/client';
import { type DeskAdvice, sampleAdvice } from './sampleAdvice';

export const deskAdviceSource = (deskUrl: string): AdviceSource => ({
  async lookUp(countryCode, signal) {
    const answer = await deskClient(deskUrl).source<DeskAdvice>('advice').ask(countryCode, signal);
    if (answer === 'down') throw new Error('The advice source is down');
    return answer ?? sampleAdvice;
  },
});

/** What the functions load through ADVICE_MODULE. */
export const source = deskAdviceSource(process.env.DESK_URL ?? '');
