import express, { type ErrorRequestHandler, type Request } from 'express';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { SIGN_IN_CODE_LENGTH } from '@/data/account/signIn';
import { DAY } from '@/data/time/instant';

import { sharedClock } from '../clock/sharedClock';
import { browserFiles } from '../stack/browserFiles';
import type { Stack } from '../stack/layout';
import { listen } from '../stack/listen';
import { stackServices } from '../stack/services';
import { clockFile } from '../stack/settings';
import { startSmtp } from '../stack/smtp';
import { describeRecipients } from './recipients';
import { sourceRoutes } from './sources';
import type { Arrival, DeskContents, DeskStatus, SampleLogin } from './types';

type DeskOptions = {
  saved?: DeskContents;
  sampleLogins?: readonly SampleLogin[];
  /** Given only where the functions follow the desk's clock. Without it, the clock cannot move. */
  runTick?: () => Promise<void>;
};

const SIGN_IN_CODE = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b(?=.*code)`);

const pushSchema = z.object({
  userIds: z.array(z.string()),
  title: z.string(),
  body: z.string(),
  urgent: z.boolean(),
  path: z.string(),
});

const moveSchema = z.object({
  by: z
    .int()
    .min(0, 'The clock only moves on')
    .max(366 * DAY, 'Move a year at most'),
});

const isAskedFor = ({ query }: Request, address?: string): boolean =>
  !query.to || String(query.to).toLowerCase() === address?.toLowerCase();

const explainFailure: ErrorRequestHandler = (error: unknown, _request, response, _next) => {
  if (error instanceof z.ZodError) response.status(400).type('text').send(error.issues[0]?.message);
  else response.status(500).type('text').send(String(error));
};

/** Starts the desk's page, its API and the mail server that fills its mailbox. */
export async function startDesk(
  stack: Stack,
  { saved, sampleLogins = [], runTick }: DeskOptions = {},
): Promise<{ contents: () => DeskContents }> {
  const { mail = [], pushes = [], sources = {}, clockLead = 0 } = saved ?? {};
  const { db } = stackServices(stack);
  const clock = sharedClock(clockFile(stack));
  clock.setLead(clockLead);

  const arrival = (): Arrival => ({ id: randomUUID(), at: clock.now() });
  const status = (): DeskStatus => ({
    folder: stack.file(),
    now: clock.now(),
    clockLead: clock.lead(),
    clockMoves: Boolean(runTick),
    sampleLogins,
  });

  const app = express();
  app.use(await browserFiles(stack, 'dev/desk/page/index.html', 'dev/desk/page/main.tsx'));
  app.use(express.json());
  app.get('/api/status', (_, response) => response.json(status()));
  app.get('/api/mail', (request, response) => {
    response.json(mail.filter(({ to }) => isAskedFor(request, to)));
  });
  app.get('/api/pushes', (request, response) => {
    response.json(
      pushes.filter(({ recipients }) => recipients.some(({ email }) => isAskedFor(request, email))),
    );
  });
  app.post('/api/pushes', async (request, response) => {
    const { userIds, ...text } = pushSchema.parse(request.body);
    pushes.unshift({ ...text, recipients: await describeRecipients(db, userIds), ...arrival() });
    response.sendStatus(204);
  });
  app.post('/api/clock', async (request, response) => {
    if (!runTick) return response.status(409).send('A test stack runs on the real clock.');
    clock.setLead(clock.lead() + moveSchema.parse(request.body).by);
    await runTick();
    return response.sendStatus(204);
  });
  app.use('/api/sources', sourceRoutes(sources));
  app.use(explainFailure);

  await startSmtp(stack.ports.smtp, (message) => {
    mail.unshift({ ...message, ...arrival(), signInCode: SIGN_IN_CODE.exec(message.subject)?.[0] });
  });
  await listen(app, stack.ports.desk);
  return { contents: () => ({ mail, pushes, sources, clockLead: clock.lead() }) };
}
