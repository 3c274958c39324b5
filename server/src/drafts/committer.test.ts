import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { newStorage, serverWith } from '../testing/storage';
import { Committer } from './committer';
import { Overtaken, readLog } from './log';

test('busy rooms share commits, and a room that was overtaken fails alone', async () => {
  const { db } = await serverWith(await newStorage());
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
