import type { CodeAttempt, SignedInUser } from '@/data/account/signIn';

import { eraseAccount } from '../account/deleteAccount';
import { isDeleted } from '../account/deletionMark';
import { restoreAllowance, takeTurn } from '../limits/takeTurn';
import { refusal } from '../refusal';
import type { Services } from '../services';
import { accountFor, tokenFor } from './accounts';
import { attemptsAt, codesSentTo, wrongGuessesFor } from './allowances';
import { type LiveCode, liveCodes, matches, spendCode } from './codes';

const EXPIRED = 'That code has expired. Ask for a new one.';

/** A guess costs an attempt at each code that it is compared with, paid before the comparison. */
async function takeAttempts(services: Services, email: string): Promise<LiveCode[]> {
  const live = await liveCodes(services, email);
  if (live.length === 0) throw refusal('failed-precondition', EXPIRED);

  const turns = await Promise.all(live.map(({ id }) => takeTurn(services, attemptsAt(id))));
  const open = live.filter((_, index) => turns[index]);
  if (open.length === 0) throw refusal('resource-exhausted', 'Too many tries. Ask for a new code.');
  return open;
}

/** An address whose deletion was cut off starts afresh, as it would have afterwards. */
async function liveAccountFor(services: Services, email: string): Promise<SignedInUser> {
  const user = await accountFor(services, email);
  if (!(await isDeleted(services.db, user.uid))) return user;
  await eraseAccount(services, user.uid);
  return accountFor(services, email);
}

export async function verifyCode(
  services: Services,
  attempt: CodeAttempt,
): Promise<{ token: string }> {
  const { db } = services;
  const { email } = attempt;
  const candidates = await takeAttempts(services, email);

  const guess = await takeTurn(services, wrongGuessesFor(email));
  if (!guess) throw refusal('resource-exhausted', 'Too many wrong codes. Try again in 24 hours.');

  const code = candidates.find((candidate) => matches(services, attempt, candidate));
  if (!code) throw refusal('permission-denied', 'That code is not right. Check it and try again.');
  await guess.giveBack();

  if (!(await spendCode(db, email, code))) throw refusal('failed-precondition', EXPIRED);
  const [user] = await Promise.all([
    liveAccountFor(services, email),
    restoreAllowance(db, codesSentTo(email)),
  ]);
  return { token: await tokenFor(services, user) };
}
