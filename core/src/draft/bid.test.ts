import { describe, expect, test } from 'vitest';
import { maximumBid } from './teams';
import { auction, openLot } from './testing/table';

describe('a bid', () => {
  test('acceptance check 6: with 50 left and 10 spots to fill, 45 is refused because the maximum is 40', () => {
    const table = auction({ rosterSize: 11 });
    table.hammerAt('C', 'p1', 949);
    table.send('B', 'nominate', { playerId: 'p2', amount: 1 });
    expect(table.attempt('C', 'bid', { amount: 45 })).toEqual({
      code: 'aboveMaximum',
      message: 'Your maximum bid is 40: you have 50 left and 10 spots to fill.',
    });
    expect(table.attempt('C', 'bid', { amount: 41 }).code).toBe('aboveMaximum');
    expect(table.send('C', 'bid', { amount: 40 })).toHaveLength(1);
  });

  test('of two bids of 51, one leads and the other is told why, not raised', () => {
    const table = openLot();
    table.send('B', 'bid', { amount: 51 });
    expect(table.attempt('C', 'bid', { amount: 51 }).message).toBe(
      'The high bid is already 51. Bid 52 or more.',
    );
    expect(table.state.lot.highBid).toEqual({ teamId: 'B', amount: 51 });
  });

  test('resets the clock to 15 s, unless it is refused', () => {
    const table = openLot();
    table.wait(9000);
    table.send('B', 'bid', { amount: 2 });
    expect(table.msLeft).toBe(15_000);
    table.wait(4000);
    expect(table.attempt('B', 'bid', { amount: 9 }).code).toBe('alreadyLeading');
    expect(table.msLeft).toBe(11_000);
  });

  test('costs exactly the amount named', () => {
    const table = auction();
    table.hammerAt('B', 'p1', 300);
    expect(table.team('B')).toMatchObject({ budget: 699, openSpots: 4 });
  });

  test('meant for the last lot is refused', () => {
    const table = openLot();
    const { turn } = table.state;
    table.step();
    table.send('B', 'nominate', { playerId: 'p2', amount: 1 });
    expect(table.attempt('C', 'bid', { turn, amount: 90 }).code).toBe('staleTurn');
  });

  test('of the maximum leaves enough to fill the roster, and a full team cannot bid', () => {
    const table = auction({ rosterSize: 3 });
    table.hammerAt('A', 'p1', 996);
    expect(maximumBid(table.team('A'))).toBe(1);
    while (table.team('A').openSpots > 0) table.step();
    table.step();
    expect(table.attempt('A', 'bid', { amount: 2 }).code).toBe('rosterFull');
  });

  test('leaves the picks, teams and rules untouched, and a long war does not grow the state', () => {
    const table = openLot();
    const before = table.state;
    for (let amount = 2; amount < 500; amount++) table.send(amount % 2 ? 'B' : 'C', 'bid', { amount });
    for (const part of ['picks', 'teams', 'rules']) expect(table.state[part]).toBe(before[part]);
    expect(table.state.lot.earlierBids).toHaveLength(12);
  });
});

describe('a pass', () => {
  test('by the last rival closes the lot at once, and earlier ones leave the clock alone', () => {
    const table = openLot();
    table.wait(3000);
    table.send('B', 'pass');
    table.send('C', 'pass');
    expect(table.msLeft).toBe(12_000);
    table.send('D', 'pass');
    expect(table.lastPick).toMatchObject({ teamId: 'A', playerId: 'p1', price: 1 });
  });

  test("stands through rivals' bids, and is withdrawn by bidding", () => {
    const table = openLot();
    table.send('B', 'pass');
    table.send('C', 'pass');
    table.send('B', 'bid', { amount: 2 });
    table.send('D', 'bid', { amount: 3 });
    table.send('A', 'pass');
    expect(table.state.lot.passedIds).toEqual(['C', 'A']);
  });

  test('is not needed from a rival who cannot afford to bid', () => {
    const table = auction();
    table.hammerAt('D', 'p1', 990);
    table.send('B', 'nominate', { playerId: 'p2', amount: 5 });
    table.send('A', 'pass');
    table.send('C', 'pass');
    expect(table.lastPick).toMatchObject({ teamId: 'B', playerId: 'p2' });
  });

  test('is refused from the leader, and changes nothing when repeated', () => {
    const table = openLot();
    expect(table.attempt('A', 'pass').code).toBe('alreadyLeading');
    table.send('B', 'pass');
    expect(table.send('B', 'pass')).toEqual([]);
  });
});
