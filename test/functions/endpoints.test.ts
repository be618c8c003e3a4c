import { retry } from 'es-toolkit';
import { createUserWithEmailAndPassword, signInWithCustomToken } from 'firebase/auth';
import { doc, getDoc } from 'firebase/firestore';

import { deskClient, stackFor, stackServices } from '@/dev/stack';
import { queueDeliveries } from '@/functions/src/deliveries/queueDeliveries';

import { refused } from './support/call';
import { newAddress, newPhone, signedInPhone } from './support/phone';

const desk = deskClient(stackFor('test').url('desk'));

const DEVICE = { platform: 'ios', token: 'device-token' };

test('a code sent by SMTP signs in, and the claim survives a refresh of the token', async () => {
  const email = newAddress();
  const phone = newPhone();
  expect(await phone.call('requestSignInCode', { email: ` ${email.toUpperCase()} ` })).toBeNull();

  const [{ signInCode: code }] = await desk.mail(email);
  const { token } = await phone.call('verifySignInCode', { email, code });
  const { user } = await signInWithCustomToken(phone.auth, token);

  const { claims } = await user.getIdTokenResult(true);
  expect(claims.verifiedEmail).toBe(email);
  expect((await getDoc(doc(phone.db, 'users', user.uid))).exists()).toBe(false);
  await expect(phone.call('verifySignInCode', { email, code })).rejects.toMatchObject(
    refused('functions/failed-precondition', 'Ask for a new one'),
  );
});

test.each(['registerDevice', 'unregisterDevice'])('%s needs a sign-in by code', async (name) => {
  const member = await signedInPhone();
  expect(await member.call(name, DEVICE)).toBeNull();

  const other = newPhone();
  await createUserWithEmailAndPassword(other.auth, member.email, 'a password');
  await expect(other.call(name, DEVICE)).rejects.toMatchObject(
    refused('functions/unauthenticated'),
  );
});

test('the trigger sends deliveries through the providers that settings name', async () => {
  const { uid, email } = await signedInPhone();
  const message = { title: 'Coach moved', body: 'Use the side door.', urgent: true };
  const deliveries = [
    { ...message, channel: 'mail', recipients: [email] },
    { ...message, channel: 'push', recipients: [uid] },
  ];
  const { db, now } = stackServices();
  const batch = db.batch();
  queueDeliveries(db, batch, 'dublin', deliveries, now());
  await batch.commit();

  await retry(
    async () => {
      expect(await desk.mail(email)).toMatchObject([
        { subject: message.title, text: message.body },
      ]);
      expect(await desk.pushes(email)).toMatchObject([message]);
    },
    { retries: 200, delay: 200 },
  );
});
