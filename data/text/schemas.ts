import { z } from 'zod';

import { countOf } from './plural';

export const optionalText = (limit: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(limit, `Keep this to ${countOf(limit, 'character')}`);

export const requiredText = (limit: number, whenEmpty: string): z.ZodString =>
  optionalText(limit).min(1, whenEmpty);
