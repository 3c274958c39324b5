import { expect, test } from 'vitest';
import { evolve } from './evolve';
import { NEW_DRAFT } from './lobby';
import { teamsToOfferAuto } from './setAuto';
import { auction, openLot, snake } from './testing/table';

const switchAuto = (table, teamId, on = true) => table.send(teamId, 'setAuto', { teamId, on });

test('auto mode follows the queue within 3 s, and one command leaves it', () => {
  const table = snake({ teams: 'BCDA', bots: 'BCD' });
  table.instruct('A', { queue: ['p70'] });
  while (table.state.turnTeamId !== 'A') table.step();
  const turnBeganAt = table.now;
  switchAuto(table, 'A');
  table.step();
  expect(table.lastPick).toMatchObject({ teamId: 'A', playerId: 'p70' });
  expect(table.now - turnBeganAt).toBeLessThanOrEqual(3000);
  switchAuto(table, 'A', false);
  table.wait(59_000);
  expect(table.state.picks).toHaveLength(4);
});

test('it bids as a bot would, but never past a ceiling', () => {
  const [free, capped] = [openLot(), openLot()];
  capped.instruct('B', { ceilings: { p1: 5 } });
  for (const table of [free, capped]) {
    table.send('C', 'bid', { amount: 5 });
    switchAuto(table, 'B');
    table.wait(3000);
  }
  expect(free.state.lot.highBid.teamId).toBe('B');
  expect(capped.state.lot).toMatchObject({ highBid: { teamId: 'C' }, passedIds: ['B'] });
});

test('it declines to match above a match limit', () => {
  const table = auction({ loyalties: { C: 'T' } });
  table.instruct('C', { matchLimits: { p1: 4 } });
  table.hammerAt('B', 'p1', 5);
  switchAuto(table, 'C');
  table.wait(3000);
  expect(table.lastPick).toMatchObject({ teamId: 'B', playerId: 'p1' });
});

test('without a match limit, it does not match above a ceiling that was outbid', () => {
  const table = openLot({ loyalties: { C: 'T' } });
  table.instruct('C', { ceilings: { p1: 4 } });
  switchAuto(table, 'C');
  table.send('B', 'bid', { amount: 5 });
  table.wait(20_000);
  expect(table.lastPick).toMatchObject({ teamId: 'B', playerId: 'p1' });
});

test('the commissioner may switch it on, but not off, and only for a disconnected manager', () => {
  const table = snake();
  expect(table.attempt('A', 'setAuto', { teamId: 'B', on: true }).code).toBe('managerPresent');
  table.room.presentTeamIds.delete('B');
  expect(table.attempt('C', 'setAuto', { teamId: 'B', on: true }).code).toBe('commissionerOnly');
  expect(table.send('A', 'setAuto', { teamId: 'B', on: true })).toMatchObject([{ byCommissioner: true }]);
  expect(table.attempt('A', 'setAuto', { teamId: 'B', on: false }).code).toBe('managerOnly');
});

test('it is offered for a disconnected manager after two missed turns', () => {
  const table = snake();
  table.room.presentTeamIds.delete('D');
  const offered = () => teamsToOfferAuto(table.state, table.room.presentTeamIds).map(({ id }) => id);
  table.wait(4 * 60_500);
  expect(offered()).toEqual([]);
  table.step();
  expect(offered()).toEqual(['D']);
});

test('chosen in the lobby, it survives the start and a replay of the log', () => {
  const log = [{ type: 'auto', at: 0, teamId: 'B', on: true, byCommissioner: false }, ...snake().log];
  expect(log.reduce(evolve, NEW_DRAFT).autoTeamIds).toEqual(['B']);
});

test('a team whose manager is gone drafts by itself', () => {
  const table = snake();
  table.server({ type: 'seatBot', teamId: 'A' });
  table.wait(3000);
  expect(table.lastPick.teamId).toBe('A');
});
