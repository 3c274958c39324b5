import { squadOf } from '@fcl/core/draft/availablePlayers';
import { rankPlayers } from '@fcl/core/draft/rankPlayers';
import { indexPool } from '@fcl/core/draft/room';
import { player, rankedPool } from '@fcl/core/draft/testing/pools';
import { auction, openLot, snake } from '@fcl/core/draft/testing/table';
import { tally } from '@fcl/core/rosters/squadRules/tally';
import { squadRules } from '@fcl/core/rosters/testing/squads';
import { meanOf } from '@fcl/core/statistics';
import { expect, test } from 'vitest';
import { temperamentOf } from './temperament';
import { weighNeeds } from './weighNeeds';

const ALL_BOTS = { teams: 'ABCDEF', bots: 'ABCDEF', rosterSize: 8, loyalties: { B: 'T', C: 'U', D: 'V' } };

test('the same seed gives the same draft, and another seed another', () => {
  const picksWith = (seed) => auction({ ...ALL_BOTS, seed }).playOut().picks;
  expect(picksWith(7)).toEqual(picksWith(7));
  expect(picksWith(7)).not.toEqual(picksWith(8));
});

test('neighbours differ in temperament', () => {
  expect(new Set([0, 1, 2, 3, 4].map((seat) => temperamentOf(1, seat))).size).toBe(5);
});

test('they pace their budgets: none blows half on a player, and little is left over', () => {
  const { teams, picks } = auction({ ...ALL_BOTS, rosterSize: 15, pool: rankedPool(140) }).playOut();
  expect(Math.max(...picks.map(({ price }) => price))).toBeLessThan(500);
  expect(meanOf(teams.map(({ budget }) => budget))).toBeLessThan(50);
});

test('a close category matters more than one that is won or lost', () => {
  const outlook = (strengths) => ({ strengths, squad: [], openSpots: 5 });
  const [own, ...rivals] = [
    [20, 10, 0],
    [10, 11, 10],
    [9, 9, 11],
  ].map(outlook);
  const [won, close, lost] = weighNeeds(own, rivals, 1);
  expect(close).toBeGreaterThan(10 * Math.max(won, lost));
  expect(weighNeeds(own, rivals, 0)[2], 'unless the bot never gives up').toBeGreaterThan(1);
});

test.each([
  ['bat', 'bowl'],
  ['bowl', 'bat'],
])('a bot far ahead with the %s turns to the other skill', (plenty, needed) => {
  const table = snake({ rosterSize: 12, enabledCategories: ['runs', 'wickets'] });
  const [strong, weak] = [
    table.room.pool.players.filter(({ role }) => role === plenty),
    [...table.room.pool.players],
  ];
  while (table.state.picks.length < 16) {
    const { turnTeamId } = table.state;
    table.send(turnTeamId, 'pick', { playerId: (turnTeamId === 'A' ? strong.shift() : weak.pop()).id });
  }
  table.server({ type: 'seatBot', teamId: 'A' });
  table.step();
  expect(table.room.pool.byId.get(table.lastPick.playerId).role).toBe(needed);
});

test('with no figures to go on, they still build a mix of roles', () => {
  const roles = ['bat', 'bowl', 'ar', 'wk'];
  const players = Array.from({ length: 48 }, (_, index) => player(`p${index}`, { role: roles[index % 4] }));
  const pool = indexPool(rankPlayers(players, ['runs']));
  const state = snake({ bots: 'ABCD', rosterSize: 8, pool }).playOut();
  expect(tally(squadOf(state, pool, 'A')).roles).toEqual({ bat: 2, bowl: 2, ar: 2, wk: 2 });
  expect(auction({ bots: 'ABCD', rosterSize: 12, pool }).playOut().status).toBe('done');
});

test('they pass within half a second on a price beyond them', () => {
  const table = auction({ bots: 'BCD' });
  table.send('A', 'nominate', { playerId: 'p70', amount: 200 });
  table.wait(500);
  expect(table.lastPick).toMatchObject({ teamId: 'A', playerId: 'p70' });
});

test('they leave a person time to read each bid', () => {
  const table = openLot({ bots: 'BCD' });
  table.wait(10_000);
  const times = table.log.filter(({ type }) => type === 'bid').map(({ at }) => at);
  expect(times.length).toBeGreaterThan(2);
  expect(Math.min(...times.slice(1).map((at, index) => at - times[index]))).toBeGreaterThanOrEqual(700);
});

test.each([
  [20, 'C'],
  [900, 'B'],
])('at %i for its star, a loyal bot leaves him to %s', (price, teamId) => {
  const table = auction({ loyalties: { C: 'T' } });
  table.hammerAt('B', 'p1', price);
  table.server({ type: 'seatBot', teamId: 'C' });
  table.wait(3000);
  expect(table.lastPick).toMatchObject({ playerId: 'p1', teamId });
});

test("a rival's instructions make no difference to a bot", () => {
  const [plain, instructed] = [1, 2].map(() => auction({ teams: 'BCDA', bots: 'BCD' }));
  instructed.instruct('A', { queue: ['p1', 'p2', 'p3'], ceilings: { p50: 900 } });
  for (const table of [plain, instructed]) while (table.state.picks.length < 3) table.step();
  expect(instructed.state.picks).toEqual(plain.state.picks);
});

test('a bot takes the keeper that it needs before its rivals have had them all', () => {
  const pool = indexPool(
    rankedPool(40).players.map((each, index) => ({ ...each, role: index >= 4 && index < 8 ? 'wk' : 'bat' })),
  );
  const table = snake({ bots: 'A', pool, squadRules: squadRules({ wk: [1] }) });
  table.step();
  expect(pool.byId.get(table.lastPick.playerId).role).toBe('wk');
});
