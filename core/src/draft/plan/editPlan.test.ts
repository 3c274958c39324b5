import { expect, test } from 'vitest';
import { addToPlan, missingLimits, moveInQueue, removeFromPlan } from './editPlan';

const PLAN = {
  queue: ['a', 'b', 'sold'],
  ceilings: [{ playerId: 'a', amount: 40, raiseTo: 60 }],
  matchLimits: [],
};

test("a moved player takes the other's place, and one who has left the queue moves nothing", () => {
  expect(moveInQueue(['a', 'b', 'c'], 'a', 'c')).toEqual(['b', 'c', 'a']);
  expect(moveInQueue(['a', 'b', 'c'], 'c', 'a')).toEqual(['c', 'a', 'b']);
  expect(moveInQueue(['a', 'b'], 'gone', 'a')).toEqual(['a', 'b']);
});

test('a pasted list keeps the places and limits that it does not name', () => {
  const entries = [
    { playerId: 'c', limit: 9 },
    { playerId: 'a', limit: null },
  ];
  expect(addToPlan(PLAN, entries)).toEqual({
    queue: ['a', 'b', 'sold', 'c'],
    ceilings: [...PLAN.ceilings, { playerId: 'c', amount: 9 }],
  });
});

test('a player who is struck off takes his limits with him', () => {
  const matchLimits = ['a', 'b'].map((playerId) => ({ playerId, amount: 5 }));
  expect(removeFromPlan({ ...PLAN, matchLimits }, 'a')).toEqual({
    queue: ['b', 'sold'],
    ceilings: [],
    matchLimits: [{ playerId: 'b', amount: 5 }],
  });
});

test('filling from suggested prices never replaces a limit', () => {
  expect(missingLimits(PLAN, new Map(Object.entries({ a: 100, b: 70, c: 5 })))).toEqual([
    { playerId: 'b', limit: 70 },
  ]);
});
