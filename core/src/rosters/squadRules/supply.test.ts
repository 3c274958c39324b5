import { seededRandom } from '@fcl/core/random';
import { members, squadRules } from '@fcl/core/rosters/testing/squads';
import { expect, test } from 'vitest';
import { brokenRule } from './brokenRule';
import { iplStyle } from './iplStyle';
import { contradiction, supplyProblem } from './supply';
import { tally } from './tally';

const TWO_TEAMS = [tally([]), tally([])];
const limitsOf = (limits) => ({ squadRules: squadRules(limits), rosterSize: 3 });

test.each([
  [{ wk: [1] }, 'wk wk bat bat bat bat', null],
  [{ wk: [2] }, 'wk wk bat bat bat bat', '2 teams need 4 keepers, but the pool has 2.'],
  [
    { bat: [0, 1] },
    'wk wk bat bat bat bat',
    '2 teams need 4 players besides their batters, but the pool has 2.',
  ],
  [
    { wk: [1], mostOverseas: 0 },
    'wk* wk bat bat bat bat bat',
    '2 teams need 2 keepers, but the limits let them take only 1 of the 2 in the pool.',
  ],
  [
    { mostFromFranchise: 2 },
    'bat bat bat bat bat bat@U',
    '2 teams need 6 players, but the limits let them take only 5 of the 6 in the pool.',
  ],
])('rules %j on a pool of "%s"', (limits, pool, problem) => {
  expect(supplyProblem(limitsOf(limits), TWO_TEAMS, members(pool))).toBe(problem);
});

test('rules that contradict themselves are told with the numbers', () => {
  expect(contradiction(limitsOf({ wk: [2, 1] }))).toBe('At least 2 keepers is more than the most, 1.');
  expect(contradiction(limitsOf({ wk: [2], bat: [2] }))).toBe(
    'The leasts add up to 4, but a roster holds 3.',
  );
});

/** Tries every way of dealing the pool to two squads of three. */
function canDeal(limits, [player, ...rest], squads = [[], []]) {
  if (squads.every(({ length }) => length === 3)) return true;
  if (!player) return false;
  const joins = (squad) =>
    squad.length < 3 &&
    !brokenRule(limits, tally(squad), tally([player])) &&
    canDeal(
      limits,
      rest,
      squads.map((other) => (other === squad ? [...squad, player] : other)),
    );
  return squads.some(joins) || canDeal(limits, rest, squads);
}

test('against trying every deal, possible rules are never refused and impossible ones all but never pass', () => {
  const random = seededRandom(14);
  const oneOf = (...options) => options[Math.floor(random() * options.length)];
  const range = () => oneOf([0], [0], [0], [1], [0, 1], [0, 2], [1, 1]);
  const verdicts = { agreed: 0, refusedWrongly: 0, allowedWrongly: 0 };
  for (let trial = 0; trial < 400; trial++) {
    const [bat, bowl, wk] = [range(), range(), range()];
    const limits = limitsOf({
      bat,
      bowl,
      wk,
      mostOverseas: oneOf(null, 1, 2),
      mostFromFranchise: oneOf(null, 1, 2),
    });
    const word = () =>
      `${oneOf('bat', 'bowl', 'wk', 'ar', '?')}${oneOf('', '', '*')}@${oneOf('T', 'U', 'V', 'W')}`;
    const pool = members(Array.from({ length: 9 }, word).join(' '));
    const isAllowed = supplyProblem(limits, TWO_TEAMS, pool) === null;
    verdicts[
      isAllowed === canDeal(limits, pool) ? 'agreed' : isAllowed ? 'allowedWrongly' : 'refusedWrongly'
    ] += 1;
  }
  expect(verdicts.refusedWrongly).toBe(0);
  expect(verdicts.allowedWrongly).toBeLessThanOrEqual(1);
});

test('IPL style is sized to the league, and eased to what its pool can supply', () => {
  const pool = (line, times) => members(`${line} `.repeat(times));
  const plenty = pool('bat bat* bowl bowl* ar wk', 40);
  expect(iplStyle({ teamCount: 8, rosterSize: 25, starters: 11 }, plenty)).toMatchObject({
    mostOverseas: 8,
    mostOverseasStarters: 4,
  });
  expect(iplStyle({ teamCount: 10, rosterSize: 15, starters: 11 }, plenty)).toEqual(
    squadRules({ bat: [3], bowl: [3], ar: [1], wk: [1], mostOverseas: 5, mostOverseasStarters: 4 }),
  );
  expect(iplStyle({ teamCount: 4, rosterSize: 6, starters: 6 }, pool('bat* bowl', 12))).toEqual(
    squadRules({ bat: [2], bowl: [2], mostOverseas: 3, mostOverseasStarters: 2 }),
  );
});
