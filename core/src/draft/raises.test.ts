import { expect, test } from 'vitest';
import { auction, openLot } from './testing/table';

test.each([
  [19, 20],
  [20, 22],
  [49, 51],
  [50, 55],
  [99, 104],
  [100, 110],
])('with stepped raises, %i is beaten by %i and by no less', (price, least) => {
  const table = openLot({ raises: 'stepped' });
  table.send('B', 'bid', { amount: price });
  expect(table.attempt('C', 'bid', { amount: least - 1 }).message).toContain(`Bid ${least} or more`);
  table.send('C', 'bid', { amount: least });
});

test('a team may always bid exactly its maximum, if that beats the price', () => {
  const table = openLot({ raises: 'stepped' });
  table.send('B', 'bid', { amount: 990 });
  expect(table.attempt('C', 'bid', { amount: 993 }).code).toBe('bidTooLow');
  table.send('C', 'bid', { amount: 994 });
  expect(table.lastPick).toMatchObject({ teamId: 'C', price: 994 });
});

test.each([
  ['the highest pays a step more than the next', { B: 120, C: 200 }, ['C130']],
  ['or its whole ceiling, if that is less', { B: 120, C: 125 }, ['C125']],
  ['a leader is pushed up by whole steps', { A: 125, B: 120 }, ['B115', 'A125']],
])('ceilings keep to the steps: %s', (_, ceilings, bids) => {
  const table = openLot({ raises: 'stepped' });
  for (const [teamId, amount] of Object.entries(ceilings))
    table.instruct(teamId, { ceilings: { p1: amount } });
  table.wait(20_000);
  expect(table.log.filter(({ type }) => type === 'bid').map(({ teamId, amount }) => teamId + amount)).toEqual(
    bids,
  );
});

test('a league’s clocks run from the first lot, and a pause can change its raises', () => {
  const table = auction({ bidSeconds: 8, rtmSeconds: 25, loyalties: { C: 'T' } });
  table.send('A', 'nominate', { playerId: 'p1', amount: 50 });
  expect(table.msLeft).toBe(8000);
  table.send('A', 'pause');
  table.send('A', 'setClocks', {
    clocks: { pickSeconds: 60, bidSeconds: 8, rtmSeconds: 25, raises: 'stepped' },
  });
  table.send('A', 'resume');
  expect(table.attempt('B', 'bid', { amount: 51 }).code).toBe('bidTooLow');
  table.step();
  expect(table.msLeft).toBe(25_000);
});
