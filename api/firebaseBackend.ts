import { accountBackend } from './account';
import type { Backend } from './backend';
import { deskBackend } from './desk';
import type { Firebase } from './firebase';
import { mapBackend } from './map';
import { tripsBackend } from './trips';
import { updatesBackend } from './updates';

export const firebaseBackend = (firebase: Firebase): Backend => ({
  ...accountBackend(firebase),
  ...deskBackend(firebase),
  ...mapBackend(firebase),
  ...tripsBackend(firebase),
  ...updatesBackend(firebase),
});
