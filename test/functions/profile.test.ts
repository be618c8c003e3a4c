import { retry } from 'es-toolkit';
import { doc, updateDoc } from 'firebase/firestore';

import { bringIn, signUp } from '@/dev/samples/stage';
import { stackServices } from '@/dev/stack';
import { carryProfile } from '@/functions/src/trips/carryProfile';

import { signedInPhone } from './support/phone';
import { setUpServer } from './support/server';
import { storedTrip } from './support/trip';

const server = setUpServer();

test('a changed profile reaches each of the user’s trips, once however often it is carried', async () => {
  const trips = [await storedTrip(server), await storedTrip(server)];
  const { uid } = trips[0].owner;
  await server.services.db.doc(`users/${uid}`).update({
    displayName: 'Niamh Byrne',
    emergencyName: 'Sam',
    email: 'someone.else@example.com',
  });
  await Promise.all([carryProfile(server.services, uid), carryProfile(server.services, uid)]);

  for (const trip of trips) {
    expect(await trip.all('member')).toMatchObject([{ name: 'Niamh Byrne', role: 'owner' }]);
    expect(await trip.all('emergency')).toMatchObject([{ name: 'Sam', readers: ['admins'] }]);
    expect(await trip.all('contact')).toMatchObject([{ email: 'niamh@example.com', seq: 1 }]);
    expect(await trip.log()).toHaveLength(2);
  }
});

test('the trigger carries what a phone saves', async () => {
  const services = stackServices();
  const [trip, { db, uid, email }] = await Promise.all([storedTrip({ services }), signedInPhone()]);
  await bringIn(services, trip.tripId, [await signUp(services, { email, displayName: 'Tom' })]);
  await updateDoc(doc(db, 'users', uid), { dietary: 'No nuts' });

  const diets = async () => (await trip.all('stay')).map(({ dietary }) => dietary);
  await retry(async () => expect(await diets()).toContain('No nuts'), { retries: 200, delay: 200 });
});
