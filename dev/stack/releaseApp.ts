import express from 'express';

import { run } from '../process/programs';
import type { Stack } from './layout';
import { listen } from './listen';
import { appSettings } from './settings';

/** Makes a release build in `folder`, with its log beside it. */
export const exportApp = (
  folder: string,
  settings: Record<string, string>,
  flags: string[],
): Promise<void> =>
  run(['expo', 'export', '--output-dir', folder, ...flags], {
    env: settings,
    log: `${folder}.log`,
  });

export function buildWebApp(stack: Stack): Promise<void> {
  console.error('Building the web app…');
  return exportApp(stack.file('web'), appSettings(stack), ['--platform', 'web', '--source-maps']);
}

export async function serveWebApp(stack: Stack): Promise<void> {
  const root = stack.file('web');
  const app = express()
    .use(express.static(root))
    // Any path may be a screen, but a missing file must not pass for one.
    .get(/^\/(?!assets\/|_expo\/)/, (_, response) => response.sendFile('index.html', { root }));
  await listen(app, stack.ports.app);
}
