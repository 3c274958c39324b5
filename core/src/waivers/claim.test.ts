import { testMarket, testOffer } from '@fcl/core/market/testing/examples';
import { tradeDeal } from '@fcl/core/trades/terms';
import { expect, test } from 'vitest';
import { claimDeal, claimRefusal, MOST_PENDING_CLAIMS } from './claim';

const terms = { addPlayerId: 'x', dropPlayerId: 'a1', bid: 5 };
const codeFor = (changes, market = testMarket(), pending = []) =>
  claimRefusal(market, 'A', { ...terms, ...changes }, pending)?.code;

test.each([
  [{ bid: 0 }, undefined],
  [{ bid: 100 }, undefined],
  [{ bid: 101 }, 'overBudget'],
  [{ bid: -1 }, 'overBudget'],
  [{ bid: 1.5 }, 'overBudget'],
  [{ bid: NaN }, 'overBudget'],
  [{ addPlayerId: 'b1' }, 'notFreeAgent'],
  [{ dropPlayerId: 'b1' }, 'dropGone'],
  [{ dropPlayerId: null }, 'rosterFull'],
])('a claim with %o gets %s', (changes, code) => {
  expect(codeFor(changes)).toBe(code);
});

test.each(['setup', 'drafting', 'ended'])('no claim is taken while the league is in %s', (phase) => {
  expect(codeFor({}, { ...testMarket(), phase })).toBe('marketClosed');
});

test('the drop is optional while a spot is open, unless an accepted trade needs that spot', () => {
  const roomy = testMarket({ rosterSize: 4 });
  expect(codeFor({ dropPlayerId: null }, roomy)).toBeUndefined();
  const deals = [tradeDeal(testOffer({ get: ['b1', 'b2'] }))];
  expect(codeFor({ dropPlayerId: null }, { ...roomy, deals })).toBe('rosterFull');
});

test('a trade in review opens no spot, since it may be vetoed', () => {
  const deals = [tradeDeal(testOffer({ give: ['a1', 'a2'], toDrops: ['b2'] }))];
  expect(codeFor({ dropPlayerId: null }, { ...testMarket(), deals })).toBe('rosterFull');
});

test('a player in an accepted trade cannot be dropped', () => {
  expect(codeFor({}, { ...testMarket(), deals: [tradeDeal(testOffer())] })).toBe('dropInTrade');
});

test('a player who was won but waits for a lock is no free agent', () => {
  const deals = [claimDeal({ ...terms, id: 'won', teamId: 'B', dropPlayerId: 'b1' })];
  expect(codeFor({}, { ...testMarket(), deals })).toBe('notFreeAgent');
});

test('at the limit of pending claims a bid can still be changed', () => {
  const pending = Array.from({ length: MOST_PENDING_CLAIMS }, (_, n) => ({ ...terms, addPlayerId: `x${n}` }));
  expect(codeFor({}, testMarket(), pending)).toBe('tooManyClaims');
  expect(codeFor({ addPlayerId: 'x0' }, testMarket(), pending)).toBeUndefined();
});
