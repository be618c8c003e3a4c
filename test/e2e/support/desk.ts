import { expect } from '@playwright/test';

import { deskClient } from '@/dev/desk/client';
import { stackFor } from '@/dev/stack/layout';
import type { DeskAdvice } from '@/dev/stand-ins/sampleAdvice';

export const desk = deskClient(stackFor('test').url('desk'));

/** What has reached an address so far, newest first. Wait for more with `expect.poll`. */
export const mailTo = (email: string) => desk.mail(email);
export const pushesTo = (email: string) => desk.pushes(email);

/** Runs `ask`, and gives the sign-in code that it causes to be sent, never an earlier one. */
export async function codeSentTo(email: string, ask: () => Promise<unknown>) {
  const codes = async () => (await mailTo(email)).flatMap(({ signInCode }) => signInCode ?? []);

  const earlier = await codes();
  await ask();
  await expect
    .poll(async () => (await codes()).length, { message: `A sign-in code reaches ${email}` })
    .toBeGreaterThan(earlier.length);
  return (await codes())[0]!;
}

/** Null puts the usual answer back. Give each journey a country of its own. */
export const setAdvice = (countryCode: string, answer: DeskAdvice | null) =>
  desk.source('advice').change({ answers: { [countryCode]: answer } });
