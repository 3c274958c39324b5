import { sumTotals } from '@fcl/core/cricket/figures';
import { NO_FILTER } from '@fcl/core/tournament/poolFilter';
import { expect, test } from 'vitest';
import { narrowPool } from './narrowPool';

const bowled = (ballsBowled, runsConceded) => ({ ...sumTotals([]), matches: 1, ballsBowled, runsConceded });
const POOL = [
  { name: 'André Russell', rank: 1, role: 'ar', realTeamId: 'kkr', past: bowled(60, 100) },
  { name: 'New Face', rank: 2, role: 'bowl', realTeamId: 'kkr', past: null },
  { name: 'One Maiden', rank: 3, role: 'bat', realTeamId: 'mi', past: bowled(6, 0) },
  { name: 'Jasprit Bumrah', rank: 4, role: 'bowl', realTeamId: 'mi', past: bowled(60, 60) },
].map((player) => ({ ...player, id: player.name }));

test.each([
  ['a search ignores case, accents and word order', { search: 'RUSS andre' }, [1]],
  ['filters combine', { role: 'bowl', realTeamId: 'mi' }, [4]],
  [
    'the lowest economy is first, and a tiny sample is last with those who have none',
    { sortBy: 'economy' },
    [4, 1, 2, 3],
  ],
])('%s', (_, filter, ranks) => {
  expect(narrowPool(POOL, [], { ...NO_FILTER, ...filter }).map(({ rank }) => rank)).toEqual(ranks);
});

test("a part-timer's few cheap overs do not top Economy", () => {
  const pool = [
    { name: 'Part Timer', rank: 1, past: bowled(30, 20) },
    { name: 'Spearhead', rank: 2, past: bowled(600, 660) },
  ];
  expect(narrowPool(pool, [], { ...NO_FILTER, sortBy: 'economy' }).map(({ rank }) => rank)).toEqual([2, 1]);
});
