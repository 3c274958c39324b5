import { marketClosedRefusal, unmanagedRefusal } from '@fcl/core/market/market';
import type { Market } from '@fcl/core/protocol/market';
import type { Offer, Trade } from '@fcl/core/protocol/trades';
import type { Refusal } from '@fcl/core/refusal';
import { dropsNeeded, unansweredSideRefusal, type Side, sideRefusal, sidesOf, type Terms } from './terms';

export const MOST_OPEN_OFFERS = 20;

/** The deadline stops offers being made or accepted. A trade already in review carries on. */
export function tradingClosedRefusal(league: Pick<Market, 'phase' | 'rules'>, now: number): Refusal | null {
  const isLate = now >= (league.rules.tradeDeadlineAt ?? Infinity);
  return (
    marketClosedRefusal(league) ??
    (isLate ? { code: 'deadlinePassed', message: 'The trade deadline has passed.' } : null)
  );
}

export const tradePartners = ({ teams }: Market, teamId: string) =>
  teams.filter(({ id, isManaged }) => isManaged && id !== teamId);

export function proposerRefusal(market: Market, teamId: string, now: number): Refusal | null {
  const closed = tradingClosedRefusal(market, now) ?? unmanagedRefusal(market, teamId);
  if (closed || tradePartners(market, teamId).length > 0) return closed;
  return { code: 'noPartners', message: 'No other team has a manager to trade with.' };
}

/** The receiver names its own drops when it accepts. */
export const termsOfOffer = (fromTeamId: string, { toTeamId, give, get, drops }: Offer): Terms => ({
  fromTeamId,
  toTeamId,
  give,
  get,
  fromDrops: drops,
  toDrops: [],
});

export const newOffer = (id: string, terms: Terms, now: number): Trade => ({
  ...terms,
  id,
  state: 'proposed',
  reviewEndsAt: null,
  vetoesNeeded: 0,
  ruling: null,
  cancelReason: null,
  updatedAt: now,
});

export function offerRefusal(market: Market, terms: Terms, now: number): Refusal | null {
  const closed = proposerRefusal(market, terms.fromTeamId, now);
  if (closed) return closed;
  if (!tradePartners(market, terms.fromTeamId).some(({ id }) => id === terms.toTeamId))
    return { code: 'notPartner', message: 'Choose another team in this league that has a manager.' };
  if (terms.give.length === 0 || terms.get.length === 0)
    return { code: 'oneSided', message: 'Choose at least one player from each team.' };
  const [proposer, receiver] = sidesOf(terms);
  return ownSideRefusal(market, proposer) ?? unansweredSideRefusal(market, receiver);
}

/** Whether an offer may join the ones that its team already has open. */
export function anotherOfferRefusal(open: readonly Terms[], terms: Terms): Refusal | null {
  const swapOf = ({ give, get }: Terms) => [...give, ...get].sort().join();
  if (open.some((offer) => swapOf(offer) === swapOf(terms)))
    return { code: 'alreadyOffered', message: 'You have already made this offer.' };
  if (open.length >= MOST_OPEN_OFFERS)
    return {
      code: 'tooManyOffers',
      message: `You can have ${MOST_OPEN_OFFERS} open offers at most. Cancel one first.`,
    };
  return null;
}

export const offerClosedRefusal = ({ state }: Trade): Refusal | null =>
  state === 'proposed' ? null : { code: 'offerClosed', message: 'That offer is no longer open.' };

/** Whether the offer can be accepted, once its receiver has chosen any drops. */
export function lapsedOfferRefusal(market: Market, offer: Trade, now: number): Refusal | null {
  const [proposer, receiver] = sidesOf(offer);
  return (
    offerClosedRefusal(offer) ??
    tradingClosedRefusal(market, now) ??
    sideRefusal(market, proposer) ??
    unansweredSideRefusal(market, receiver)
  );
}

export function acceptanceRefusal(
  market: Market,
  offer: Trade,
  toDrops: string[],
  now: number,
): Refusal | null {
  const [, receiver] = sidesOf({ ...offer, toDrops });
  return lapsedOfferRefusal(market, offer, now) ?? ownSideRefusal(market, receiver);
}

/** A team names exactly the drops that it needs, so nobody loses a player for nothing. */
function ownSideRefusal(market: Market, side: Side): Refusal | null {
  if (side.drops.length <= dropsNeeded(market, side)) return sideRefusal(market, side);
  return { code: 'needlessDrop', message: 'Drop only as many players as it takes to make room.' };
}
