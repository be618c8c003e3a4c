import type { Services } from '@/functions/src/services';

import type { DeskClient } from '../desk/client';
import { stageGrandPrix } from './grandPrix';
import * as people from './people';
import { stageRugbyWeekend } from './rugbyWeekend';
import { signUp } from './stage';

export const sampleLogins = [
  {
    person: people.amara,
    about: 'Runs the Rome Rugby Weekend, for 125 people, and takes her family to Monaco',
  },
  { person: people.callum, about: 'Co-admin in Rome' },
  { person: people.arjun, about: 'Hosts some of Northgate’s guests in Rome' },
  { person: people.chiara, about: 'Traveller in Rome, and runs a Grand Prix party of 8' },
].map(({ person, about }) => ({ name: person.displayName, email: person.email, about }));

export async function seedSamples(services: Services, desk: DeskClient): Promise<void> {
  const amara = await signUp(services, people.amara);
  const callum = await signUp(services, people.callum);
  const chiara = await signUp(services, people.chiara);
  await stageRugbyWeekend(services, desk, { owner: amara, coadmin: callum, guest: chiara });
  await stageGrandPrix(services, { owner: chiara, friend: amara });
}
