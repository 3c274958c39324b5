import { historyOf } from '@fcl/core/draft/rulings';
import { getRulings } from '@fcl/core/protocol/draftRoom';
import { setUpDraft } from '@fcl/server/testing/drafts';
import { test } from '@fcl/server/testing/serverTest';
import { expect } from 'vitest';

test('every manager can read the rulings, in order among the picks that still stand', async ({ server }) => {
  const draft = await setUpDraft(server);
  await draft.pickBest(3);
  for (const command of [{ type: 'pause' }, { type: 'revert', pickNo: 2 }, { type: 'resume' }])
    await draft.act(1, command);
  await draft.pickBest(3);

  const rulings = await draft.manager(3).call(getRulings, { params: draft.params });
  const history = historyOf(draft.state().picks.length, rulings);
  expect(history.map(({ pickNo, event }) => pickNo ?? event.type)).toEqual([
    4,
    3,
    2,
    'resume',
    'revert',
    'pause',
    1,
  ]);
});
