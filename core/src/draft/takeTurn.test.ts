import { describe, expect, test } from 'vitest';
import { snakePosition, snakeTurns } from './snakeOrder';
import { auction, openLot, snake } from './testing/table';

function pickInTurn(table, count) {
  for (let made = 0; made < count; made++) {
    table.send(table.state.turnTeamId, 'pick', { playerId: `p${table.state.picks.length + 1}` });
  }
}

describe('a snake draft', () => {
  test('acceptance check 3: the same team makes picks 4 and 5', () => {
    const table = snake();
    pickInTurn(table, 12);
    expect(table.state.picks.map(({ teamId }) => teamId).join('')).toBe('ABCDDCBAABCD');
  });

  test("a slot's picks agree with the order", () => {
    const turns = snakeTurns([...'ABCDEFGHIJ'], { rosterSize: 4, retentions: [] });
    expect(turns.flatMap(({ teamId }, index) => (teamId === 'C' ? index + 1 : []))).toEqual([3, 18, 23, 38]);
    expect(snakePosition(18, 10)).toEqual({ round: 2, slot: 3 });
  });

  test('a double tap at pick 4 makes one pick, and pick 5 is still theirs', () => {
    const table = snake();
    pickInTurn(table, 3);
    const { turn } = table.state;
    table.send('D', 'pick', { turn, playerId: 'p4' });
    expect(table.attempt('D', 'pick', { turn, playerId: 'p5' }).code).toBe('staleTurn');
    expect(table.state.picks).toHaveLength(4);
    expect(table.state.turnTeamId).toBe('D');
  });

  test.each([
    ['notYourTurn', 'C', 'pick', 'p2'],
    ['playerTaken', 'B', 'pick', 'p1'],
    ['notInPool', 'B', 'pick', 'excluded'],
    ['noSuchTeam', 'Z', 'pick', 'p2'],
    ['wrongDraftType', 'B', 'nominate', 'p2'],
    ['biddingClosed', 'B', 'bid', 'p2'],
  ])('refuses with %s', (code, teamId, type, playerId) => {
    const table = snake();
    pickInTurn(table, 1);
    expect(table.attempt(teamId, type, { playerId, amount: 1 }).code).toBe(code);
  });

  test('starts once, and only with a pool that can fill the rosters', () => {
    const table = snake();
    expect(table.server({ type: 'begin', setup: table.setup }).code).toBe('draftStarted');
    const tooBig = snake({ rosterSize: 21 });
    expect(tooBig.server({ type: 'begin', setup: tooBig.setup }).message).toBe(
      'The rosters need 84 players, but the pool has 80.',
    );
  });
});

describe('nomination', () => {
  test('is the first bid, and opens the 15 s clock', () => {
    const table = auction();
    expect(table.msLeft).toBe(60_000);
    table.send('A', 'nominate', { playerId: 'p3', amount: 20 });
    expect(table.state.lot).toMatchObject({ playerId: 'p3', highBid: { teamId: 'A', amount: 20 } });
    expect(table.msLeft).toBe(15_000);
  });

  test('is refused above the maximum, and while a lot is open', () => {
    expect(auction().attempt('A', 'nominate', { playerId: 'p1', amount: 995 }).code).toBe('aboveMaximum');
    expect(openLot().attempt('A', 'nominate', { playerId: 'p2', amount: 1 }).code).toBe('notYourTurn');
  });

  test('goes round in slot order without snaking, and skips full teams', () => {
    const table = auction({ rosterSize: 3 });
    for (const playerId of ['p1', 'p2', 'p3']) table.hammerAt('B', playerId, 5);
    expect(
      table
        .playOut()
        .picks.map(({ turnTeamId }) => turnTeamId)
        .join(''),
    ).toBe('ABCDACDACDAC');
  });
});
