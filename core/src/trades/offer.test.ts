import { testMarket, testOffer } from '@fcl/core/market/testing/examples';
import { expect, test } from 'vitest';
import { acceptanceRefusal, anotherOfferRefusal, MOST_OPEN_OFFERS, offerRefusal } from './offer';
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
  expect(offerRefusal(testMarket(), testOffer(changes), 0)?.code).toBe(code);
});

test('an unmanaged team gets no offers', () => {
  const market = testMarket();
  market.teams[1].isManaged = false;
  expect(offerRefusal(market, testOffer(), 0).code).toBe('notPartner');
});

test('the receiver of an uneven trade names its drops on accepting, unless it has room', () => {
  const offer = testOffer({ give: ['a1', 'a2'] });
  expect(offerRefusal(testMarket(), offer, 0)).toBeNull();
  expect(acceptanceRefusal(testMarket(), offer, [], 0).message).toBe(
    'Team B must drop 1 player to make room.',
  );
  expect(acceptanceRefusal(testMarket(), offer, ['b2'], 0)).toBeNull();
  expect(acceptanceRefusal(testMarket({ rosterSize: 4 }), offer, [], 0)).toBeNull();
});

test('a player may be in many offers but one accepted trade', () => {
  const second = testOffer({ id: 'second', toTeamId: 'C', get: ['c1'] });
  expect(anotherOfferRefusal([testOffer()], second)).toBeNull();
  const market = { ...testMarket(), deals: [tradeDeal(testOffer())] };
  expect(acceptanceRefusal(market, second, [], 0).code).toBe('playerCommitted');
});

test('the deadline stops offers being made and accepted', () => {
  const market = testMarket({ tradeDeadlineAt: 1000 });
  expect(offerRefusal(market, testOffer(), 999)).toBeNull();
  expect(acceptanceRefusal(market, testOffer(), [], 999)).toBeNull();
  expect(offerRefusal(market, testOffer(), 1000).code).toBe('deadlinePassed');
  expect(acceptanceRefusal(market, testOffer(), [], 1000).code).toBe('deadlinePassed');
});

test('an offer is not made twice, nor past the limit', () => {
  const offer = testOffer({ give: ['a1', 'a2'] });
  expect(anotherOfferRefusal([offer], { ...offer, give: ['a2', 'a1'] }).code).toBe('alreadyOffered');
  expect(anotherOfferRefusal(Array(MOST_OPEN_OFFERS).fill(offer), testOffer()).code).toBe('tooManyOffers');
});
