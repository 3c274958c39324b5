import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { readInTurns } from './takeTurns';

test('of reads that arrive together, no two are worked out in one turn of the event loop', async () => {
  const app = Fastify();
  readInTurns(app);
  let turn = 0;
  let next;
  const count = () => (next = setImmediate(() => (turn++, count())));
  count();
  onTestFinished(() => clearImmediate(next));
  app.get('/', async () => turn);
  await app.ready();

  const answers = await Promise.all(Array.from({ length: 36 }, () => app.inject('/')));
  expect(new Set(answers.map(({ body }) => body)).size).toBe(36);
});
