import { STAY_LOCAL } from '@/dev/process/programs';
import { stackFor } from '@/dev/stack/layout';
import { emulatorVariables } from '@/dev/stack/settings';

const stack = stackFor('test');
// Bypasses dev/firestore-proxy, so that concurrent commits reach the emulator concurrently.
const variables = emulatorVariables(stack, stack.ports.firestoreUpstream);

// `firebase emulators:exec` sets FIREBASE_EMULATOR_HUB, and the addresses of its own emulators.
Object.assign(process.env, process.env.FIREBASE_EMULATOR_HUB ? STAY_LOCAL : variables);
