import { z } from 'zod';

export const deviceSchema = z.object({
  platform: z.enum(['ios', 'android']),
  token: z.string().min(1).max(4096),
});

/** A phone, as Apple's or Google's push service knows it. */
export type Device = z.infer<typeof deviceSchema>;
