import { delay, isNull, omitBy } from 'es-toolkit';
import { Router } from 'express';
import { z } from 'zod';

import { SOURCE_TIME_LIMIT } from '@/functions/src/providers/inTime';

import { type DeskSource, sourceHealths } from './types';

const SLOW_ANSWER = 2 * SOURCE_TIME_LIMIT;

const changeSchema = z.object({
  health: z.enum(sourceHealths).optional(),
  answers: z.record(z.string(), z.unknown()).default({}),
});

/** The desk's side of each stand-in source: fixed answers by key, given well, slowly or not at all. */
export function sourceRoutes(sources: Record<string, DeskSource>): Router {
  const named = (name: string): DeskSource =>
    (sources[name] ??= { health: 'working', answers: {} });
  return Router()
    .get('/:name', ({ params }, response) => response.json(named(params.name)))
    .post('/:name', ({ params, body }, response) => {
      const source = named(params.name);
      const { health = source.health, answers } = changeSchema.parse(body);
      Object.assign(source, { health, answers: omitBy({ ...source.answers, ...answers }, isNull) });
      response.sendStatus(204);
    })
    .get('/:name/:key', async ({ params }, response) => {
      const { health, answers } = named(params.name);
      if (health === 'dead') return response.status(503).send('The source is down.');
      if (health === 'slow') await delay(SLOW_ANSWER);
      return response.json(answers[params.key] ?? null);
    });
}
