import * as logger from 'firebase-functions/logger';

import { type CodeRequest, SIGN_IN_CODE_MINUTES } from '@/data/account/signIn';

import { takeTurn } from '../limits/takeTurn';
import type { Mail } from '../providers/mail';
import { refusal } from '../refusal';
import type { Services } from '../services';
import { CODE_REQUEST_MINUTES, codesSentTo } from './allowances';
import { randomCode, storeCode } from './codes';

const codeMail = (to: string, code: string): Mail => ({
  to,
  subject: `${code} is your Awayside code`,
  text: [
    `Enter ${code} in Awayside to sign in. It works once, within ${SIGN_IN_CODE_MINUTES} minutes.`,
    'Keep it to yourself. If you did not ask for it, you can ignore this e-mail.',
  ].join('\n\n'),
});

/** Never looks for an account, so the reply cannot tell whether the address has one. */
export async function requestCode(services: Services, { email }: CodeRequest): Promise<null> {
  const turn = await takeTurn(services, codesSentTo(email));
  if (!turn) {
    throw refusal(
      'resource-exhausted',
      `Too many codes asked for. Try again in ${CODE_REQUEST_MINUTES} minutes.`,
    );
  }

  const code = randomCode();
  try {
    const mail = await services.mail();
    await mail.send(codeMail(email, code));
  } catch (error) {
    logger.error('A sign-in code could not be sent', error);
    await turn.giveBack();
    throw refusal('unavailable', 'We could not send your code. Check the address and try again.');
  }

  // Stored last: a failed request costs no turn, so it must leave nothing to guess at.
  await storeCode(services, email, code);
  return null;
}
