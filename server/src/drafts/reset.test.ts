import { setUpDraft } from '@fcl/server/testing/drafts';
import { test } from '@fcl/server/testing/serverTest';
import { expect } from 'vitest';

test('clocks that were changed in the room outlast a reset', async ({ server }) => {
  const draft = await setUpDraft(server, { rules: { draftType: 'auction' } });
  const clocks = { pickSeconds: 45, bidSeconds: 20, rtmSeconds: 8 };
  for (const command of [{ type: 'pause' }, { type: 'setClocks', clocks }, { type: 'reset' }])
    await draft.act(1, command);
  await draft.start();
  expect(draft.state()).toMatchObject({ status: 'live', rules: clocks });
});
