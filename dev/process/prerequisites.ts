import { spawnSync, type StdioOptions } from 'node:child_process';
import which from 'which';

import { Problem } from './problem';

/** Chromium with no window of its own to draw, which opens a page in half the time. */
const HEADLESS_CHROMIUM = 'chromium-headless-shell';

const BROWSERS = [
  HEADLESS_CHROMIUM,
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const succeeds = (command: string, stdio: StdioOptions = 'ignore'): boolean =>
  spawnSync(command, { shell: true, stdio }).status === 0;

function installFromDebian(name: string): boolean {
  const aptGet = process.getuid?.() === 0 ? 'apt-get' : 'sudo -n apt-get';
  if (!succeeds(`${aptGet} --version`)) return false;

  console.error(`Installing ${name}…`);
  const install = `${aptGet} update -qq && ${aptGet} install -qq --no-install-recommends ${name}`;
  return succeeds(install, ['ignore', process.stderr, process.stderr]);
}

export function findChromium(): string | undefined {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : BROWSERS;
  return names.map((name) => which.sync(name, { nothrow: true })).find((found) => found !== null);
}

export function requireChromium(): void {
  if (findChromium() || (installFromDebian(HEADLESS_CHROMIUM) && findChromium())) return;
  throw new Problem('Install Chromium or Google Chrome, or give its place in CHROMIUM_PATH.');
}

export function requireJava(): void {
  if (succeeds('java -version') || installFromDebian('default-jre-headless')) return;
  throw new Problem('Install Java 17 or later: the Firestore emulator runs on it.');
}
