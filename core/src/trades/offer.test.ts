import { expect, test } from 'vitest';
import { testMarket, testOffer } from '../market/testing/examples';
import { checkAcceptance, checkOffer, checkOpenOffers, MOST_OPEN_OFFERS } from './offer';
import { tradeDeal } from './terms';

test.each([
  [{}, undefined],
  [{ toTeamId: 'A' }, 'notPartner'],
  [{ toTeamId: 'Z' }, 'notPartner'],
  [{ give: [] }, 'oneSided'],
  [{ get: [] }, 'oneSided'],
  [{ give: ['c1'] }, 'notOnRoster'],
  [{ get: ['a2'] }, 'notOnRoster'],
  [{ give: ['a1', 'a1'] }, 'playerRepeated'],
  [{ fromDrops: ['a2'] }, 'needlessDrop'],
  [{ get: ['b1', 'b2'] }, 'dropsNeeded'],
  [{ get: ['b1', 'b2'], fromDrops: ['a1'] }, 'playerRepeated'],
  [{ get: ['b1', 'b2'], fromDrops: ['a2'] }, undefined],
])('an offer with %j gets %s', (changes, code) => {
  expect(checkOffer(testMarket(), testOffer(changes), 0)?.code).toBe(code);
});

test('an unmanaged team gets no offers', () => {
  const market = testMarket();
  market.teams[1].isManaged = false;
  expect(checkOffer(market, testOffer(), 0).code).toBe('notPartner');
});

test('the receiver of an uneven trade names its drops on accepting, unless it has room', () => {
  const offer = testOffer({ give: ['a1', 'a2'] });
  expect(checkOffer(testMarket(), offer, 0)).toBeNull();
  expect(checkAcceptance(testMarket(), offer, [], 0).message).toBe('Team B must drop 1 player to make room.');
  expect(checkAcceptance(testMarket(), offer, ['b2'], 0)).toBeNull();
  expect(checkAcceptance(testMarket({ rosterSize: 4 }), offer, [], 0)).toBeNull();
});

test('a player may be in many offers but one accepted trade', () => {
  const second = testOffer({ id: 'second', toTeamId: 'C', get: ['c1'] });
  expect(checkOpenOffers([testOffer()], second)).toBeNull();
  const market = { ...testMarket(), deals: [tradeDeal(testOffer())] };
  expect(checkAcceptance(market, second, [], 0).code).toBe('playerCommitted');
});

test('the deadline stops offers being made and accepted', () => {
  const market = testMarket({ tradeDeadlineAt: 1000 });
  expect(checkOffer(market, testOffer(), 999)).toBeNull();
  expect(checkAcceptance(market, testOffer(), [], 999)).toBeNull();
  expect(checkOffer(market, testOffer(), 1000).code).toBe('deadlinePassed');
  expect(checkAcceptance(market, testOffer(), [], 1000).code).toBe('deadlinePassed');
});

test('an offer is not made twice, nor past the limit', () => {
  const offer = testOffer({ give: ['a1', 'a2'] });
  expect(checkOpenOffers([offer], { ...offer, give: ['a2', 'a1'] }).code).toBe('alreadyOffered');
  expect(checkOpenOffers(Array(MOST_OPEN_OFFERS).fill(offer), testOffer()).code).toBe('tooManyOffers');
});
