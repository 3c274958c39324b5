import { testMarket, testOffer } from '@fcl/core/market/testing/examples';
import { HOUR } from '@fcl/core/time';
import { expect, test } from 'vitest';
import { advanceTrade, afterOverride, isVotedDown, openReview, overrideRefusal, voteRefusal } from './review';
import { tradeDeal } from './terms';

const market = testMarket();
const trade = openReview(market, testOffer(), [], 0);
const vetoed = { ...trade, state: 'vetoed' };
const END = 24 * HOUR;
const ruling = (verdict, isOwnTrade = false) => ({ verdict, reason: 'Because', isOwnTrade });
const stateAt = (now, subject, locked = []) => advanceTrade(market, subject, new Set(locked), now).state;

test('acceptance check 9: among 6 teams at 0.5, the second of 4 possible vetoes stops a trade', () => {
  expect([0, 1, 2].map((vetoes) => isVotedDown(trade, vetoes))).toEqual([false, false, true]);
});

test('a threshold of 0 still needs one veto, and one of 1 needs them all', () => {
  const stops = (vetoThreshold, vetoes) =>
    isVotedDown(openReview(testMarket({ vetoThreshold }), testOffer(), [], 0), vetoes);
  expect([stops(0, 0), stops(0, 1), stops(1, 3), stops(1, 4)]).toEqual([false, true, false, true]);
});

test.each([1, 24, 72])('silence is consent once a review of %d hours has run', (tradeReviewHours) => {
  const reviewed = openReview(testMarket({ tradeReviewHours }), testOffer(), [], 0);
  expect(stateAt(tradeReviewHours * HOUR - 1, reviewed)).toBe('inReview');
  expect(stateAt(tradeReviewHours * HOUR, reviewed)).toBe('done');
});

test('other teams vote, and only while the trade is in review', () => {
  expect(voteRefusal(trade, 'C', END - 1)).toBeNull();
  expect(voteRefusal(trade, 'A', 0).code).toBe('ownTrade');
  expect(voteRefusal(trade, 'B', 0).code).toBe('ownTrade');
  expect(voteRefusal(trade, 'C', END).code).toBe('votingClosed');
  expect(voteRefusal(vetoed, 'C', 0).code).toBe('votingClosed');
});

test('a trade in review outlives the deadline', () => {
  expect(advanceTrade(testMarket({ tradeDeadlineAt: HOUR }), trade, new Set(), END).state).toBe('done');
});

test('a trade waits whole while any of its players, even a drop, is locked', () => {
  const uneven = { ...trade, give: ['a1', 'a2'], toDrops: ['b3'] };
  expect(stateAt(END, uneven, ['b3'])).toBe('accepted');
  expect(stateAt(END, { ...uneven, state: 'accepted' }, ['b2'])).toBe('done');
});

test('a trade is rechecked at completion', () => {
  const changed = testMarket();
  changed.teams[0].playerIds = ['a2', 'a3'];
  expect(advanceTrade(changed, trade, new Set(), END)).toMatchObject({
    state: 'cancelled',
    cancelReason: 'The rosters no longer allow it.',
  });
});

test("an override of others' trade acts at once", () => {
  expect(stateAt(HOUR, afterOverride(trade, ruling('approve'), HOUR))).toBe('done');
  expect(stateAt(HOUR, afterOverride(vetoed, ruling('approve'), HOUR))).toBe('done');
  expect(stateAt(HOUR, afterOverride(trade, ruling('veto'), HOUR))).toBe('vetoed');
});

test.each([
  ['approve', 'done'],
  ['veto', 'vetoed'],
])("to %s the commissioner's own trade never shortens its window", (verdict, outcome) => {
  const ruled = afterOverride(trade, ruling(verdict, true), HOUR);
  expect([stateAt(END - 1, ruled), stateAt(END, ruled)]).toEqual(['inReview', outcome]);
});

test('an approval stands against the votes', () => {
  expect(isVotedDown(afterOverride(vetoed, ruling('approve', true), HOUR), 4)).toBe(false);
});

test("a veto can be overridden until the review's end, if the players are still there", () => {
  expect(overrideRefusal(market, vetoed, 'approve', END - 1)).toBeNull();
  expect(overrideRefusal(market, vetoed, 'approve', END).code).toBe('reviewOver');
  expect(overrideRefusal(market, vetoed, 'veto', 0).code).toBe('alreadyRuled');
  expect(overrideRefusal(market, testOffer(), 'approve', 0).code).toBe('reviewOver');
  const deals = [tradeDeal(testOffer({ id: 'later', toTeamId: 'C', get: ['c1'] }))];
  expect(overrideRefusal({ ...market, deals }, vetoed, 'approve', 0).code).toBe('playerCommitted');
});

test('at completion only the drops still needed happen, in the order named', () => {
  const roomy = testMarket({ rosterSize: 4 });
  const oneForThree = { ...trade, get: ['b1', 'b2', 'b3'], fromDrops: ['a3', 'a2'] };
  const dropsIn = (within, locked = []) => advanceTrade(within, oneForThree, new Set(locked), END);
  expect(dropsIn(market)).toMatchObject({ state: 'done', fromDrops: ['a3', 'a2'] });
  expect(dropsIn(roomy, ['a2'])).toMatchObject({ state: 'done', fromDrops: ['a3'] });
  expect(dropsIn(roomy, ['a3'])).toMatchObject({ state: 'accepted', fromDrops: ['a3', 'a2'] });
});
