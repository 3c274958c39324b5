import { openLot } from '@fcl/core/draft/testing/table';
import { expect, test } from 'vitest';

test.for([
  ['leads', 'BCD'],
  ['could still bid', 'ACD'],
])('bots leave 1.2 s after a bid while a person %s', ([, bots]) => {
  for (let seed = 0; seed < 20; seed++) {
    const table = openLot({ bots, seed });
    const openedAt = table.now;
    while (table.log.at(-1).type !== 'bid') table.step();
    expect(table.now - openedAt).toBeGreaterThanOrEqual(1200);
  }
});
