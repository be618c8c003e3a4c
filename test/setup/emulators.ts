import { stackFor } from '@/dev/stack/layout';
import { emulatorVariables } from '@/dev/stack/settings';

// Under `firebase emulators:exec`, the emulators that it names are the ones to use.
for (const [name, value] of Object.entries(emulatorVariables(stackFor('test')))) {
  if (!(name in process.env)) Object.assign(process.env, { [name]: value });
}
