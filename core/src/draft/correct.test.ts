import { expect, test } from 'vitest';
import { auction, called, snake } from './testing/table';

function correct(table, pickNo, change) {
  const { turnTeamId: _, ...was } = table.state.picks[pickNo - 1];
  return table.attempt('A', 'correct', { pickNo, sale: change && { ...was, ...change } });
}
const playerIds = (table) => table.state.picks.map(({ playerId }) => playerId);

function sold(sales, options = {}) {
  const table = called(auction({ rosterSize: 3, ...options }));
  for (const [teamId, playerId, price, viaRtm = false] of sales)
    table.send('A', 'record', { sale: { teamId, playerId, price, viaRtm } });
  return table;
}

test("a snake pick's player is replaced, or swapped with another pick's, and later picks stand", () => {
  const table = snake();
  for (const [teamId, playerId] of [
    ['A', 'p1'],
    ['B', 'p2'],
    ['C', 'p3'],
  ])
    table.send(teamId, 'pick', { playerId });
  expect(correct(table, 1, { playerId: 'p9' })).toMatchObject({ code: 'draftNotPaused' });
  table.send('A', 'pause');
  correct(table, 1, { playerId: 'p9' });
  correct(table, 2, { playerId: 'p3' });
  expect([playerIds(table), table.state.turnTeamId]).toEqual([['p9', 'p3', 'p2'], 'D']);
  expect(correct(table, 1, { teamId: 'B' })).toMatchObject({ code: 'wrongDraftType' });
  expect(correct(table, 1, null)).toMatchObject({ code: 'wrongDraftType' });
});

test("changing a sale's buyer and price refunds one team, card and all, and charges the other", () => {
  const table = sold(
    [
      ['B', 'p1', 120, true],
      ['C', 'p2', 40],
    ],
    { loyalties: { B: 'T' } },
  );
  correct(table, 1, { teamId: 'D', price: 12, viaRtm: false });
  expect(table.team('B')).toMatchObject({ budget: 999, openSpots: 3, rtmLeft: 2 });
  expect(table.team('D')).toMatchObject({ budget: 987, openSpots: 2 });
  expect(playerIds(table)).toEqual(['p1', 'p2']);
});

test('a correction that later picks would make unaffordable is refused with the numbers', () => {
  const table = sold([
    ['B', 'p1', 10],
    ['B', 'p2', 900],
  ]);
  expect(correct(table, 1, { price: 98 }).message).toBe(
    'That team can pay at most 97, not 98: it has 99 left and 2 spots to fill.',
  );
  expect(correct(table, 1, { playerId: 'p2' })).toMatchObject({ code: 'playerTaken' });
});

test('a correction cannot break a squad rule', () => {
  const squadRules = { ...auction().state.rules.squadRules, mostFromFranchise: 1 };
  const table = sold(
    [
      ['B', 'p1', 10],
      ['B', 'p2', 10],
    ],
    { squadRules },
  );
  expect(correct(table, 2, { playerId: 'p5' }).message).toContain('at most 1 from one franchise');
  correct(table, 1, { playerId: 'p5' });
  expect(playerIds(table)).toEqual(['p5', 'p2']);
});

test('a finished auction stays finished when a price changes, and reopens when one sale is undone', () => {
  const table = auction({ bots: 'BCD', rosterSize: 3 });
  table.playOut();
  const { teamId } = table.state.picks[0];
  correct(table, 1, { price: 1 });
  expect(table.state.status).toBe('done');
  correct(table, 1, null);
  expect(table.state).toMatchObject({ status: 'paused', turnTeamId: teamId, finishedAt: null });
  expect(table.state.picks).toHaveLength(11);
});

test('a team that a correction fills is passed over, then and after a revert', () => {
  const table = sold([
    ['A', 'p1', 1],
    ['A', 'p2', 1],
    ['B', 'p3', 1],
    ['C', 'p4', 1],
    ['C', 'p5', 1],
  ]);
  correct(table, 3, { teamId: 'A' });
  table.send('A', 'revert');
  expect(table.state.turnTeamId).toBe('B');
});
