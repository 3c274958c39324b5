import { reviseInstructions } from '@fcl/core/draft/instructions';
import { auction, openLot, snake } from '@fcl/core/draft/testing/table';
import { NO_INSTRUCTIONS } from '@fcl/core/protocol/draftInstructions';
import { SECOND } from '@fcl/core/time';
import { describe, expect, test } from 'vitest';

function instruct(table, teamIds, wanted) {
  for (const teamId of teamIds) {
    const stored = table.room.instructions.get(teamId) ?? NO_INSTRUCTIONS;
    const revised = reviseInstructions(stored, { ...NO_INSTRUCTIONS, ...wanted }, table.room.pool, table.now);
    table.room.instructions.set(teamId, revised);
  }
}

const PASSING = { passOutsidePlan: true };

describe('passing on players outside the plan', () => {
  test('sells a lot that nobody else wants within 5 s', () => {
    const table = openLot();
    instruct(table, 'BCD', PASSING);
    table.wait(5 * SECOND);
    expect(table.lastPick).toMatchObject({ teamId: 'A', playerId: 'p1', price: 1 });
  });

  test.for([
    { queue: ['p1'] },
    { ceilings: [{ playerId: 'p1', amount: 1 }] },
    { matchLimits: [{ playerId: 'p1', amount: 9 }] },
  ])('leaves a player alone who is in it by %j', (plan) => {
    const table = openLot();
    instruct(table, 'B', { ...PASSING, ...plan });
    table.wait(10 * SECOND);
    expect(table.state.lot.passedIds).toEqual([]);
  });

  test('is withdrawn by bidding, and is not made again on that lot', () => {
    const table = openLot();
    instruct(table, 'B', PASSING);
    table.wait(5 * SECOND);
    expect(table.state.lot.passedIds).toEqual(['B']);
    table.send('B', 'bid', { amount: 5 });
    table.send('C', 'bid', { amount: 6 });
    table.wait(10 * SECOND);
    expect(table.state.lot.passedIds).toEqual([]);
  });

  test('keeps the whole Right to Match window', () => {
    const table = openLot({ loyalties: { B: 'T' } });
    instruct(table, 'BCD', PASSING);
    while (!table.state.lot.rtm) table.step();
    table.wait(10 * SECOND);
    table.send('B', 'match');
    expect(table.lastPick).toMatchObject({ teamId: 'B', viaRtm: true });
  });

  test('never closes a lot before a ceiling has bid', () => {
    const table = openLot();
    instruct(table, 'BCD', PASSING);
    instruct(table, 'D', { ceilings: [{ playerId: 'p1', amount: 30 }] });
    table.wait(20 * SECOND);
    expect(table.lastPick).toMatchObject({ teamId: 'D', price: 2 });
  });

  test('looks like a pass by hand: the same event, in no fixed order and at no fixed time', () => {
    const passes = Array.from({ length: 40 }, (_, seed) => {
      const table = openLot({ seed });
      const openedAt = table.now;
      instruct(table, 'BCD', PASSING);
      const [event] = table.step();
      return { ...event, at: event.at - openedAt };
    });
    expect(Object.keys(passes[0])).toEqual(Object.keys(openLot().send('B', 'pass')[0]));
    expect(new Set(passes.map(({ teamId }) => teamId)).size).toBe(3);
    expect(new Set(passes.map(({ at }) => at)).size).toBeGreaterThan(30);
    expect(Math.min(...passes.map(({ at }) => at))).toBeGreaterThanOrEqual(1500);
  });
});

describe('nominating from the queue at once', () => {
  const NOMINATING = { nominateFromQueue: true, queue: ['p7'] };

  test('nominates at 1 within 5 s, as the team’s own move', () => {
    const table = auction();
    instruct(table, 'A', NOMINATING);
    table.wait(5 * SECOND);
    expect(table.log.at(-1)).toMatchObject({ type: 'nominate', playerId: 'p7', amount: 1, madeBy: 'team' });
  });

  test('waits for the manager when the queue is empty, and never picks in a snake draft', () => {
    const [empty, picking] = [auction(), snake()];
    instruct(empty, 'A', { ...NOMINATING, queue: [] });
    instruct(picking, 'A', NOMINATING);
    for (const table of [empty, picking]) {
      table.wait(30 * SECOND);
      expect(table.log).toHaveLength(1);
    }
  });
});

test('a save that does not mention a shortcut leaves it on', () => {
  const table = auction();
  instruct(table, 'A', PASSING);
  instruct(table, 'A', { queue: ['p2'] });
  expect(table.room.instructions.get('A')).toMatchObject({ ...PASSING, queue: ['p2'] });
  instruct(table, 'A', { passOutsidePlan: false });
  expect(table.room.instructions.get('A').passOutsidePlan).toBe(false);
});
