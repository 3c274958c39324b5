import { expect, test } from 'vitest';
import { recapDraft } from './recap';
import { auction, snake } from './testing/table';

test("an auction's recap has spending, the best value and the dearest buys", () => {
  const table = auction();
  table.hammerAt('B', 'p1', 2);
  table.hammerAt('C', 'p60', 700);
  const { squads, bestValue, dearest } = recapDraft(table.playOut(), table.room.pool);
  expect(bestValue[0]).toMatchObject({ playerId: 'p1', teamId: 'B', saving: bestValue[0].listPrice - 2 });
  expect(dearest[0]).toMatchObject({ playerId: 'p60', price: 700, listPrice: 1 });
  expect(squads.find(({ teamId }) => teamId === 'C').spent).toBe(704);
  expect(squads.map(({ place }) => place)).toEqual(squads.map(({ place }) => place).sort());
});

test("a snake's recap compares each pick with the player's rank", () => {
  const table = snake();
  table.send('A', 'pick', { playerId: 'p40' });
  const { bestValue, dearest } = recapDraft(table.playOut(), table.room.pool);
  expect(dearest).toMatchObject([{ playerId: 'p40', pickNo: 1, saving: -39 }]);
  expect(bestValue[0]).toMatchObject({ playerId: 'p1', pickNo: 2, saving: 1 });
});
