import { describe, expect, test } from 'vitest';
import { rtmHolders } from './hammer';
import { teamOnClock } from './teams';
import { auction, openLot } from './testing/table';

/** A has the winning bid of 120 on p1, who plays for T. */
function hammered(options) {
  const table = auction({ rtmCards: 1, loyalties: { C: 'T' }, ...options });
  table.hammerAt('A', 'p1', 120);
  return table;
}

describe('Right to Match', () => {
  test('acceptance check 7: a match takes the player, 120 and the card', () => {
    const table = hammered();
    table.send('C', 'match');
    expect(table.lastPick).toMatchObject({ teamId: 'C', playerId: 'p1', price: 120, viaRtm: true });
    expect(table.team('C')).toMatchObject({ budget: 879, rtmLeft: 0 });
    expect(table.team('A').budget).toBe(999);
  });

  test('when it lapses the bidder pays, and the holder keeps card and budget', () => {
    const table = hammered();
    table.wait(10_500);
    expect(table.lastPick).toMatchObject({ teamId: 'A', price: 120, viaRtm: false });
    expect(table.team('C')).toMatchObject({ budget: 999, rtmLeft: 1 });
  });

  test('a loyal team that wins its own player spends no card', () => {
    expect(hammered({ loyalties: { A: 'T' } }).team('A')).toMatchObject({ budget: 879, rtmLeft: 1 });
  });

  test('holders are asked from the worst slot up, each for its own 10 s', () => {
    const table = hammered({ loyalties: { B: 'T', C: 'T', D: 'T' } });
    expect(rtmHolders(table.state.teams, table.state.lot)).toEqual(
      [...'DCB'].map((teamId) => ({ teamId, upTo: 994 })),
    );
    expect(table.attempt('B', 'match').code).toBe('notYourTurn');
    table.wait(4000);
    table.send('D', 'decline');
    expect([teamOnClock(table.state), table.msLeft]).toEqual(['C', 10_000]);
    table.step();
    expect([teamOnClock(table.state), table.msLeft]).toEqual(['B', 10_000]);
  });

  test('bidding is over once the window opens', () => {
    expect(hammered().attempt('B', 'bid', { amount: 200 }).code).toBe('biddingClosed');
  });

  test('passing does not give it up', () => {
    const table = openLot({ loyalties: { C: 'T' } });
    for (const teamId of 'BCD') table.send(teamId, 'pass');
    expect(table.state.lot.rtm).toEqual({ stage: 'match', holderId: 'C', price: 1 });
  });

  const holder = { id: 'C', loyalRealTeamId: 'T', rtmLeft: 1, openSpots: 5, budget: 125 };
  test.each([
    ['whose maximum is exactly the price', {}, 1],
    ['that backs another franchise', { loyalRealTeamId: 'U' }, 0],
    ['with no card', { rtmLeft: 0 }, 0],
    ['with no open spot', { openSpots: 0 }, 0],
    ['whose maximum is under the price', { budget: 124 }, 0],
  ])('eligibility of a team %s', (_, change, count) => {
    const lot = { realTeamId: 'T', highBid: { teamId: 'A', amount: 120 } };
    expect(rtmHolders([{ ...holder, ...change }], lot)).toHaveLength(count);
  });
});

describe('the final raise', () => {
  function matched() {
    const table = hammered({ rtmStyle: 'finalRaise', loyalties: { B: 'T', C: 'T' } });
    table.send('C', 'match');
    return table;
  }

  test('gives the winner 10 s to raise, and the holder 10 s to match that', () => {
    const table = matched();
    expect([teamOnClock(table.state), table.msLeft]).toEqual(['A', 10_000]);
    table.wait(5000);
    table.send('A', 'raise', { amount: 150 });
    expect([teamOnClock(table.state), table.msLeft]).toEqual(['C', 10_000]);
    table.send('C', 'match');
    expect(table.team('C')).toMatchObject({ budget: 849, rtmLeft: 0 });
  });

  test('left unmatched, it sells to the winner at the raised price and spends no card', () => {
    const table = matched();
    table.send('A', 'raise', { amount: 150 });
    table.step();
    expect(table.lastPick).toMatchObject({ teamId: 'A', price: 150, viaRtm: false });
    expect(table.team('C')).toMatchObject({ budget: 999, rtmLeft: 1 });
  });

  test('not made, it leaves the player to the holder at the first price', () => {
    const table = matched();
    table.step();
    expect(table.lastPick).toMatchObject({ teamId: 'C', price: 120, viaRtm: true });
  });

  test('must beat the price, within the maximum, and only the winner makes it', () => {
    const table = matched();
    expect(table.attempt('A', 'raise', { amount: 120 }).code).toBe('bidTooLow');
    expect(table.attempt('A', 'raise', { amount: 995 }).code).toBe('aboveMaximum');
    expect(table.attempt('A', 'match').code).toBe('wrongRtmAnswer');
    table.send('A', 'raise', { amount: 130 });
    expect(table.attempt('C', 'raise', { amount: 140 }).code).toBe('wrongRtmAnswer');
  });

  test('beyond what the holder can pay, it sells at once', () => {
    const table = auction({ rtmStyle: 'finalRaise', loyalties: { C: 'T' } });
    table.hammerAt('C', 'p2', 800);
    table.hammerAt('A', 'p1', 120);
    table.send('C', 'match');
    table.send('A', 'raise', { amount: 196 });
    expect(table.lastPick).toMatchObject({ teamId: 'A', price: 196 });
  });

  test('a late second tap on Match cannot accept the raised price', () => {
    const table = hammered({ rtmStyle: 'finalRaise' });
    const { turn } = table.state;
    table.send('C', 'match');
    table.send('A', 'raise', { amount: 400 });
    expect(table.attempt('C', 'match', { turn }).code).toBe('staleTurn');
  });
});
