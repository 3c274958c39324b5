import { members, squadRules } from '@fcl/core/rosters/testing/squads';
import { describe, expect, test } from 'vitest';
import { picksUntilTurn } from './advice/picksUntilTurn';
import { suggestedPrices } from './advice/suggestedPrices';
import { barsOn } from './eligibility';
import { indexPool } from './room';
import { player } from './testing/pools';
import { auction, snake } from './testing/table';

/** p1, p2… in the order given, each worth a little less than the last. */
const poolOf = (line) =>
  indexPool(
    members(line).map((member, index) =>
      player(`p${index + 1}`, { ...member, rank: index + 1, value: 50 - index }),
    ),
  );
const OVERSEAS_FIRST = poolOf(`${'bat* '.repeat(8)}${'bat '.repeat(16)}wk wk wk wk`);
const kept = (teamId, playerId, cost) => ({ teamId, playerId, price: null, round: null, ...cost });

describe('with its one overseas place filled', () => {
  const rules = { pool: OVERSEAS_FIRST, rosterSize: 3, squadRules: squadRules({ mostOverseas: 1 }) };
  const inAuction = (options) =>
    auction({ ...rules, retentions: [kept('B', 'p1', { price: 5 })], ...options });

  test('a team cannot pick another, and its clock passes over them, in its queue too', () => {
    const table = snake({ ...rules, retentions: [kept('A', 'p1', { round: 3 })] });
    expect(table.attempt('A', 'pick', { playerId: 'p2' })).toEqual({
      code: 'squadRule',
      message: 'That would break the squad rules: at most 1 from overseas.',
    });
    table.instruct('A', { queue: ['p3', 'p12'] });
    table.step();
    expect(table.lastPick.playerId).toBe('p12');
  });

  test('a team cannot bid, by hand or by a ceiling, and the lot does not wait for it', () => {
    const table = inAuction();
    table.instruct('B', { ceilings: { p2: 100 } });
    table.send('A', 'nominate', { playerId: 'p2', amount: 1 });
    expect(table.attempt('B', 'bid', { amount: 2 }).code).toBe('squadRule');
    table.wait(3000);
    for (const teamId of 'CD') table.send(teamId, 'pass');
    expect(table.lastPick).toMatchObject({ teamId: 'A', price: 1 });
    expect(table.attempt('B', 'nominate', { playerId: 'p3', amount: 1 }).code).toBe('squadRule');
  });

  test('a loyal team is not asked to match', () => {
    const table = inAuction({ loyalties: { B: 'T' } });
    table.hammerAt('C', 'p2', 10);
    expect(table.lastPick).toMatchObject({ teamId: 'C', viaRtm: false });
  });
});

test('a team for which no legal player is left may take anyone, so the draft ends', () => {
  const table = snake({
    pool: poolOf(`wk ${'bat '.repeat(12)}`),
    rosterSize: 3,
    squadRules: squadRules({ wk: [1] }),
  });
  while (table.state.picks.length < 9) table.step();
  expect(['A', 'B'].map((teamId) => barsOn(table.state, table.room.pool, teamId).haveLapsed)).toEqual([
    false,
    true,
  ]);
  expect(table.playOut().picks).toHaveLength(12);
});

test('suggested prices fall for players of whom few may be taken, and rise for those who must be', () => {
  const pricesUnder = (limits) => {
    const { state, room } = auction({ pool: OVERSEAS_FIRST, rosterSize: 3, squadRules: squadRules(limits) });
    return suggestedPrices(state, room.pool);
  };
  const [free, limited] = [pricesUnder({}), pricesUnder({ mostOverseas: 1, wk: [1] })];
  expect(free.get('p5')).toBeGreaterThan(100);
  expect(limited.get('p5')).toBe(1);
  expect(free.get('p25')).toBe(1);
  expect(limited.get('p25')).toBeGreaterThan(100);
});

describe('retentions', () => {
  const retentions = [kept('B', 'p1', { price: 300 }), kept('B', 'p2', { price: 200 })];

  test('count toward budget, roster and, if the league says so, cards; and survive a reset', () => {
    expect(auction({ retentions }).team('B')).toMatchObject({ budget: 499, openSpots: 3, rtmLeft: 2 });
    const table = auction({ retentions, retentionsUseRtm: true });
    expect(table.attempt('A', 'nominate', { playerId: 'p1', amount: 1 }).code).toBe('playerTaken');
    table.playOut();
    table.send('A', 'reset');
    expect(table.team('B')).toMatchObject({ budget: 499, openSpots: 3, rtmLeft: 0 });
  });

  test('replace their snake rounds, through a revert too', () => {
    const table = snake({
      rosterSize: 3,
      retentions: [kept('A', 'p1', { round: 1 }), kept('C', 'p2', { round: 2 })],
    });
    expect(picksUntilTurn(table.state, 'A')).toBe(5);
    const order = () =>
      table
        .playOut()
        .picks.map(({ teamId }) => teamId)
        .join('');
    expect(order()).toBe('BCDDBAABCD');
    table.send('A', 'revert', { pickNo: 4 });
    table.send('A', 'resume');
    expect(order()).toBe('BCDDBAABCD');
  });
});
