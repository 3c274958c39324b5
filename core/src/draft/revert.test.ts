import { describe, expect, test } from 'vitest';
import { availablePlayers } from './availablePlayers';
import { previewRevert, undoCutoffRefusal } from './revert';
import { snakePosition } from './snakeOrder';
import { auction, snake } from './testing/table';

function pausedAfter(pickCount, table = snake()) {
  while (table.state.picks.length < pickCount) table.step();
  table.wait(7000);
  table.send('A', 'pause');
  return table;
}

/** C matches p1 at 120, D buys p2 at 80 and p3 at 30, and p4 is under the hammer. */
function threeLotsIn() {
  const table = auction({ loyalties: { C: 'T' } });
  table.hammerAt('B', 'p1', 120);
  table.send('C', 'match');
  table.hammerAt('D', 'p2', 80);
  table.hammerAt('D', 'p3', 30);
  table.send('D', 'nominate', { playerId: 'p4', amount: 9 });
  table.send('A', 'pause');
  return table;
}

describe('a revert', () => {
  test('acceptance check 5: the player is back in the pool, and the same team is on the clock', () => {
    const table = pausedAfter(2);
    table.send('A', 'revert');
    expect(availablePlayers(table.state, table.room.pool)[0].id).toBe('p2');
    expect(table.state).toMatchObject({ status: 'paused', turnTeamId: 'B', pause: { remainingMs: 60_000 } });
  });

  test('after five picks and two reverts, slot 4 is on the clock in round 1', () => {
    const table = pausedAfter(5);
    table.send('A', 'revert');
    table.send('A', 'revert');
    expect(table.state.turnTeamId).toBe('D');
    expect(snakePosition(table.state.picks.length + 1, 4)).toEqual({ round: 1, slot: 4 });
  });

  test('needs a pause and a pick', () => {
    expect(snake().attempt('A', 'revert').code).toBe('draftNotPaused');
    expect(pausedAfter(0).attempt('A', 'revert').code).toBe('noSuchPick');
    expect(pausedAfter(2).attempt('A', 'revert', { pickNo: 3 }).code).toBe('noSuchPick');
  });

  test('opens a new turn, so neither a second tap nor the old pick lands', () => {
    const table = snake();
    const firstTurn = table.state.turn;
    const { turn } = pausedAfter(1, table).state;
    table.send('A', 'revert', { turn });
    expect(table.attempt('A', 'revert', { turn }).code).toBe('staleTurn');
    table.send('A', 'resume');
    expect(table.attempt('A', 'pick', { turn: firstTurn, playerId: 'p1' }).code).toBe('staleTurn');
  });

  test('refunds the buyer, cancels the open lot and puts the nominator on a full clock', () => {
    const table = threeLotsIn();
    table.send('A', 'revert');
    expect(table.team('D')).toMatchObject({ budget: 919, openSpots: 4 });
    expect(table.state).toMatchObject({ lot: null, turnTeamId: 'C', pause: { remainingMs: 60_000 } });
  });

  test('back to any pick returns what its preview said', () => {
    const table = threeLotsIn();
    expect(previewRevert(table.state, 1)).toEqual({
      pickCount: 3,
      refunds: [
        { teamId: 'C', playerIds: ['p1'], money: 120, rtmCards: 1 },
        { teamId: 'D', playerIds: ['p2', 'p3'], money: 110, rtmCards: 0 },
      ],
      cancelledLotPlayerId: 'p4',
      turnTeamId: 'A',
    });
    table.send('A', 'revert', { pickNo: 1 });
    for (const team of table.state.teams)
      expect(team).toMatchObject({ budget: 999, openSpots: 5, rtmLeft: 2 });
  });

  test("leaves everyone's queue and limits as they were", () => {
    const table = threeLotsIn();
    for (const teamId of 'BD')
      table.instruct(teamId, { queue: ['p3', 'p9'], ceilings: { p3: 50, p9: 5 }, matchLimits: { p3: 60 } });
    const before = structuredClone(table.room.instructions);
    table.send('A', 'revert');
    table.send('A', 'reset');
    expect(table.room.instructions).toEqual(before);
  });

  test('reopens a finished draft, until a counted match starts or a roster changes', () => {
    const table = snake();
    table.playOut();
    const untouched = { hasCountedMatchStarted: false, hasRosterChanged: false };
    expect(undoCutoffRefusal(untouched)).toBeNull();
    expect(undoCutoffRefusal({ ...untouched, hasCountedMatchStarted: true }).code).toBe('draftIsFinal');
    expect(undoCutoffRefusal({ ...untouched, hasRosterChanged: true }).code).toBe('draftIsFinal');
    table.send('A', 'revert');
    expect(table.state).toMatchObject({ status: 'paused', turnTeamId: 'D', finishedAt: null });
  });
});

describe('a reset', () => {
  test('needs a pause, and returns to a lobby from which the draft can start again', () => {
    expect(snake().attempt('A', 'reset').code).toBe('draftNotPaused');
    const table = threeLotsIn();
    const { turn } = table.state;
    table.send('A', 'reset');
    expect(table.state).toMatchObject({ status: 'pending', picks: [], lot: null, pause: null });
    table.server({ type: 'begin', setup: table.setup });
    expect(table.team('C')).toMatchObject({ budget: 999, rtmLeft: 2 });
    expect(table.state.turn).toBeGreaterThan(turn);
  });
});
