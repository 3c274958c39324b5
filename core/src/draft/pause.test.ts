import { HOUR } from '@fcl/core/time';
import { describe, expect, test } from 'vitest';
import { auction, openLot, snake } from './testing/table';

function rtmWindow() {
  const table = auction({ loyalties: { C: 'T' } });
  table.hammerAt('B', 'p1', 50);
  return table;
}
const CLOCKS = [
  ['pick', snake, 60_000],
  ['nomination', auction, 60_000],
  ['bid', openLot, 15_000],
  ['Right to Match', rtmWindow, 10_000],
];

describe('a pause', () => {
  test.each(CLOCKS)('freezes the %s clock, which resumes with what was left', (_, start, fullMs) => {
    const table = start();
    table.wait(4000);
    table.send('A', 'pause');
    table.wait(HOUR);
    table.send('A', 'resume');
    expect(table.msLeft).toBe(fullMs - 4000);
  });

  test('stops play', () => {
    const table = openLot();
    table.send('A', 'pause');
    expect(table.attempt('B', 'bid', { amount: 5 }).code).toBe('draftPaused');
  });

  test.each(['pause', 'hold', 'resume', 'revert', 'voidBid', 'setClocks', 'addTime', 'actFor', 'reset'])(
    'and %s are for the commissioner alone',
    (type) => expect(openLot().attempt('B', type).code).toBe('commissionerOnly'),
  );

  test('is when the clocks can be changed or added to', () => {
    const table = openLot();
    const clocks = { pickSeconds: 30, bidSeconds: 15, rtmSeconds: 10 };
    expect(table.attempt('A', 'setClocks', { clocks }).code).toBe('draftNotPaused');
    expect(table.attempt('A', 'addTime', { seconds: 30 }).code).toBe('draftNotPaused');
    table.wait(5000);
    table.send('A', 'pause');
    table.send('A', 'setClocks', { clocks });
    table.send('A', 'addTime', { seconds: 30 });
    table.send('A', 'resume');
    expect(table.msLeft).toBe(40_000);
    table.step();
    expect(table.msLeft).toBe(30_000);
  });

  test('restarts the frozen clock if its own length changes, and limits the time added', () => {
    const table = snake();
    table.send('A', 'pause');
    table.send('A', 'setClocks', { clocks: { pickSeconds: 300, bidSeconds: 15, rtmSeconds: 10 } });
    table.send('A', 'addTime', { seconds: 300 });
    table.send('A', 'addTime', { seconds: 300 });
    expect(table.attempt('A', 'addTime', { seconds: 1 }).code).toBe('clockTooLong');
  });
});

describe('an outage', () => {
  function interrupt(table) {
    table.now += HOUR;
    table.room.presentTeamIds.clear();
    table.server({ type: 'outage' });
    return table;
  }
  const comeBack = (table, teamIds) => [...teamIds].forEach((id) => table.room.presentTeamIds.add(id));

  test.each(CLOCKS)('pauses with the %s clock refilled and nothing picked', (_, start, fullMs) => {
    const table = interrupt(start());
    table.wait(HOUR);
    expect([table.state.status, table.msLeft, table.state.picks]).toEqual(['paused', fullMs, []]);
  });

  test('ends by itself 60 s after more than half of the managers are back', () => {
    const table = interrupt(snake({ teams: 'ABCDEF', bots: 'EF' }));
    comeBack(table, 'BC');
    table.wait(HOUR);
    comeBack(table, 'D');
    table.wait(59_999);
    expect(table.state.status).toBe('paused');
    table.wait(1);
    expect([table.state.status, table.msLeft]).toEqual(['live', 60_000]);
  });

  test('does not end by itself once the commissioner holds it', () => {
    const table = interrupt(snake());
    comeBack(table, 'ABCD');
    table.wait(30_000);
    table.send('A', 'hold');
    table.wait(HOUR);
    expect(table.server({ type: 'resume' }).code).toBe('pauseHeld');
    expect(table.send('A', 'resume')).toHaveLength(1);
  });

  test('during the wait to resume starts the wait afresh', () => {
    const table = interrupt(snake());
    comeBack(table, 'ABC');
    table.wait(30_000);
    interrupt(table).wait(HOUR);
    expect(table.state.pause).toMatchObject({ reason: 'outage', resumeAt: null });
  });

  test('does not lift a pause made by hand', () => {
    const table = snake();
    table.wait(20_000);
    table.send('A', 'pause');
    comeBack(interrupt(table), 'ABCD');
    table.wait(HOUR);
    expect(table.state.pause).toEqual({ reason: 'commissioner', remainingMs: 40_000, resumeAt: null });
  });
});

test('new clocks never replace ones that were set meanwhile on another device', () => {
  const table = snake();
  const seen = { pickSeconds: 60, bidSeconds: 15, rtmSeconds: 10 };
  const set = (pickSeconds) => table.attempt('A', 'setClocks', { clocks: { ...seen, pickSeconds }, seen });
  table.send('A', 'pause');
  set(90);
  expect(set(120)).toEqual({
    code: 'changedElsewhere',
    message: 'The pace was changed elsewhere: 90 s a turn.',
  });
});
