import { seatMove } from '@fcl/core/autoplay/leagueMoves';
import { expect, test } from 'vitest';
import { openLot, snake } from './testing/table';

const seat = (table, id, userId, isInCare) => table.submit(seatMove(table.state, [{ id, userId, isInCare }]));
const playFor = (table, sender, teamId, play) =>
  table.attempt(sender, 'playFor', { teamId, play: { turn: table.state.turn, ...play } });

test('the commissioner plays only for a team in their care, and the move is marked', () => {
  const table = openLot();
  const bid = { type: 'bid', amount: 20 };
  expect(playFor(table, 'A', 'B', bid)).toMatchObject({ code: 'notInCare' });
  seat(table, 'B', 'ben', true);
  expect(playFor(table, 'C', 'B', bid)).toMatchObject({ code: 'commissionerOnly' });
  expect(playFor(table, 'A', 'B', bid)).toMatchObject([{ type: 'bid', teamId: 'B', playedFor: 'B' }]);
  seat(table, 'B', 'ben', false);
  expect(playFor(table, 'A', 'B', { type: 'pass' })).toMatchObject({ code: 'notInCare' });
});

test("the commissioner's pass for a team leaves its manager's limit alone", () => {
  const table = openLot();
  seat(table, 'B', 'ben', true);
  table.instruct('B', { ceilings: { p1: 50 } });
  playFor(table, 'A', 'B', { type: 'pass' });
  expect(table.room.instructions.get('B').ceilings).toMatchObject([{ amount: 50 }]);
});

test('no bot drafts for an unmanaged team while it is in care', () => {
  const table = snake({ bots: 'B' });
  seat(table, 'B', null, true);
  table.send('A', 'pick', { playerId: 'p1' });
  table.wait(30_000);
  expect(table.state.turnTeamId).toBe('B');
  seat(table, 'B', null, false);
  table.wait(2000);
  expect(table.state.turnTeamId).toBe('C');
});

test('a friend who takes over mid-lot has the high bid and budget of that team, and not its auto mode', () => {
  const table = openLot();
  table.send('B', 'bid', { amount: 20 });
  table.send('B', 'setAuto', { teamId: 'B', on: true });
  seat(table, 'B', null, false);
  seat(table, 'B', 'friend', false);
  expect(table.state).toMatchObject({ autoTeamIds: [], lot: { highBid: { teamId: 'B', amount: 20 } } });
  expect(seatMove(table.state, [{ id: 'B', userId: 'friend' }])).toBeUndefined();
});
