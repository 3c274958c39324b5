import { describe, expect, test } from 'vitest';
import { auction, openLot, snake } from './testing/table';

describe('when the clock runs out', () => {
  test('acceptance check 4: the best-ranked player is picked, and the clock moves to the next team', () => {
    const table = snake();
    table.wait(60_500);
    expect(table.log.at(-1)).toMatchObject({ type: 'pick', teamId: 'A', playerId: 'p1', madeBy: 'clock' });
    expect(table.state.turnTeamId).toBe('B');
    expect(table.msLeft).toBe(60_000);
  });

  test('the first available player in the queue comes before the ranking, but not before the clock', () => {
    const table = snake();
    table.instruct('B', { queue: ['p9', 'p30', 'p2'] });
    table.send('A', 'pick', { playerId: 'p9' });
    table.wait(60_499);
    expect(table.state.picks).toHaveLength(1);
    table.wait(1);
    expect(table.lastPick).toMatchObject({ teamId: 'B', playerId: 'p30' });
  });

  test('a team with two picks in a row gets a fresh clock for the second', () => {
    const table = snake();
    table.wait(4 * 60_500);
    expect([table.lastPick.teamId, table.state.turnTeamId, table.msLeft]).toEqual(['D', 'D', 60_000]);
  });

  test('all 60 picks of a 4 × 15 snake expire into 60 distinct players', () => {
    const { picks, status } = snake({ rosterSize: 15 }).playOut();
    expect(new Set(picks.map(({ playerId }) => playerId)).size).toBe(60);
    expect(status).toBe('done');
  });

  test('an auction nominates from the queue at 1, so that every lot sells', () => {
    const table = auction();
    table.instruct('A', { queue: ['p7'] });
    const { picks, status } = table.playOut();
    expect(picks[0]).toMatchObject({ teamId: 'A', playerId: 'p7', price: 1 });
    expect([picks.length, status]).toEqual([20, 'done']);
  });

  test('a command is accepted up to 500 ms after zero, and no later', () => {
    const table = openLot();
    table.now += 15_499;
    expect(table.server({ type: 'expire', turn: table.state.turn }).code).toBe('clockRunning');
    table.now += 1;
    table.send('B', 'bid', { amount: 2 });
    table.now += 15_501;
    expect(table.attempt('A', 'bid', { amount: 3 }).code).toBe('clockExpired');
  });
});

describe('acting for a manager', () => {
  test('makes only the choice that expiry would, and only while they are disconnected', () => {
    const table = snake();
    table.instruct('B', { queue: ['p12'] });
    table.step();
    expect(table.attempt('A', 'actFor').code).toBe('managerPresent');
    table.room.presentTeamIds.delete('B');
    expect(table.send('A', 'actFor')).toMatchObject([
      { teamId: 'B', playerId: 'p12', madeBy: 'commissioner' },
    ]);
  });

  test('cannot bring down the hammer', () => {
    const table = openLot();
    table.room.presentTeamIds.clear();
    expect(table.attempt('A', 'actFor').code).toBe('nobodyAwaited');
  });

  test('cannot get round a match limit', () => {
    const table = auction({ loyalties: { C: 'T' } });
    table.instruct('C', { matchLimits: { p1: 50 } });
    table.room.presentTeamIds.delete('C');
    table.hammerAt('A', 'p1', 40);
    table.send('A', 'actFor');
    expect(table.lastPick).toMatchObject({ teamId: 'C', viaRtm: true });
  });
});
