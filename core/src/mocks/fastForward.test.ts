import { evolve } from '@fcl/core/draft/evolve';
import { teamOnClock } from '@fcl/core/draft/teams';
import { auction, snake } from '@fcl/core/draft/testing/table';
import { HOUR } from '@fcl/core/time';
import { expect, test } from 'vitest';
import { fastForward } from './fastForward';

const MOCK = { teams: 'BCDA', bots: 'BCD', isMock: true };

function skip(table, to) {
  const request = { teamId: 'A', to, fromTurn: table.state.turn };
  table.state = [...fastForward(table.state, request, table.now, table.room)].reduce(evolve, table.state);
  return table.state;
}

function nominated(options = {}) {
  const table = auction({ ...MOCK, ...options });
  table.send('B', 'nominate', { playerId: 'p1', amount: 1 });
  return table;
}

test("skipping plays the bots' picks, resuming if need be, and stops at mine on a full clock", () => {
  const table = snake(MOCK);
  table.send('A', 'pause');
  expect(skip(table, 'myTurn').picks).toHaveLength(3);
  expect([table.state.status, table.state.turnTeamId, table.msLeft]).toEqual(['live', 'A', 60_000]);
  expect(skip(table, 'myTurn').picks).toHaveLength(3);
});

test('in an auction it passes until my nomination, while my ceilings still bid', () => {
  const table = nominated();
  table.instruct('A', { ceilings: { p1: 990 } });
  const { picks, turnTeamId, lot } = skip(table, 'myTurn');
  expect(picks.filter(({ teamId }) => teamId === 'A')).toMatchObject([{ playerId: 'p1' }]);
  expect([picks.length, turnTeamId, lot]).toEqual([3, 'A', null]);
});

test('it stops at my Right to Match window', () => {
  const state = skip(nominated({ loyalties: { A: 'T' } }), 'myTurn');
  expect([state.lot.playerId, teamOnClock(state)]).toEqual(['p1', 'A']);
});

test('it stops when a player in my queue comes up, but not for the lot being skipped', () => {
  const table = nominated();
  table.instruct('A', { queue: [...table.room.pool.byId.keys()] });
  const { picks, lot } = skip(table, 'myTurn');
  expect(picks).toHaveLength(1);
  expect(lot.passedIds).not.toContain('A');
});

test.each([snake, auction])('finishing drafts the rest, mine included', (start) => {
  const { status, picks } = skip(start(MOCK), 'end');
  expect([status, picks.length]).toEqual(['done', 20]);
});

test('a mock whose manager has left pauses at their turn, rather than pick for them', () => {
  const table = snake(MOCK);
  table.room.presentTeamIds.clear();
  table.wait(HOUR);
  expect([table.state.status, table.state.turnTeamId, table.state.picks.length]).toEqual(['paused', 'A', 3]);
});
