import { setImmediate } from 'node:timers/promises';
import { test } from '@fcl/server/testing/serverTest';
import { expect } from 'vitest';
import { Committer } from './committer';
import { Overtaken, readLog } from './log';

test("thousands of rooms share a few commits, and a place already taken fails only that room's row", async ({
  server,
}) => {
  const draftIds = Array.from({ length: 3000 }, (_, index) => `draft-${index}`);
  await server.db
    .insertInto('drafts')
    .values(draftIds.map((id) => ({ id, createdAt: 0 })))
    .execute();
  await server.db.insertInto('draftLog').values({ draftId: 'draft-7', seq: 1, entries: '[]' }).execute();
  let statements = 0;
  const committer = new Committer(
    server.db.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        statements += 1;
        return result;
      },
    }),
  );

  const outcomes = await Promise.allSettled(
    draftIds.map((draftId) =>
      committer.waitForTurn().then(() => committer.append({ draftId, seq: 1, entries: '[]' })),
    ),
  );
  expect(statements).toBe(2);
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(2999);
  expect(outcomes[7].reason).toBeInstanceOf(Overtaken);
});

test('rooms that arrive during a commit keep their rows in order', async ({ server: { db } }) => {
  const draftIds = Array.from({ length: 64 }, (_, index) => `draft${index}`);
  await db
    .insertInto('drafts')
    .values(draftIds.map((id) => ({ id, createdAt: 0 })))
    .execute();
  await db.insertInto('draftLog').values({ draftId: 'draft0', seq: 3, entries: 'theirs' }).execute();
  const committer = new Committer(db);

  const outcomes = await Promise.allSettled(
    draftIds.map(async (draftId, index) => {
      // Half arrive while the others' commit is under way.
      if (index % 2) await setImmediate().then(setImmediate);
      for (const seq of [1, 2, 3]) {
        await committer.waitForTurn();
        await committer.append({ draftId, seq, entries: 'ours' });
      }
      return (await readLog(db, draftId)).map(({ seq }) => seq);
    }),
  );
  expect(outcomes[0].reason).toBeInstanceOf(Overtaken);
  for (const { value } of outcomes.slice(1)) expect(value).toEqual([1, 2, 3]);
});
