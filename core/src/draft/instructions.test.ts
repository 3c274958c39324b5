import { describe, expect, test } from 'vitest';
import { auction, openLot } from './testing/table';

const bidsOf = (events) =>
  events.filter(({ type }) => type === 'bid').map(({ teamId, amount }) => teamId + amount);

/** The ceilings on p1 are set in the order given. */
function withCeilings(ceilings, table = openLot()) {
  for (const [teamId, amount] of Object.entries(ceilings))
    table.instruct(teamId, { ceilings: { p1: amount } });
  return table;
}

describe('a ceiling', () => {
  test('bids the least needed, up to its amount', () => {
    const table = withCeilings({ B: 50 });
    expect(bidsOf(table.step())).toEqual(['B2']);
    table.send('C', 'bid', { amount: 49 });
    expect(bidsOf(table.step())).toEqual(['B50']);
    table.send('C', 'bid', { amount: 51 });
    table.step();
    expect(table.lastPick).toMatchObject({ teamId: 'C', price: 51 });
  });

  test.each([
    ['the highest pays one more than the next', { B: 50, C: 80, D: 20 }, ['C51']],
    ['the earlier wins a tie', { D: 50, B: 50 }, ['D50']],
    ['a leader is pushed up without raising itself', { A: 80, B: 50 }, ['B50', 'A51']],
    ['an earlier leader wins a tie', { A: 50, B: 50 }, ['B49', 'A50']],
    ['a later leader loses a tie', { B: 50, A: 50 }, ['B50']],
    ['an earlier leader wins a tie with no room to be pushed', { A: 2, B: 2 }, []],
  ])('settles with others in one step: %s', (_, ceilings, bids) => {
    const table = withCeilings(ceilings);
    expect(bidsOf(table.step())).toEqual(bids);
    table.wait(16_000);
    expect(bidsOf(table.log)).toEqual(bids);
  });

  test('keeps its place in a tie when saved again, but not when changed', () => {
    const resaved = withCeilings({ D: 50 }, withCeilings({ D: 50, B: 50 }));
    expect(bidsOf(resaved.step())).toEqual(['D50']);
    const raised = withCeilings({ D: 50 }, withCeilings({ D: 40, B: 50 }));
    expect(bidsOf(raised.step())).toEqual(['B50']);
  });

  test('obeys the maximum bid', () => {
    const table = auction();
    table.hammerAt('C', 'p2', 900);
    table.send('B', 'nominate', { playerId: 'p1', amount: 1 });
    expect(bidsOf(withCeilings({ C: 999, D: 200 }, table).step())).toEqual(['D96']);
  });

  test('is honoured even by a server that wakes after the deadline', () => {
    const table = withCeilings({ B: 50 });
    table.now += 17_000;
    expect(bidsOf(table.step())).toEqual(['B2']);
  });

  test('is withdrawn by a pass, and bids if set after one', () => {
    const table = withCeilings({ B: 50 });
    table.send('B', 'pass');
    table.wait(5000);
    expect(bidsOf(table.log)).toEqual([]);
    expect(bidsOf(withCeilings({ B: 50 }, table).step())).toEqual(['B2']);
  });

  test('is withdrawn by its manager’s pass even once outbid, but not by auto mode’s', () => {
    const table = withCeilings({ B: 5, C: 5 });
    table.send('D', 'bid', { amount: 40 });
    table.send('B', 'pass');
    table.send('C', 'setAuto', { teamId: 'C', on: true });
    expect(table.step()).toMatchObject([{ type: 'pass', teamId: 'C' }]);
    expect([...table.room.instructions.values()].map(({ ceilings }) => ceilings.length)).toEqual([0, 1]);
  });

  test('leaves the same log and state as a bid by hand', () => {
    const instructed = withCeilings({ B: 50 });
    instructed.step();
    const byHand = openLot();
    byHand.now = instructed.now;
    byHand.send('B', 'bid', { amount: 2 });
    expect([instructed.log, instructed.state]).toEqual([byHand.log, byHand.state]);
  });
});

describe('a ceiling whose player is matched in the final raise style', () => {
  function matchedAt6(instructions) {
    const table = auction({ loyalties: { C: 'T' }, rtmStyle: 'finalRaise' });
    table.instruct('B', instructions);
    table.hammerAt('B', 'p1', 6);
    table.send('C', 'match');
    return table;
  }

  test.each([
    ['to its own amount', { ceilings: { p1: 300 } }, 300],
    ['to its second amount, if it has one', { ceilings: { p1: 300 }, raiseTo: 40 }, 40],
    ['no further than the maximum bid', { ceilings: { p1: 10 }, raiseTo: 999 }, 994],
  ])('raises %s, once the raise clock has ended', (_, instructions, price) => {
    const table = matchedAt6(instructions);
    table.wait(10_000);
    expect(table.state.lot.rtm).toMatchObject({ stage: 'raise', price: 6 });
    table.wait(500);
    expect(table.state.lot.rtm).toMatchObject({ stage: 'rematch', price });
  });

  test('lets him go if its second amount does not beat the price', () => {
    const table = matchedAt6({ ceilings: { p1: 300 }, raiseTo: 6 });
    table.step();
    expect(table.lastPick).toMatchObject({ teamId: 'C', price: 6, viaRtm: true });
  });

  test('raises at once in auto mode', () => {
    const table = matchedAt6({ ceilings: { p1: 300 }, raiseTo: 40 });
    table.send('B', 'setAuto', { teamId: 'B', on: true });
    table.wait(2500);
    expect(table.state.lot.rtm).toMatchObject({ stage: 'rematch', price: 40 });
  });
});

describe('a match limit', () => {
  function hammeredAt(price, options = {}) {
    const table = auction({ loyalties: { C: 'T' }, ...options });
    table.instruct('C', { matchLimits: { p1: 120 } });
    table.hammerAt('B', 'p1', price);
    table.wait(3000);
    return table;
  }

  test('matches up to its amount', () => {
    expect(hammeredAt(120).lastPick).toMatchObject({ teamId: 'C', price: 120, viaRtm: true });
  });

  test('leaves a higher price to the manager', () => {
    const table = hammeredAt(121);
    expect(table.msLeft).toBe(7000);
    table.step();
    expect(table.lastPick.teamId).toBe('B');
  });

  test.each([
    [120, 'C'],
    [121, 'B'],
  ])('also answers a final raise to %i', (amount, teamId) => {
    const table = hammeredAt(100, { rtmStyle: 'finalRaise' });
    table.send('B', 'raise', { amount });
    table.step();
    expect(table.lastPick).toMatchObject({ teamId, price: amount });
  });
});

test('saved instructions hold each player once, and none from outside the pool', () => {
  const table = auction();
  table.instruct('B', {
    queue: ['p2', 'excluded', 'p1', 'p2'],
    ceilings: { excluded: 5 },
    matchLimits: { excluded: 5 },
  });
  expect(table.room.instructions.get('B')).toEqual({ queue: ['p2', 'p1'], ceilings: [], matchLimits: [] });
});
