import { uniq } from 'es-toolkit';

import { sampleLogins } from '@/dev/samples';
import { MAIL_FROM, PROJECT_ID, SIGN_IN_SECRET } from '@/dev/stack/settings';

import type { readBundle } from './builds';

// Libraries name two ports themselves: Metro's usual 8081, and 8969 for Sentry's opt-in Spotlight.
const LOCAL_ADDRESS = /(127\.0\.0\.1|10\.0\.2\.2|localhost)(:|["'],\s*)(?!(8081|8969)\b)\d+/g;

export const NO_TRACES = { modules: [], addresses: [], settings: [], logins: [] };

/** Whatever a bundle holds that is meant only for development. */
export const devTracesIn = ({ code, sources }: ReturnType<typeof readBundle>) => ({
  modules: sources.filter((file) =>
    /^[./]*((dev|test)\/|(?!.*node_modules).*__tests__)/.test(file),
  ),
  addresses: uniq(code.match(LOCAL_ADDRESS) ?? []),
  settings: [PROJECT_ID, SIGN_IN_SECRET, MAIL_FROM].filter((value) => code.includes(value)),
  logins: sampleLogins.filter(({ email }) => code.includes(email)),
});
