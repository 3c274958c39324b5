import { nextMove } from '@fcl/core/autoplay/nextMove';
import { playOut } from '@fcl/core/autoplay/playOut';
import { expect, test } from 'vitest';
import { auction, called, openLot, snake } from './testing/table';

const sale = (teamId, playerId, price = null, viaRtm = false) => ({ teamId, playerId, price, viaRtm });
const record = (table, ...terms) => table.attempt('A', 'record', { sale: sale(...terms) });

test('in a called draft no clock runs, and no bot or instruction acts', () => {
  const table = called(auction({ bots: 'B' }));
  table.instruct('C', { queue: ['p2'], ceilings: { p2: 50 } });
  record(table, 'D', 'p1', 120);
  expect(table.state).toMatchObject({ status: 'paused', isCalled: true, clock: null, turnTeamId: 'B' });
  expect(table.team('D')).toMatchObject({ budget: 879, openSpots: 4 });
  expect(nextMove(table.state, table.room)).toBeNull();
});

test('a live draft becomes a called one, dropping its open lot, and goes back on a full clock', () => {
  const table = openLot();
  expect(table.attempt('A', 'call')).toMatchObject({ code: 'draftNotPaused' });
  table.send('A', 'pause');
  expect(record(table, 'B', 'p1', 5)).toMatchObject({ code: 'notCalled' });
  table.send('A', 'call');
  expect(table.state.lot).toBeNull();
  record(table, 'B', 'p1', 5);
  table.send('A', 'resume');
  expect([table.state.isCalled, table.state.status, table.msLeft]).toEqual([undefined, 'live', 60_000]);
});

test('a recorded sale meets the usual checks, and is refused with the numbers', () => {
  const table = called(auction({ loyalties: { B: 'T' }, rtmCards: 1, rosterSize: 3 }));
  expect(record(table, 'B', 'p1', 997).message).toBe(
    'That team can pay at most 996, not 997: it has 999 left and 3 spots to fill.',
  );
  expect(record(table, 'B', 'p2', 5, true)).toMatchObject({ code: 'noRightToMatch' });
  record(table, 'B', 'p1', 5, true);
  expect(record(table, 'B', 'p5', 5, true).message).toBe('That team has 0 RTM cards left.');
  expect(record(table, 'C', 'p1', 5)).toMatchObject({ code: 'playerTaken' });
  expect(record(table, 'C', 'p2')).toMatchObject({ code: 'wrongDraftType' });
  record(table, 'B', 'p2', 1);
  record(table, 'B', 'p3', 1);
  expect(record(table, 'B', 'p4', 1).message).toBe('That team already has all 3 of its players.');
});

test('a called snake draft keeps its order, and a double tap records one pick', () => {
  const table = called(snake());
  expect(record(table, 'B', 'p1')).toMatchObject({ code: 'notYourTurn' });
  const { turn } = table.state;
  record(table, 'A', 'p1');
  expect(table.attempt('A', 'record', { turn, sale: sale('B', 'p2') })).toMatchObject({ code: 'staleTurn' });
});

test('pasted picks are stored all or none', () => {
  const table = called(auction());
  const paste = (...sales) => table.attempt('A', 'addPicks', { source: 'paste', sales });
  expect(paste(sale('A', 'p1', 900), sale('B', 'p2', 5), sale('A', 'p3', 200)).message).toMatch(
    /^Row 3: .* at most 95, not 200/,
  );
  expect(table.state.picks).toEqual([]);
  paste(sale('A', 'p1', 900), sale('B', 'p2', 5));
  expect(table.state.picks).toHaveLength(2);
});

test("finishing at once follows each team's instructions, settles the open lot, and can be rewound", () => {
  const table = openLot();
  table.send('A', 'pause');
  table.instruct('C', { ceilings: { p1: 990 } });
  table.send('A', 'addPicks', { source: 'finish', sales: [...playOut(table.state, table.room)].flat() });
  expect(table.state).toMatchObject({ status: 'done', pause: null, autoTeamIds: [] });
  expect(table.state.picks[0]).toMatchObject({ playerId: 'p1', teamId: 'C' });

  table.send('A', 'revert', { pickNo: 1 });
  expect(table.state).toMatchObject({ status: 'paused', picks: [], turnTeamId: 'A' });
});
