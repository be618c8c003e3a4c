import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

import { sharedClock } from '../clock/sharedClock';
import { keepRunning, waitForLog } from '../process/programs';
import { browserFiles } from './browserFiles';
import type { Stack } from './layout';
import { listen } from './listen';
import { appSettings, clockFile } from './settings';

export async function startMetro(stack: Stack, lanHost?: string): Promise<void> {
  const log = stack.file('metro.log');
  const reach = lanHost ? '--lan' : '--localhost';
  keepRunning(['expo', 'start', reach, '--port', String(stack.ports.metro)], {
    log,
    env: {
      ...appSettings(stack, lanHost),
      ...(lanHost && { REACT_NATIVE_PACKAGER_HOSTNAME: lanHost }),
    },
  });
  await waitForLog(log, /Waiting on/);
}

/** A proxy in front of Metro that adds the desk's clock to the page. */
export async function serveLiveApp(stack: Stack): Promise<void> {
  const clock = sharedClock(clockFile(stack));
  const metro = createProxyMiddleware({ target: stack.url('metro') });
  const app = express()
    .use('/_desk', await browserFiles(stack, 'dev/clock/browserClock.ts'))
    .get('/_desk/lead', (_, response) => response.json(clock.lead()))
    .use(async (request, response, next) => {
      if (!request.headers.accept?.includes('text/html')) return next();
      const page = await (await fetch(`${stack.url('metro')}/?platform=web`)).text();
      const script = `<script src="/_desk/browserClock.js" data-lead="${clock.lead()}"></script>`;
      response.send(page.replace('</head>', `${script}</head>`));
    })
    .use(metro);

  const server = await listen(app, stack.ports.app);
  server.on('upgrade', metro.upgrade);
}
