import { VERIFIED_EMAIL_CLAIM } from '@/data/account/signIn';

/** Runs a callable in this process, as `user` ({ uid, email }) or signed out. */
export const callAs = (user, callable, data) =>
  callable.run({
    data,
    auth: user && { uid: user.uid, token: { [VERIFIED_EMAIL_CLAIM]: user.email } },
  });

/** For `rejects.toMatchObject`. */
export const refused = (code, words = '') => ({
  code,
  message: expect.stringContaining(words),
  details: { refused: true },
});
